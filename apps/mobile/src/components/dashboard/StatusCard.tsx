import { countAttendance, type EventConfig, selectActiveRuns, selectListed } from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Pencil from "lucide-react-native/icons/pencil";
import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRootNavigation } from "../../routes";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { EventStatusChip } from "../common/EventStatusChip";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { Stat } from "../common/Stat";
import { useLayout } from "../common/useLayout";
import { useTickValue } from "../common/useTickValue";

const LARGE_TEXT_STAT_WIDTHS = ["w-3/5", "w-2/5"];

type StatusCardProps = { hostEvent: HostEvent; config: EventConfig };

export function StatusCard({ hostEvent, config }: StatusCardProps): ReactElement {
  const { t } = useTranslation("dashboard");
  const navigation = useRootNavigation();
  const { isLargeText } = useLayout();
  const { event } = config;
  const runners = selectListed(config.runners);
  const courseCount = selectListed(config.courses).length;
  const counts = countAttendance(runners);
  const attendanceSummary = (["absent", "excused"] as const)
    .filter((attendance) => counts[attendance] > 0)
    .map((attendance) => t(`attendance.${attendance}`, { count: counts[attendance] }))
    .join(" · ");
  const limitText =
    event.sessionLimitSec === null
      ? t("stats.noLimit")
      : t("stats.minutes", { minutes: Math.round(event.sessionLimitSec / 60) });
  const stats = [
    {
      value: `${counts.present}/${runners.length}`,
      label: t("stats.present", { count: counts.present }),
    },
    { value: `${courseCount}`, label: t("stats.courses", { count: courseCount }) },
    { value: limitText, label: t("stats.limit") },
    { value: `/${event.gradeMax}`, label: t("stats.grade") },
  ];

  return (
    <Card className="px-4 pt-2">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <EventStatusChip status={event.status} />
        {event.startedAt !== null && <ActiveRunChip hostEvent={hostEvent} />}
        <Button
          variant="plain"
          isCompact
          icon={Pencil}
          label={t("editSetup")}
          className="-mr-3.5 ml-auto"
          onPress={() => navigation.navigate("Setup", { eventId: event.id })}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-y-2 pt-1 pb-4">
        {stats.map((stat, index) => (
          <View
            key={stat.label}
            className={isLargeText ? LARGE_TEXT_STAT_WIDTHS[index % 2] : "pr-2"}
          >
            <Stat {...stat} />
          </View>
        ))}
      </View>
      {runners.length > 0 && (
        <ListRow
          hasDivider
          icon={UserCheck}
          title={t("attendance.title")}
          subtitle={attendanceSummary || t("attendance.allPresent")}
          trailing={<Icon glyph={ChevronRight} color="secondary" />}
          onPress={() => navigation.navigate("Attendance", { eventId: event.id })}
        />
      )}
    </Card>
  );
}

function ActiveRunChip({ hostEvent }: { hostEvent: HostEvent }): ReactNode {
  const { t } = useTranslation("dashboard");
  // Unlike a store subscription, a tick does no work while the board covers this screen.
  const count = useTickValue(() => selectActiveRuns(hostEvent.store.getState().runs).length);
  if (count === 0) return null;
  return <Chip tone="warning" label={t("activeRunCount", { count })} />;
}
