import { createRunChange, type Run } from "@waypick/domain";
import {
  buildEventData,
  buildRun,
  createFaultyStorage,
  createMemoryStorage,
  createTestId,
  TEST_EVENT_ID,
} from "@waypick/fakes";
import { createEventSnapshot, createWriteQueue, loadEventRepository } from "@waypick/storage";
import { expect, it, vi } from "vitest";

import { createHostEvent } from "./createHostEvent";

const finishedRun = buildRun({ finishedAt: 200_000 });
const start = { kind: "start" as const, previousRun: null, run: buildRun({ id: createTestId(9) }) };

async function openHostEvent(runs: Run[] = [finishedRun]) {
  const storage = createFaultyStorage(createMemoryStorage());
  const writeQueue = createWriteQueue();
  const repository = await loadEventRepository({ storage, writeQueue });
  const { storedEvent, whenSaved } = repository.createEvent(
    createEventSnapshot(buildEventData({ runs })),
  );
  await whenSaved;
  const hostEvent = createHostEvent({ storedEvent, deviceId: "host", getTimeMs: () => 0 });

  function changeRun(fields: Partial<Run>) {
    const [run] = hostEvent.store.getState().runs;
    const context = { now: 0, deviceId: "host" };
    return hostEvent.commitRunChanges([createRunChange("override", run, fields, context)]);
  }
  const getRecord = () => hostEvent.store.getState().recordsByRunId.get(finishedRun.id);
  return { hostEvent, storage, writeQueue, repository, changeRun, getRecord };
}

it("applies a change synchronously, and keeps the identity of the other records", async () => {
  const { hostEvent } = await openHostEvent();
  const previousState = hostEvent.store.getState();

  void hostEvent.commitRunChanges([start]);

  const state = hostEvent.store.getState();
  expect(state.runs).toEqual([finishedRun, start.run]);
  expect(state.runs[0]).toBe(previousState.runs[0]);
  expect(state.runners).toBe(previousState.runners);
});

it("keeps a change in memory on a full disk, and reports it only once it is stored", async () => {
  const { hostEvent, storage, writeQueue, repository } = await openHostEvent();
  const listener = vi.fn();
  hostEvent.subscribeToWrites(listener);
  storage.fillDiskAfter(0);

  void hostEvent.commitRunChanges([start]);
  await vi.waitUntil(() => writeQueue.store.getState().hasWriteError);
  expect(hostEvent.store.getState().runs).toHaveLength(2);
  expect(listener).not.toHaveBeenCalled();

  storage.freeDisk();
  writeQueue.retryNow();
  await hostEvent.waitForWrites();
  expect(listener).toHaveBeenCalledOnce();
  expect((await repository.loadEvent(TEST_EVENT_ID))?.records).toHaveLength(2);
});

it("reports writes in commit order", async () => {
  const { hostEvent } = await openHostEvent();
  const types: string[] = [];
  hostEvent.subscribeToWrites((write) => types.push(write.type));

  void hostEvent.commitConfig(hostEvent.store.getState());
  void hostEvent.commitRunChanges([start]);
  await hostEvent.waitForWrites();

  expect(types).toEqual(["config", "runs"]);
});

it("ignores the runs of an outdated state passed to commitConfig", async () => {
  const { hostEvent } = await openHostEvent();
  const outdatedState = hostEvent.store.getState();
  await hostEvent.commitRunChanges([start]);

  await hostEvent.commitConfig(outdatedState);

  expect(hostEvent.store.getState().runs).toHaveLength(2);
});

it("keeps the values from before the first correction as originalRun", async () => {
  const { changeRun, getRecord } = await openHostEvent();

  await changeRun({ finishedAt: 150_000, correctedAt: 300_000 });
  await changeRun({ finishedAt: 160_000, correctedAt: 310_000 });

  expect(getRecord()?.originalRun).toEqual(finishedRun);
});

it("records no originalRun for a change that is not a correction", async () => {
  const { changeRun, getRecord } = await openHostEvent();

  await changeRun({ status: "void" });

  expect(getRecord()?.originalRun).toBeNull();
});

it("records no originalRun for a run that the run editor added", async () => {
  const { changeRun, getRecord } = await openHostEvent([{ ...finishedRun, correctedAt: 1 }]);

  await changeRun({ finishedAt: 150_000, correctedAt: 2 });

  expect(getRecord()?.originalRun).toBeNull();
});

it("drops an equivalent superseded finish when the teacher corrects the run", async () => {
  const { hostEvent, changeRun, getRecord } = await openHostEvent();
  const conflicts = [200_500, 260_000].map((finishedAt) => ({
    kind: "supersededVersion",
    deviceId: "helper",
    status: "finished",
    finishedAt,
  }));
  await hostEvent.commitRunRecords([{ ...getRecord(), conflicts }]);

  await changeRun({ finishedAt: 150_000, correctedAt: 300_000 });

  expect(getRecord()?.conflicts).toEqual([conflicts[1]]);
});
