import {
  type BoardData,
  type BoardRunner,
  type BoardSummary,
  getShortNames,
  groupBy,
  type Run,
  type SharedEvent,
  selectListed,
  summarizeBoard,
} from "@waypick/domain";

export type BoardView = BoardSummary & {
  event: SharedEvent;
  runs: BoardData["runs"];
  courses: BoardData["courses"];
  runnersById: ReadonlyMap<string, BoardRunner>;
  shortNamesById: ReadonlyMap<string, string>;
  runningRunsByTeamId: ReadonlyMap<string | null, Run[]>;
};

function memoizeLatest<TInput, TOutput>(
  compute: (input: TInput) => TOutput,
): (input: TInput) => TOutput {
  let latest: { input: TInput; output: TOutput } | undefined;
  return (input) => {
    if (!latest || latest.input !== input) latest = { input, output: compute(input) };
    return latest.output;
  };
}

/** Every tile selects from the same view, so it is derived once per change and not once per tile. */
export function createBoardViewSelector(
  visibleRunnerIds: ReadonlySet<string> | null,
): (data: BoardData) => BoardView {
  const selectShortNames = memoizeLatest((runners: BoardData["runners"]) =>
    getShortNames(selectListed(runners)),
  );
  return memoizeLatest((data: BoardData) => {
    const summary = summarizeBoard(data, visibleRunnerIds);
    return {
      ...summary,
      event: data.event,
      runs: data.runs,
      courses: selectListed(data.courses),
      runnersById: new Map(summary.runners.map((entry) => [entry.runner.id, entry])),
      shortNamesById: selectShortNames(data.runners),
      runningRunsByTeamId: groupBy(
        data.runs.filter((run) => run.status === "running"),
        (run) => run.teamId,
      ),
    };
  });
}

export function joinShortNames(view: BoardView, runnerIds: readonly string[]): string {
  return runnerIds.flatMap((runnerId) => view.shortNamesById.get(runnerId) ?? []).join(" + ");
}

/** The short names of the partners who are out with `runnerId`, or an empty string. */
export function getActivePartnerNames(view: BoardView, runnerId: string): string {
  const teamId = view.runnersById.get(runnerId)?.activeRun?.run.teamId;
  if (!teamId) return "";
  const teamRuns = view.runningRunsByTeamId.get(teamId) ?? [];
  const partnerIds = teamRuns.map((run) => run.runnerId).filter((id) => id !== runnerId);
  return joinShortNames(view, partnerIds);
}
