import type {
  AbandonReason,
  Course,
  CourseDifficultyFlag,
  RunnerResult,
  RunOutcome,
  ScoredRun,
  Suggestion,
} from "@waypick/domain";

import type { TextContext } from "./textContext";

export type OutcomeLabels = Record<RunOutcome | AbandonReason, string>;

/** Translated once, because `t` is too slow to call for each of 2,000 runs. */
export function getOutcomeLabels({ t }: TextContext): OutcomeLabels {
  return t("outcome", { returnObjects: true });
}

/** The key of a run's label in `OutcomeLabels`: an abandoned run is labelled by its reason. */
export function getOutcomeKey({ run, outcome }: ScoredRun): keyof OutcomeLabels {
  return outcome === "abandoned" ? (run.abandonReason ?? outcome) : outcome;
}

/** "Tried up to E (100). In time up to D (80)." */
export function describeLevel(
  { highestAttemptedCourseId, highestSuccessfulCourseId }: RunnerResult,
  courses: readonly Course[],
  { t }: TextContext,
): string {
  const attemptedCourse = courses.find(({ id }) => id === highestAttemptedCourseId);
  const successfulCourse = courses.find(({ id }) => id === highestSuccessfulCourseId);
  if (!attemptedCourse) return t("level.noRuns");

  const attempted = `${attemptedCourse.label} (${attemptedCourse.points})`;
  if (!successfulCourse) return t("level.noSuccess", { attempted });
  const successful = `${successfulCourse.label} (${successfulCourse.points})`;
  return t("level.sentence", { attempted, successful });
}

export function describeSuggestion(suggestion: Suggestion, { t }: TextContext): string {
  switch (suggestion.type) {
    case "tooFewRuns":
      return t("suggestion.tooFewRuns");
    case "easierCourse":
    case "harderCourse":
      return t(`suggestion.${suggestion.type}`, { label: suggestion.course.label });
    case "adjusted":
      return t("suggestion.adjusted", {
        failedLabel: suggestion.failedCourse.label,
        label: suggestion.course.label,
      });
  }
}

export function describeCourseFlag(flag: CourseDifficultyFlag, { t }: TextContext): string {
  return t(`courseFlag.${flag}`);
}

/** What a run over the threshold costs: "−10 per started minute over". */
export function describePenaltyRule(
  { penaltyMode, penaltyPerMin }: Pick<Course, "penaltyMode" | "penaltyPerMin">,
  { t }: TextContext,
): string {
  return t(`penaltyRule.${penaltyMode}`, { penaltyPerMin });
}
