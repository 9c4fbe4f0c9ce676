import { hasTotals } from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";
import UserX from "lucide-react-native/icons/user-x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import type { ScreenProps } from "../../routes";
import { EmptyState } from "../common/EmptyState";
import { Screen } from "../common/Screen";
import { ScreenFooter } from "../common/ScreenFooter";
import { ScreenHeader } from "../common/ScreenHeader";
import { HostEventLoader } from "../events/HostEventLoader";
import { RunEditorSheet, type RunEditorTarget } from "../runEditor/RunEditorSheet";
import { RunnerActions } from "./detail/RunnerActions";
import { RunnerCards } from "./detail/RunnerCards";
import { ProvisionalBanner } from "./ProvisionalBanner";
import { useResults } from "./useResults";

type RunnerDetailProps = { hostEvent: HostEvent; runnerId: string };

function RunnerDetail({ hostEvent, runnerId }: RunnerDetailProps): ReactElement {
  const { t } = useTranslation(["results", "common"]);
  const { results } = useResults(hostEvent);
  const result = results.runnerResults.find((candidate) => candidate.runnerId === runnerId);
  const [editorTarget, setEditorTarget] = useState<RunEditorTarget | null>(null);
  const help = t("help.detail", { returnObjects: true });

  if (!result) {
    return (
      <Screen>
        <ScreenHeader title={t("title")} help={help} />
        <EmptyState icon={UserX} title={t("missing.title")} message={t("missing.message")} />
      </Screen>
    );
  }

  const { runner, rank, totalPoints } = result;
  const subtitleParts = [
    rank === null
      ? t(`common:attendance.${runner.attendance}`)
      : t("detail.rank", { rank, runnerCount: results.presentRunnerCount }),
    hasTotals(result) && t("common:pointCount", { count: totalPoints }),
    runner.group,
  ];

  return (
    <Screen>
      <ScreenHeader
        title={runner.displayName}
        subtitle={subtitleParts.filter(Boolean).join(" · ")}
        help={help}
      />
      <ScrollView contentContainerClassName="w-full max-w-[720px] gap-2.5 self-center px-4 pt-1 pb-2">
        <ProvisionalBanner activeRunCount={results.activeRunCount} />
        <RunnerCards results={results} result={result} onEdit={setEditorTarget} />
      </ScrollView>
      {runner.attendance !== "absent" && (
        <ScreenFooter>
          <RunnerActions hostEvent={hostEvent} runner={runner} onEdit={setEditorTarget} />
        </ScreenFooter>
      )}
      <RunEditorSheet
        hostEvent={hostEvent}
        target={editorTarget}
        onClose={() => setEditorTarget(null)}
      />
    </Screen>
  );
}

export function RunnerDetailScreen({ route }: ScreenProps<"RunnerDetail">): ReactElement {
  const { eventId, runnerId } = route.params;
  return (
    <HostEventLoader eventId={eventId}>
      {(hostEvent) => <RunnerDetail hostEvent={hostEvent} runnerId={runnerId} />}
    </HostEventLoader>
  );
}
