import { type RunnerResult, sortByListOrder } from "@waypick/domain";
import { useMemo, useState } from "react";

import { type RunnerFilter, useRunnerFilter } from "../../common/useRunnerFilter";

type SortOrder = "rank" | "list";

export type RankingView = {
  rows: readonly RunnerResult[];
  sortOrder: SortOrder;
  setSortOrder(sortOrder: SortOrder): void;
  filter: RunnerFilter;
};

/** Sorts and filters results that are already computed, so that a filter changes no figure. */
export function useRankingView(runnerResults: readonly RunnerResult[]): RankingView {
  const [sortOrder, setSortOrder] = useState<SortOrder>("rank");
  const listedResults = useMemo(() => sortByListOrder(runnerResults), [runnerResults]);
  const runners = useMemo(() => listedResults.map(({ runner }) => runner), [listedResults]);
  const filter = useRunnerFilter(runners);

  const sortedResults = sortOrder === "rank" ? runnerResults : listedResults;
  const rows = useMemo(() => {
    const matchingRunners = new Set(filter.matchingRunners);
    return sortedResults.filter(({ runner }) => matchingRunners.has(runner));
  }, [sortedResults, filter.matchingRunners]);

  return { rows, sortOrder, setSortOrder, filter };
}
