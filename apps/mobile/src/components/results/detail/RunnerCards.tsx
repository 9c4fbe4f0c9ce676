import type { ReactElement } from "react";

import { AbsentCard } from "./AbsentCard";
import { ChoicesCard } from "./ChoicesCard";
import { GradeCard } from "./GradeCard";
import { PointsByCourseCard } from "./PointsByCourseCard";
import type { OpenRunEditor, RunnerCardProps } from "./runnerCardProps";
import { ScoredRunsCard } from "./ScoredRunsCard";
import { UnscoredRunsCard } from "./UnscoredRunsCard";

/** A runner's detail, for its own screen or the tablet's second pane. The parent spaces the cards. */
export function RunnerCards({
  results,
  result,
  onEdit,
}: RunnerCardProps & { onEdit: OpenRunEditor }): ReactElement {
  const openEditor = (runId: string): void => onEdit({ runId });
  const { runner, scoredRuns, unscoredRuns } = result;
  return (
    <>
      {runner.attendance === "absent" ? (
        <AbsentCard eventId={runner.eventId} />
      ) : (
        <>
          <GradeCard results={results} result={result} />
          <ChoicesCard results={results} result={result} />
        </>
      )}
      {scoredRuns.length > 0 && <ScoredRunsCard result={result} onFix={openEditor} />}
      {unscoredRuns.length > 0 && (
        <UnscoredRunsCard unscoredRuns={unscoredRuns} onFix={openEditor} />
      )}
      {scoredRuns.length > 0 && <PointsByCourseCard result={result} />}
    </>
  );
}
