import {
  type BoardRun,
  formatDuration,
  getEditorOutcome,
  getElapsedSec,
  isLate,
  isOverThreshold,
  selectRecentFinishes,
} from "@waypick/domain";
import Pencil from "lucide-react-native/icons/pencil";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { useLayout } from "../common/useLayout";
import { useBoardView } from "./boardContext";
import { type EditRunProps, RunListCard, type RunListProps } from "./RunListCard";
import { RunRowTitle } from "./RunRowTitle";

export function RecentFinishList({ view, onEditRun }: RunListProps): ReactElement {
  const { t } = useTranslation("timing");
  const { isPhoneLandscape } = useLayout();
  const runners = view.runners.map(({ runner }) => runner);
  return (
    <RunListCard
      title={t("recentFinishes.title")}
      emptyMessage={t("recentFinishes.empty")}
      boardRuns={selectRecentFinishes({ runs: view.runs, runners, courses: view.courses })}
      renderItem={({ item }) => <RecentFinishRow {...item} onEditRun={onEditRun} />}
      initialRowCount={4}
      className={isPhoneLandscape ? "flex-[5]" : "flex-[3]"}
    />
  );
}

const RecentFinishRow = memo(function RecentFinishRow({
  run,
  runner,
  course,
  onEditRun,
}: BoardRun & EditRunProps): ReactElement {
  const { t } = useTranslation("timing");
  const event = useBoardView((view) => view.event);
  const finishedAt = run.finishedAt ?? run.chosenAt;
  const ending = getEditorOutcome(run);
  const isFinished = ending === "finished";
  const notes = [
    ending !== "running" && !isFinished && t(`ending.${ending}`),
    isFinished && isOverThreshold(run, course, finishedAt) && t("tile.status.overThreshold"),
    ending !== "void" && isLate(event, finishedAt) && t("tile.status.late"),
    run.correctedAt !== null && t("recentFinishes.corrected"),
  ];
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 border-border border-b py-0.5">
      <RunRowTitle
        runner={runner}
        course={course}
        durationText={formatDuration(getElapsedSec(run.chosenAt, finishedAt))}
        note={notes.filter(Boolean).join(" · ")}
      />
      {onEditRun && (
        <Button
          variant="secondary"
          isCompact
          icon={Pencil}
          label={t("recentFinishes.edit")}
          accessibilityLabel={t("recentFinishes.editLabel", {
            name: runner.displayName,
            course: course.label,
          })}
          onPress={() => onEditRun(run.id)}
        />
      )}
    </View>
  );
});
