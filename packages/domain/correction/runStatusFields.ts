import type { AbandonReason, Run } from "../run";

/** `status`, with `abandoned` split by `abandonReason`. */
export type EditorOutcome = "running" | "finished" | AbandonReason | "void";

export function getEditorOutcome(run: Run): EditorOutcome {
  return run.status === "abandoned" ? (run.abandonReason ?? "retired") : run.status;
}

/** The outcome that a void run returns to when it is restored. */
export function getRestoredOutcome(voidRun: Run): EditorOutcome {
  return voidRun.abandonReason ?? "finished";
}

/** `void` leaves `abandonReason` unset, so that the run keeps its value for `getRestoredOutcome`. */
export function getStatusFields(
  outcome: EditorOutcome,
): Pick<Run, "status"> & Partial<Pick<Run, "abandonReason">> {
  switch (outcome) {
    case "void":
      return { status: "void" };
    case "running":
    case "finished":
      return { status: outcome, abandonReason: null };
    case "retired":
    case "mispunch":
      return { status: "abandoned", abandonReason: outcome };
  }
}
