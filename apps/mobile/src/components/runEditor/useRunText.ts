import {
  type CorrectionRefusal,
  type EventConfig,
  formatDuration,
  getEditorOutcome,
  getElapsedSec,
  type Run,
} from "@waypick/domain";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

type RunText = {
  getRunnerName(runnerId: string): string;
  getCourseLabel(courseId: string): string;
  /** An active run's time is measured to `now`, and omitted when `now` is. */
  describeRun(run: Run, now?: number): string;
  describeRefusal(refusal: CorrectionRefusal): string;
};

export function formatTimeOfDay(instant: number): string {
  return dayjs(instant).format("HH:mm");
}

export function useRunText({ runners, courses }: EventConfig): RunText {
  const { t } = useTranslation("runEditor");

  function getRunnerName(runnerId: string): string {
    return runners.find(({ id }) => id === runnerId)?.displayName ?? "";
  }

  function getCourseLabel(courseId: string): string {
    return courses.find(({ id }) => id === courseId)?.label ?? "";
  }

  function describeRun(run: Run, now?: number): string {
    const endAt = run.finishedAt ?? now;
    return [
      t("courseName", { course: getCourseLabel(run.courseId) }),
      ...(endAt === undefined ? [] : [formatDuration(getElapsedSec(run.chosenAt, endAt))]),
      t(`outcome.${getEditorOutcome(run)}`),
    ].join(" · ");
  }

  function describeRefusal(refusal: CorrectionRefusal): string {
    switch (refusal.reason) {
      case "overlap":
        return t("refusal.overlap", {
          name: getRunnerName(refusal.overlappingRun.runnerId),
          time: formatTimeOfDay(refusal.overlappingRun.chosenAt),
          run: describeRun(refusal.overlappingRun),
        });
      case "runnerAbsent":
      case "runnerExcused":
        return t(`refusal.${refusal.reason}`, { name: getRunnerName(refusal.runnerId) });
      default:
        return t(`refusal.${refusal.reason}`);
    }
  }

  return { getRunnerName, getCourseLabel, describeRun, describeRefusal };
}
