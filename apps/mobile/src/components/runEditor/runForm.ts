import {
  addMissedRun,
  type CorrectionRequest,
  correctRun,
  createRefusal,
  type EditorOutcome,
  formatDuration,
  getEditorOutcome,
  getElapsedSec,
  listMissedRunSlots,
  type MissedRunSlot,
  parseDuration,
  type Run,
  type RunCorrection,
} from "@waypick/domain";

import type { EditorCommand } from "./useEditorCommand";

export type RunForm = {
  runnerId: string;
  courseId: string;
  outcome: EditorOutcome;
  timeText: string;
  movedEndpoint: NonNullable<RunCorrection["movedEndpoint"]>;
  /** See `getSlotKey`. Null selects the latest slot. */
  slotKey: string | null;
};

export function createRunForm(run: Run): RunForm {
  const { runnerId, courseId, chosenAt, finishedAt } = run;
  return {
    ...createMissedRunForm(runnerId, courseId),
    outcome: getEditorOutcome(run),
    timeText: finishedAt === null ? "" : formatDuration(getElapsedSec(chosenAt, finishedAt)),
  };
}

export function createMissedRunForm(runnerId: string, courseId: string): RunForm {
  return {
    runnerId,
    courseId,
    outcome: "finished",
    timeText: "",
    movedEndpoint: "finish",
    slotKey: null,
  };
}

/** A resumed run continues from its original start, so the form has no time for it. */
export function isResumed(form: RunForm, initialForm: RunForm): boolean {
  return form.outcome === "running" && initialForm.outcome !== "running";
}

export function getSlotKey(slot: MissedRunSlot): string {
  return slot.previousRun?.id ?? "first";
}

export function selectSlot(
  slots: ReturnType<typeof listMissedRunSlots>,
  slotKey: string | null,
): MissedRunSlot {
  return slots.find((slot) => getSlotKey(slot) === slotKey) ?? slots[0];
}

/** Sends only the edited fields, so that a change made on another device meanwhile is kept. */
export function createCorrectionCommand(
  form: RunForm,
  initialForm: RunForm,
  request: Omit<CorrectionRequest, "correction">,
): EditorCommand {
  function getEditedValue<TKey extends keyof RunForm>(key: TKey): RunForm[TKey] | undefined {
    return form[key] === initialForm[key] ? undefined : form[key];
  }

  return (data, context) => {
    const timeText = isResumed(form, initialForm) ? undefined : getEditedValue("timeText");
    const runSec = timeText === undefined ? undefined : parseDuration(timeText);
    if (runSec === null) return createRefusal({ reason: "invalidRunSec" });
    const correction = {
      runnerId: getEditedValue("runnerId"),
      courseId: getEditedValue("courseId"),
      outcome: getEditedValue("outcome"),
      runSec,
      movedEndpoint: form.movedEndpoint,
    };
    return correctRun(data, { ...request, correction }, context);
  };
}

export function createMissedRunCommand(form: RunForm): EditorCommand {
  return (data, context) => {
    const { runnerId, courseId, outcome, timeText, slotKey } = form;
    const runSec = parseDuration(timeText);
    if (runSec === null) return createRefusal({ reason: "invalidRunSec" });
    const chosenAt =
      outcome === "running"
        ? context.now - runSec * 1000
        : selectSlot(listMissedRunSlots(data, runnerId, runSec, context.now), slotKey).chosenAt;
    return addMissedRun(data, { runnerId, courseId, outcome, runSec, chosenAt }, context);
  };
}
