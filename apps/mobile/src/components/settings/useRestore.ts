import { planRestore, type RestoreItem, type RestoreRefusal, readBackup } from "@waypick/storage";
import { useState } from "react";

import { usePlatform } from "../../platform";
import { useServices } from "../../stores/servicesContext";

export type RestoreState =
  | { step: "idle" | "reading" }
  | { step: "refused"; refusal: RestoreRefusal | "readFailed" }
  | { step: "preview" | "writing"; fileName: string; items: RestoreItem[] }
  | { step: "done"; restoredCount: number; totalCount: number };

type RestoreModel = {
  state: RestoreState;
  pickBackup(): Promise<void>;
  confirmRestore(): Promise<void>;
  cancelRestore(): void;
};

export function useRestore(): RestoreModel {
  const { filePicker } = usePlatform();
  const { eventsStore, createId } = useServices();
  const [state, setState] = useState<RestoreState>({ step: "idle" });

  async function readPickedBackup(): Promise<RestoreState> {
    const file = await filePicker.pickFile();
    if (!file) return { step: "idle" };
    const backup = await readBackup(file);
    if (!backup.isOk) return { step: "refused", refusal: backup.refusal };

    const { entriesById, readEvent } = eventsStore.getState();
    const summariesById = new Map(Array.from(entriesById, ([id, entry]) => [id, entry.summary]));
    const items = await planRestore(backup.value, { summariesById, readEvent, createId });
    return { step: "preview", fileName: file.fileName, items };
  }

  return {
    state,
    async pickBackup() {
      if (state.step === "reading") return;
      setState({ step: "reading" });
      try {
        setState(await readPickedBackup());
      } catch {
        setState({ step: "refused", refusal: "readFailed" });
      }
    },
    async confirmRestore() {
      if (state.step !== "preview") return;
      setState({ ...state, step: "writing" });
      const newItems = state.items.filter((item) => item.action !== "skip");
      let restoredCount = 0;
      for (const { snapshot } of newItems) {
        if (!(await eventsStore.getState().importEvent(snapshot))) break;
        restoredCount += 1;
      }
      setState({ step: "done", restoredCount, totalCount: newItems.length });
    },
    cancelRestore() {
      if (state.step === "preview") setState({ step: "idle" });
    },
  };
}
