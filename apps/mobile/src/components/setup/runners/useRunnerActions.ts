import {
  countReferencingRuns,
  moveRecord,
  type RunnerDraft,
  sortRunnersByName,
  upsertRecord,
} from "@waypick/domain";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useSetupStore } from "../setupStore";

export type RunnerActions = {
  updateRunner(runner: RunnerDraft): void;
  deleteRunner(runner: RunnerDraft): void;
  moveRunner(runnerId: string, offset: number): void;
  sortRunners(): void;
};

/** The result keeps its identity, so memoised rows do not re-render when the list changes. */
export function useRunnerActions(): RunnerActions {
  const { t, i18n } = useTranslation("setup");
  const store = useSetupStore();

  return useMemo(() => {
    const { getData, setRunners, setSheet } = store.getState();
    const getRunners = (): readonly RunnerDraft[] => store.getState().runners;
    return {
      updateRunner: (runner) => setRunners(upsertRecord(getRunners(), runner)),
      moveRunner: (runnerId, offset) => setRunners(moveRecord(getRunners(), runnerId, offset)),
      sortRunners: () =>
        setRunners(sortRunnersByName(getRunners(), i18n.language), t("undo.sorted")),
      deleteRunner({ id, displayName: name }) {
        if (countReferencingRuns(getData().runs, id) > 0) {
          return setSheet({ type: "refusal", reason: "runnerHasRuns", name, isAtSave: false });
        }
        const otherRunners = getRunners().filter((runner) => runner.id !== id);
        setRunners(otherRunners, t("undo.deleted", { name }));
      },
    };
  }, [store, t, i18n]);
}
