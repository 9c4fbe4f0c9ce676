import type { CommandContext, CorrectionRefusal, Result, RunChange } from "@waypick/domain";
import type { HostEvent, HostEventState } from "@waypick/sync";
import { useState } from "react";

import { usePlatform } from "../../platform";
import { useServices } from "../../stores/servicesContext";

export type EditorCommand = (
  data: HostEventState,
  context: CommandContext,
) => Result<RunChange[], CorrectionRefusal>;

type CommandRunner = {
  refusal: CorrectionRefusal | null;
  clearRefusal(): void;
  /** `commitChanges` replaces the default commit, which offers no Undo. */
  executeCommand(command: EditorCommand, commitChanges?: (changes: RunChange[]) => void): void;
};

/** Executes a command on the event's current data, and calls `onCommitted` unless it is refused. */
export function useEditorCommand(hostEvent: HostEvent, onCommitted: () => void): CommandRunner {
  const { createId } = useServices();
  const { haptics } = usePlatform();
  const [refusal, setRefusal] = useState<CorrectionRefusal | null>(null);

  async function commitWithHaptic(changes: RunChange[]): Promise<void> {
    await hostEvent.commitRunChanges(changes);
    haptics.play("success");
  }

  return {
    refusal,
    clearRefusal: () => setRefusal(null),
    executeCommand(command, commitChanges = commitWithHaptic) {
      const context = { now: hostEvent.getTimeMs(), deviceId: hostEvent.deviceId, createId };
      const result = command(hostEvent.store.getState(), context);
      if (!result.isOk) {
        haptics.play("warning");
        setRefusal(result.refusal);
        return;
      }
      if (result.value.length > 0) commitChanges(result.value);
      onCommitted();
    },
  };
}
