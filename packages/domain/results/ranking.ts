import { calculateGrade } from "./formulas";
import type { RunnerResult, RunnerScore } from "./resultTypes";

const MAX_HIGHLIGHTED_RANK = 3;

function compareScores(a: RunnerScore, b: RunnerScore): number {
  return (
    b.totalPoints - a.totalPoints ||
    b.strategicIndex - a.strategicIndex ||
    a.totalRunSec - b.totalRunSec
  );
}

function compareListOrder(a: RunnerScore, b: RunnerScore): number {
  return a.runner.order - b.runner.order;
}

/** Ranks and grades the scores of present runners. Equal scores share a rank: 1, 2, 2, 4. */
export function rankScores(scores: readonly RunnerScore[], gradeMax: number): RunnerResult[] {
  const sortedScores = [...scores].sort((a, b) => compareScores(a, b) || compareListOrder(a, b));
  const bestTotalPoints = sortedScores[0]?.totalPoints ?? 0;

  let rank = 0;
  return sortedScores.map((score, index) => {
    const previousScore = sortedScores[index - 1];
    if (!previousScore || compareScores(previousScore, score) !== 0) rank = index + 1;
    return { ...score, rank, grade: calculateGrade(score.totalPoints, bestTotalPoints, gradeMax) };
  });
}

/** Returns a copy in the order of the runner list, which the teacher reads as register order. */
export function sortByListOrder(runnerResults: readonly RunnerResult[]): RunnerResult[] {
  return [...runnerResults].sort(compareListOrder);
}

export function isRankHighlighted({ rank, totalPoints }: RunnerResult): boolean {
  return rank !== null && rank <= MAX_HIGHLIGHTED_RANK && totalPoints > 0;
}

/** False for an absent or excused runner with no scored run, whose zeros would read as a score. */
export function hasTotals({ rank, scoredRuns }: RunnerResult): boolean {
  return rank !== null || scoredRuns.length > 0;
}
