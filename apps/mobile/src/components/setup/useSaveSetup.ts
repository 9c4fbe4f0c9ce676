import {
  applySetupDraft,
  type ConfigRefusal,
  type EventConfig,
  hasPastedText,
  parseEventForm,
  restoreRecord,
  selectRescoredRuns,
} from "@waypick/domain";
import { useRef } from "react";
import { Keyboard } from "react-native";

import { useServices } from "../../stores/servicesContext";
import { type SetupState, type SetupTab, useSetupStore } from "./setupStore";

/** The last question that the teacher has answered. They are asked in this order. */
type SaveConfirmation = "pendingPaste" | "rescoring";

export type SaveSetup = (confirmation?: SaveConfirmation) => void;

/** A run arrived after its record was deleted from the draft, so the record goes back in. */
function restoreRefusedRecord(state: SetupState, refusal: ConfigRefusal): void {
  const { initialDraft, runners, courses } = state;
  let name: string | undefined;
  if (refusal.reason === "courseHasRuns") {
    state.setCourses(restoreRecord(courses, initialDraft.courses, refusal.courseId));
    name = initialDraft.courses.find(({ id }) => id === refusal.courseId)?.label;
  } else {
    state.setRunners(restoreRecord(runners, initialDraft.runners, refusal.runnerId));
    name = initialDraft.runners.find(({ id }) => id === refusal.runnerId)?.displayName;
  }
  state.setSheet({ type: "refusal", reason: refusal.reason, name: name ?? "", isAtSave: true });
}

export function useSaveSetup(
  openTab: (tab: SetupTab) => void,
  onSave: (config: EventConfig) => void,
): SaveSetup {
  const store = useSetupStore();
  const { getTimeMs } = useServices();
  const isSavedRef = useRef(false);

  return (confirmation) => {
    // A second tap can land before the screen closes.
    if (isSavedRef.current) return;
    Keyboard.dismiss();
    store.setState({ hasAttemptedSave: true });
    const state = store.getState();
    const { initialDraft, runners, courses, setSheet } = state;

    const event = parseEventForm(state.eventForm, initialDraft.event);
    if (!event.isOk) {
      if (event.refusal.name) store.setState({ isNameFieldOpen: true });
      else openTab("Scoring");
      return;
    }
    if (confirmation === undefined && hasPastedText(state.paste)) {
      return setSheet({ type: "pendingPaste" });
    }

    const data = state.getData();
    const draft = { event: event.value, runners, courses };
    const config = applySetupDraft(data, { initialDraft, draft, now: getTimeMs() });
    if (!config.isOk) return restoreRefusedRecord(state, config.refusal);

    const runCount = selectRescoredRuns(data, courses).length;
    if (confirmation !== "rescoring" && runCount > 0) {
      return setSheet({ type: "rescoring", runCount });
    }
    isSavedRef.current = true;
    onSave(config.value);
  };
}
