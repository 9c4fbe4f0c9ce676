import {
  countOvertimeMinutes,
  formatDuration,
  type Results,
  type RunnerResult,
  type ScoredRun,
} from "@waypick/domain";

import { formatGrade, formatIndex } from "./numberText";
import type { TextContext } from "./textContext";

/** How a figure was reached. `formula` is null when a rule, not arithmetic, decides it. */
export type Explanation = { formula: string | null; sentence: string };

type GradeScale = Pick<Results, "bestTotalPoints" | "gradeMax">;

/** The caption under a grade: "330 ÷ 430 (best) × 20". */
export function describeGradeFormula(
  { runner, totalPoints }: RunnerResult,
  { bestTotalPoints, gradeMax }: GradeScale,
  { t }: TextContext,
): string {
  if (runner.attendance !== "present") return t(`grade.caption.${runner.attendance}`);
  if (bestTotalPoints === 0) return t("grade.caption.noPoints");
  return t("grade.caption.formula", { totalPoints, bestTotalPoints, gradeMax });
}

export function explainGrade(
  { runner, totalPoints, grade }: RunnerResult,
  { bestTotalPoints, gradeMax }: GradeScale,
  { t, decimalSeparator }: TextContext,
): Explanation {
  if (runner.attendance !== "present") {
    return { formula: null, sentence: t(`grade.${runner.attendance}`) };
  }
  if (bestTotalPoints === 0) return { formula: null, sentence: t("grade.noPoints") };
  return {
    formula: `${totalPoints} ÷ ${bestTotalPoints} × ${gradeMax} = ${formatGrade(grade, decimalSeparator)}`,
    sentence: t("grade.sentence", { totalPoints, bestTotalPoints, gradeMax }),
  };
}

export function explainIndex(
  { totalPoints, totalRunSec, successCount, finishedRunCount, strategicIndex }: RunnerResult,
  { t, decimalSeparator }: TextContext,
): Explanation {
  if (finishedRunCount === 0) return { formula: null, sentence: t("index.noFinishedRun") };

  // Seconds over 60, because rounded minutes would not give the same result on a calculator.
  const isUnderOneMinute = totalRunSec < 60;
  const minutes = isUnderOneMinute ? "1" : `(${totalRunSec}\u00a0s ÷ 60)`;
  const index = formatIndex(strategicIndex, decimalSeparator);
  const time = formatDuration(totalRunSec);
  const sentence = t("index.sentence", { totalPoints, time, successCount, finishedRunCount });
  return {
    formula: `${totalPoints} ÷ ${minutes} × ${successCount}/${finishedRunCount} = ${index}`,
    sentence: isUnderOneMinute ? `${sentence} ${t("index.underOneMinute")}` : sentence,
  };
}

/** The subtraction behind a per-minute penalty, or null for any other run. */
export function formatPenaltyFormula({
  course,
  outcome,
  runSec,
  points,
}: ScoredRun): string | null {
  if (outcome !== "overThreshold" || course.penaltyMode !== "perMinute") return null;
  const minuteCount = countOvertimeMinutes(course.thresholdSec, runSec);
  const isClamped = minuteCount * course.penaltyPerMin > course.points;
  return `${course.points} − ${minuteCount} × ${course.penaltyPerMin} ${isClamped ? "→" : "="} ${points}`;
}

function describeRunPoints({ course, outcome, runSec }: ScoredRun, { t }: TextContext): string {
  if (outcome === "abandoned") return t("runPoints.abandoned");
  const threshold = formatDuration(course.thresholdSec);
  if (outcome === "withinThreshold") return t("runPoints.withinThreshold", { threshold });

  const overtime = formatDuration(runSec - course.thresholdSec);
  const count = countOvertimeMinutes(course.thresholdSec, runSec);
  const { penaltyPerMin } = course;
  return t(`runPoints.${course.penaltyMode}`, { overtime, threshold, count, penaltyPerMin });
}

/** Explains a run's points, and so its penalty. */
export function explainRunPoints(scoredRun: ScoredRun, context: TextContext): Explanation {
  return {
    formula: formatPenaltyFormula(scoredRun),
    sentence: describeRunPoints(scoredRun, context),
  };
}
