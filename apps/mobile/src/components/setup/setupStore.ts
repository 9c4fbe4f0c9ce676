import {
  type ConfigRefusal,
  type CourseDraft,
  createEventForm,
  createPaste,
  createSetupDraft,
  type EventData,
  type EventForm,
  hasPastedText,
  type Paste,
  parseEventForm,
  type RunnerDraft,
  type SetupDraft,
} from "@waypick/domain";
import { createContext, useContext } from "react";
import { createStore, type StoreApi, useStore } from "zustand";

export type SetupTab = "Runners" | "Courses" | "Scoring";

type SetupSheet =
  | { type: "details" }
  | { type: "pendingPaste" }
  | { type: "rescoring"; runCount: number }
  | { type: "refusal"; reason: ConfigRefusal["reason"]; name: string; isAtSave: boolean };

/** `previous` is the state before the change that `message` describes, its own undo included. */
type RunnerUndo = {
  message: string;
  previous: Pick<SetupState, "runners" | "paste" | "runnerUndo">;
};

export type SetupState = {
  /** The event as it is now: runs keep arriving while setup is open. */
  getData: () => EventData;
  initialDraft: SetupDraft;
  eventForm: EventForm;
  runners: readonly RunnerDraft[];
  courses: readonly CourseDraft[];
  paste: Paste;
  runnerUndo: RunnerUndo | null;
  sheet: SetupSheet | null;
  hasAttemptedSave: boolean;
  /** A phone shows the name field until a named event needs the room for a paste. */
  isNameFieldOpen: boolean;
  updateEventForm(fields: Partial<EventForm>): void;
  setRunners(runners: readonly RunnerDraft[], undoMessage?: string): void;
  setCourses(courses: readonly CourseDraft[]): void;
  setPaste(paste: Paste): void;
  /** Appends `runners` and empties the paste box. */
  addPastedRunners(runners: readonly RunnerDraft[], undoMessage: string): void;
  undoRunnerChange(): void;
  setSheet(sheet: SetupSheet | null): void;
};

type SetupStore = StoreApi<SetupState>;

export function createSetupStore(getData: () => EventData): SetupStore {
  const initialDraft = createSetupDraft(getData());
  return createStore<SetupState>((set, get) => ({
    getData,
    initialDraft,
    eventForm: createEventForm(initialDraft.event),
    runners: initialDraft.runners,
    courses: initialDraft.courses,
    paste: createPaste(""),
    runnerUndo: null,
    sheet: null,
    hasAttemptedSave: false,
    isNameFieldOpen: initialDraft.runners.length === 0,

    updateEventForm: (fields) => set({ eventForm: { ...get().eventForm, ...fields } }),
    setCourses: (courses) => set({ courses }),
    setSheet: (sheet) => set({ sheet }),

    setPaste(paste) {
      const isFormValid = parseEventForm(get().eventForm, initialDraft.event).isOk;
      set({ paste, runnerUndo: null, isNameFieldOpen: get().isNameFieldOpen && !isFormValid });
    },

    setRunners(runners, message) {
      const previous = { runners: get().runners, paste: get().paste, runnerUndo: get().runnerUndo };
      set({ runners, runnerUndo: message === undefined ? null : { message, previous } });
    },

    addPastedRunners(runners, undoMessage) {
      get().setRunners([...get().runners, ...runners], undoMessage);
      set({ paste: createPaste("") });
    },

    undoRunnerChange() {
      const undo = get().runnerUndo;
      if (undo) set(undo.previous);
    },
  }));
}

export function selectHasChanges(state: SetupState): boolean {
  const { initialDraft: initial, eventForm, runners, courses, paste } = state;
  const initialValues = [createEventForm(initial.event), initial.runners, initial.courses];
  return (
    hasPastedText(paste) ||
    JSON.stringify([eventForm, runners, courses]) !== JSON.stringify(initialValues)
  );
}

export const SetupStoreContext = createContext<SetupStore | null>(null);

export function useSetupStore(): SetupStore {
  const store = useContext(SetupStoreContext);
  if (store === null) throw new Error("useSetupStore requires a SetupStoreContext provider");
  return store;
}

export function useSetupState<TValue>(selector: (state: SetupState) => TValue): TValue {
  return useStore(useSetupStore(), selector);
}
