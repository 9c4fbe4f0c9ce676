import { duplicateEventConfig, type EventData } from "@waypick/domain";
import {
  areSummariesEqual,
  createEventSnapshot,
  createEventSummary,
  type EventRepository,
  type EventSnapshot,
  type EventSummary,
  type StoredEvent,
} from "@waypick/storage";
import { createHostEvent, type HostEvent } from "@waypick/sync";
import { createStore, type StoreApi } from "zustand/vanilla";

/** `summary` is null only for an unreadable event whose name is unknown too. */
export type EventEntry = {
  id: string;
  summary: EventSummary | null;
  isUnreadable: boolean;
  /** Null until the event is opened. */
  hostEvent: HostEvent | null;
};

type EventsState = {
  entriesById: ReadonlyMap<string, EventEntry>;
  /** Resolves to the event's one shared instance, or to null when it is deleted or unreadable. */
  openEvent(eventId: string): Promise<HostEvent | null>;
  /** Like `openEvent`, but an event that is not open does not stay in memory. */
  readEvent(eventId: string): Promise<EventSnapshot | null>;
  /** Lists and opens the event synchronously, and resolves once it is in storage. */
  createEvent(data: EventData): Promise<void>;
  /** Resolves to the id of the copy once it is listed, or to null when the source is unreadable. */
  duplicateEvent(eventId: string): Promise<string | null>;
  /** Resolves to false, with nothing added, when the write fails. */
  importEvent(snapshot: EventSnapshot): Promise<boolean>;
  /** Unlists the event synchronously, and resolves once it has left storage. */
  deleteEvent(eventId: string): Promise<void>;
  readRawValues: EventRepository["readRawValues"];
};

export type EventsStore = StoreApi<EventsState>;

type EventsStoreOptions = {
  repository: EventRepository;
  deviceId: string;
  createId: () => string;
  getTimeMs: () => number;
  getToday: () => string;
};

function createEntry(id: string, summary: EventSummary | null): EventEntry {
  return { id, summary, isUnreadable: summary === null, hostEvent: null };
}

export function createEventsStore(options: EventsStoreOptions): EventsStore {
  const { repository, deviceId, createId, getTimeMs, getToday } = options;

  return createStore<EventsState>((set, get) => {
    function getEntry(eventId: string): EventEntry | undefined {
      return get().entriesById.get(eventId);
    }

    function setEntry(entry: EventEntry): void {
      set({ entriesById: new Map(get().entriesById).set(entry.id, entry) });
    }

    function addOpenEvent(storedEvent: StoredEvent): HostEvent {
      const hostEvent = createHostEvent({ storedEvent, deviceId, getTimeMs });
      const { id } = storedEvent.config.event;
      hostEvent.store.subscribe((state, previousState) => {
        if (state.event === previousState.event && state.runners === previousState.runners) return;
        const entry = getEntry(id);
        if (entry?.hostEvent !== hostEvent || !entry.summary) return;
        const summary = createEventSummary(state);
        if (!areSummariesEqual(entry.summary, summary)) setEntry({ ...entry, summary });
      });
      setEntry({ ...createEntry(id, createEventSummary(storedEvent.config)), hostEvent });
      return hostEvent;
    }

    async function loadEvent(eventId: string): Promise<StoredEvent | null> {
      const storedEvent = await repository.loadEvent(eventId);
      const entry = getEntry(eventId);
      if (entry && !storedEvent && !entry.hostEvent) setEntry({ ...entry, isUnreadable: true });
      return storedEvent;
    }

    return {
      entriesById: new Map(
        Array.from(repository.summariesById, ([id, summary]) => [id, createEntry(id, summary)]),
      ),

      async openEvent(eventId) {
        const storedEvent = getEntry(eventId)?.hostEvent === null ? await loadEvent(eventId) : null;
        // Another call may have opened or deleted the event during the load.
        const entry = getEntry(eventId);
        if (!entry) return null;
        return entry.hostEvent ?? (storedEvent && addOpenEvent(storedEvent));
      },

      async readEvent(eventId) {
        const hostEvent = getEntry(eventId)?.hostEvent;
        if (!hostEvent) return loadEvent(eventId);
        const { event, runners, courses, recordsByRunId } = hostEvent.store.getState();
        return { config: { event, runners, courses }, records: [...recordsByRunId.values()] };
      },

      createEvent(data) {
        const { storedEvent, whenSaved } = repository.createEvent(createEventSnapshot(data));
        addOpenEvent(storedEvent);
        return whenSaved;
      },

      async duplicateEvent(eventId) {
        const source = await get().readEvent(eventId);
        if (!source) return null;
        const context = { now: getTimeMs(), today: getToday(), createId };
        const config = duplicateEventConfig(source.config, context);
        void get().createEvent({ ...config, runs: [] });
        return config.event.id;
      },

      async importEvent(snapshot) {
        const isImported = await repository.importEvent(snapshot);
        const summary = createEventSummary(snapshot.config);
        if (isImported) setEntry(createEntry(summary.id, summary));
        return isImported;
      },

      deleteEvent(eventId) {
        const entriesById = new Map(get().entriesById);
        entriesById.delete(eventId);
        set({ entriesById });
        return repository.deleteEvent(eventId);
      },

      readRawValues: repository.readRawValues,
    };
  });
}
