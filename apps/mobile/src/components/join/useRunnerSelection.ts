import { type Runner, selectListed } from "@waypick/domain";
import type { HelperSession } from "@waypick/sync";
import { useCallback, useMemo, useState } from "react";
import { useStore } from "zustand";

import { type RunnerSelection, toggleRunner } from "./runnerSelection";

type RunnerSelectionDraft = {
  runners: Runner[];
  selection: RunnerSelection;
  selectedCount: number;
  setSelection(selection: RunnerSelection): void;
  onToggleRunner(runnerId: string): void;
  saveSelection(): void;
};

export function useRunnerSelection(session: HelperSession): RunnerSelectionDraft {
  const allRunners = useStore(session.store, (state) => state.runners);
  const runners = useMemo(() => selectListed(allRunners), [allRunners]);
  const [selection, setSelection] = useState(session.store.getState().visibleRunnerIds);
  const onToggleRunner = useCallback(
    (runnerId: string) => {
      const allRunnerIds = runners.map((runner) => runner.id);
      setSelection((current) => toggleRunner(current, runnerId, allRunnerIds));
    },
    [runners],
  );

  return {
    runners,
    selection,
    selectedCount: runners.filter((runner) => selection?.has(runner.id) ?? true).length,
    setSelection,
    onToggleRunner,
    saveSelection: () => void session.setVisibleRunnerIds(selection && [...selection]),
  };
}
