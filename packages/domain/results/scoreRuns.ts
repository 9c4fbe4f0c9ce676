import { getElapsedSec } from "../common";
import type { Course } from "../course";
import { type Event, isLate } from "../event";
import { isUndoneStart, type Run } from "../run";
import type { Runner } from "../runner";
import { createDecisionTimeReader, hasRunEnded } from "./decisionTime";
import { calculatePenalty } from "./formulas";
import type { RunOutcome, ScoredRun, UnscoredRun } from "./resultTypes";

export type ScoringContext = {
  event: Event;
  courses: readonly Course[];
  coursesById: ReadonlyMap<string, Course>;
  /** Each team's runners, in list order. */
  runnersByTeamId: ReadonlyMap<string, readonly Runner[]>;
};

/** One runner's runs: all of them, and the subset that `selectCountedRuns` returned. */
export type RunnerRuns = { allRuns: readonly Run[]; countedRuns: readonly Run[] };

const NO_PARTNERS: readonly Runner[] = [];

function getOutcome(run: Run, course: Course, runSec: number): RunOutcome {
  if (run.status === "abandoned") return "abandoned";
  return runSec > course.thresholdSec ? "overThreshold" : "withinThreshold";
}

function getPartners(run: Run, context: ScoringContext): readonly Runner[] {
  const team = run.teamId === null ? undefined : context.runnersByTeamId.get(run.teamId);
  return team?.filter((runner) => runner.id !== run.runnerId) ?? NO_PARTNERS;
}

export function scoreRuns(
  { allRuns, countedRuns }: RunnerRuns,
  context: ScoringContext,
): ScoredRun[] {
  const getDecisionSec = createDecisionTimeReader(allRuns);
  const scoredRuns: ScoredRun[] = [];
  for (const run of countedRuns) {
    const course = context.coursesById.get(run.courseId);
    if (!course || !hasRunEnded(run)) continue;

    const runSec = getElapsedSec(run.chosenAt, run.finishedAt);
    const outcome = getOutcome(run, course, runSec);
    const penalty = outcome === "overThreshold" ? calculatePenalty(course, runSec) : 0;
    scoredRuns.push({
      run,
      course,
      outcome,
      decisionSec: getDecisionSec(run),
      runSec,
      penalty,
      points: outcome === "abandoned" ? 0 : course.points - penalty,
      isLate: isLate(context.event, run.finishedAt),
      partners: getPartners(run, context),
    });
  }
  return scoredRuns;
}

function getUnscoredReason(run: Run, isCounted: boolean): UnscoredRun["reason"] {
  if (isCounted) return "active";
  if (run.status === "void") return "void";
  return run.isAfterCutoff ? "afterCutoff" : "overlap";
}

export function selectUnscoredRuns(
  { allRuns, countedRuns }: RunnerRuns,
  context: ScoringContext,
): UnscoredRun[] {
  const countedRunSet = new Set(countedRuns);
  const unscoredRuns: UnscoredRun[] = [];
  for (const run of allRuns) {
    const isCounted = countedRunSet.has(run);
    if (isCounted && hasRunEnded(run)) continue;

    const course = context.coursesById.get(run.courseId);
    if (!course || isUndoneStart(run)) continue;
    unscoredRuns.push({
      run,
      course,
      reason: getUnscoredReason(run, isCounted),
      runSec: hasRunEnded(run) ? getElapsedSec(run.chosenAt, run.finishedAt) : null,
    });
  }
  return unscoredRuns.sort((a, b) => a.run.chosenAt - b.run.chosenAt);
}
