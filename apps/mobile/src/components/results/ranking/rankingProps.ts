import type { RunnerResult } from "@waypick/domain";
import type { ReactElement } from "react";

export type RankingProps = {
  rows: readonly RunnerResult[];
  header: ReactElement;
  /** Null when no detail pane is shown. */
  selectedRunnerId: string | null;
  onSelect: (runnerId: string) => void;
};

export type RankingRowProps = {
  result: RunnerResult;
  isSelected: boolean;
  onSelect: (runnerId: string) => void;
};

/** The first batch fills one screen, so that its cost does not depend on the runner count. */
export const RANKING_LIST_PROPS = {
  initialNumToRender: 12,
  windowSize: 7,
  keyExtractor: ({ runnerId }: RunnerResult): string => runnerId,
};
