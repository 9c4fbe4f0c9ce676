import { isUndoneStart, type Run, type RunChange, type RunScope } from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";
import { type ReactElement, type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { CorrectionFormSheet } from "./CorrectionFormSheet";
import { MissedRunSheet } from "./MissedRunSheet";
import { RunActionSheet } from "./RunActionSheet";
import { ScopeField } from "./ScopeField";

/** `runId` corrects a run. `runnerId` adds a missed one. */
export type RunEditorTarget = { runId: string } | { runnerId: string };

type EditorProps = {
  hostEvent: HostEvent;
  /** Receives the uncommitted changes that end an active run, so that the caller can offer Undo. */
  onEndRun?: (changes: RunChange[]) => void;
  onClose: () => void;
};

export function RunEditorSheet({
  target,
  ...editorProps
}: EditorProps & { target: RunEditorTarget | null }): ReactNode {
  const run = useStore(editorProps.hostEvent.store, (state) =>
    target && "runId" in target ? state.recordsByRunId.get(target.runId)?.run : undefined,
  );
  if (target && "runnerId" in target) {
    return <MissedRunSheet key={target.runnerId} runnerId={target.runnerId} {...editorProps} />;
  }
  if (!run || isUndoneStart(run)) return null;
  return <ExistingRunEditor key={run.id} run={run} {...editorProps} />;
}

function ExistingRunEditor({
  hostEvent,
  run,
  onEndRun,
  onClose,
}: EditorProps & { run: Run }): ReactElement {
  const data = useStore(hostEvent.store);
  // Ending a whole team by default would show a partner who is still out as back.
  const [scope, setScope] = useState<RunScope>(run.status === "running" ? "runner" : "team");
  const [isFormOpen, setIsFormOpen] = useState(false);

  const scopeField = <ScopeField data={data} run={run} scope={scope} onChange={setScope} />;
  const sheetProps = { hostEvent, run, scope, scopeField, onClose };
  if (isFormOpen) return <CorrectionFormSheet {...sheetProps} />;
  return (
    <RunActionSheet {...sheetProps} onEndRun={onEndRun} onOpenForm={() => setIsFormOpen(true)} />
  );
}
