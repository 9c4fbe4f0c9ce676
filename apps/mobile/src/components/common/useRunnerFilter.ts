import { foldText, type Runner } from "@waypick/domain";
import { useMemo, useState } from "react";

const NO_GROUP = "";

export type RunnerFilter = {
  query: string;
  /** Null selects every group, and an empty string the runners without one. */
  group: string | null;
  groups: string[];
  matchingRunners: Runner[];
  setQuery(query: string): void;
  setGroup(group: string | null): void;
  clearFilter(): void;
};

/** Filters by group, and by words of the name in any order, letter case and accents. */
export function useRunnerFilter(runners: readonly Runner[]): RunnerFilter {
  const [query, setQuery] = useState("");
  const [group, setGroup] = useState<string | null>(null);
  const matchingRunners = useMemo(() => {
    const terms = foldText(query).split(/\s+/).filter(Boolean);
    return runners
      .filter((runner) => group === null || (runner.group ?? NO_GROUP) === group)
      .filter((runner) => terms.every((term) => foldText(runner.displayName).includes(term)));
  }, [runners, query, group]);

  return {
    query,
    group,
    groups: [...new Set(runners.map((runner) => runner.group ?? NO_GROUP))],
    matchingRunners,
    setQuery,
    setGroup,
    clearFilter() {
      setQuery("");
      setGroup(null);
    },
  };
}
