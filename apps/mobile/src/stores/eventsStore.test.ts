import { buildEventData, buildRun, createMemoryStorage, TEST_EVENT_ID } from "@waypick/fakes";
import { createWriteQueue, loadEventRepository, writeEvents } from "@waypick/storage";

import { createEventsStore } from "./eventsStore";

async function createStoreWithEvent() {
  const storage = createMemoryStorage();
  await writeEvents(storage, [buildEventData()]);
  return createEventsStore({
    repository: await loadEventRepository({ storage, writeQueue: createWriteQueue() }),
    deviceId: "host",
    createId: () => "unused",
    getTimeMs: () => 0,
    getToday: () => "2027-01-12",
  });
}

it("gives concurrent callers of openEvent the same instance", async () => {
  const { openEvent } = (await createStoreWithEvent()).getState();

  const [first, second] = await Promise.all([openEvent(TEST_EVENT_ID), openEvent(TEST_EVENT_ID)]);

  expect(first).not.toBeNull();
  expect(second).toBe(first);
});

it("does not list an event again when it is deleted while it opens", async () => {
  const store = await createStoreWithEvent();

  const whenOpened = store.getState().openEvent(TEST_EVENT_ID);
  await store.getState().deleteEvent(TEST_EVENT_ID);

  expect(await whenOpened).toBeNull();
  expect(store.getState().entriesById.size).toBe(0);
});

it("updates the summary when the config changes", async () => {
  const store = await createStoreWithEvent();
  const hostEvent = await store.getState().openEvent(TEST_EVENT_ID);

  await hostEvent.commitConfig(buildEventData({ runners: [] }));

  expect(store.getState().entriesById.get(TEST_EVENT_ID).summary.runnerCount).toBe(0);
});

it("does not notify the list when a run changes", async () => {
  const store = await createStoreWithEvent();
  const hostEvent = await store.getState().openEvent(TEST_EVENT_ID);
  const listener = jest.fn();
  store.subscribe(listener);

  await hostEvent.commitRunChanges([{ kind: "start", previousRun: null, run: buildRun() }]);

  expect(listener).not.toHaveBeenCalled();
});
