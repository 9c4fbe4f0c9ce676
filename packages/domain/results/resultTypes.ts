import type { Course } from "../course";
import type { Run } from "../run";
import type { Runner } from "../runner";

export const RUN_OUTCOMES = ["withinThreshold", "overThreshold", "abandoned"] as const;

/** Only `withinThreshold` is a success. */
export type RunOutcome = (typeof RUN_OUTCOMES)[number];

/** A counted run that has ended. */
export type ScoredRun = {
  run: Run;
  course: Course;
  outcome: RunOutcome;
  /** Null when no decision was measured. */
  decisionSec: number | null;
  runSec: number;
  /** The points deducted for exceeding the threshold; 0 for an abandoned run. */
  penalty: number;
  points: number;
  isLate: boolean;
  /** The other runners with a counted run in the same team, in list order. */
  partners: readonly Runner[];
};

/** A run that enters no figure. Undone starts are never listed. */
export type UnscoredRun = {
  run: Run;
  course: Course;
  reason: "active" | "void" | "afterCutoff" | "overlap";
  /** Null while the run is active. */
  runSec: number | null;
};

export type CoursePoints = { course: Course; attemptCount: number; points: number };

/** `course` is that of the last run, or for `adjusted` the one that followed `failedCourse`. */
export type Suggestion =
  | { type: "tooFewRuns" }
  | { type: "easierCourse"; course: Course }
  | { type: "harderCourse"; course: Course }
  | { type: "adjusted"; failedCourse: Course; course: Course };

/** The figures that depend on one runner's runs alone. */
export type RunnerScore = {
  runnerId: string;
  runner: Runner;
  totalPoints: number;
  totalRunSec: number;
  avgDecisionSec: number | null;
  /** Scored runs that were not abandoned. */
  finishedRunCount: number;
  successCount: number;
  /** Rounded to 2 decimals. */
  strategicIndex: number;
  /** One entry for each course, in course order. */
  pointsByCourse: CoursePoints[];
  /** In order of `chosenAt`. */
  scoredRuns: ScoredRun[];
  /** In order of `chosenAt`. */
  unscoredRuns: UnscoredRun[];
  highestAttemptedCourseId: string | null;
  highestSuccessfulCourseId: string | null;
  suggestion: Suggestion | null;
};

/** `rank` and `grade` are null for an absent or excused runner. `grade` has 1 decimal. */
export type RunnerResult = RunnerScore & { rank: number | null; grade: number | null };

export type CourseDifficultyFlag = "tooHard" | "tooEasy";

export type CourseResult = {
  courseId: string;
  course: Course;
  attemptCount: number;
  outcomeCounts: Record<RunOutcome, number>;
  /** Over finished runs; null with none. */
  avgRunSec: number | null;
  /** From 0 to 1, over finished runs; null with none. */
  successRate: number | null;
  courseDifficultyFlag: CourseDifficultyFlag | null;
};

export type Results = {
  /** In ranking order, then absent and excused runners in list order. */
  runnerResults: RunnerResult[];
  /** In course order. */
  courseResults: CourseResult[];
  /** The courses that are not deleted, in course order. */
  courses: Course[];
  gradeMax: number;
  /** The highest `totalPoints` of a present runner. */
  bestTotalPoints: number;
  presentRunnerCount: number;
  scoredRunCount: number;
  /** The number of runners with an active run. Results are provisional while it is above 0. */
  activeRunCount: number;
};
