import { formatDuration, selectListed } from "@waypick/domain";
import type { HelperSession } from "@waypick/sync";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Card } from "../common/Card";
import { CourseBadge } from "../common/CourseBadge";
import { EventStatusChip } from "../common/EventStatusChip";
import { Stat } from "../common/Stat";
import { Text } from "../common/Text";
import { HelperSyncChip } from "./HelperSyncChip";

type EventSummaryCardProps = { session: HelperSession; runnerCount: number };

export function EventSummaryCard({ session, runnerCount }: EventSummaryCardProps): ReactElement {
  const { t } = useTranslation("join");
  const { status, sessionLimitSec } = useStore(session.store, (state) => state.event);
  const courses = selectListed(useStore(session.store, (state) => state.courses));
  const limitText =
    sessionLimitSec === null
      ? t("summary.noLimit")
      : t("summary.limitMinutes", { minutes: Math.round(sessionLimitSec / 60) });

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap justify-between gap-2">
        <EventStatusChip status={status} />
        <HelperSyncChip session={session} />
      </View>
      <View className="flex-row flex-wrap gap-x-9 gap-y-2">
        <Stat value={String(runnerCount)} label={t("summary.runners", { count: runnerCount })} />
        <Stat
          value={String(courses.length)}
          label={t("summary.courses", { count: courses.length })}
        />
        <Stat value={limitText} label={t("summary.limit")} />
      </View>
      {courses.length > 0 && (
        <View className="flex-row flex-wrap gap-y-2 border-border border-t pt-3">
          {courses.map(({ id, label, points, thresholdSec }) => (
            <View
              key={id}
              accessible
              className="min-w-[50%] max-w-full flex-row flex-wrap items-center gap-x-2 pr-2"
            >
              <CourseBadge label={label} />
              <Text size="small" color="secondary">
                {t("summary.courseTerms", { points, threshold: formatDuration(thresholdSec) })}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
