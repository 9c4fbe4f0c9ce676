import {
  correctRun,
  duplicateEventConfig,
  finishTeamRuns,
  type Result,
  startSession,
  startTeamRuns,
} from "@waypick/domain";
import {
  createFaultyStorage,
  createMemoryStorage,
  createSeededRandom,
  generateEventData,
  replayWrites,
} from "@waypick/fakes";
import {
  createBackupText,
  createEventSnapshot,
  createEventSummary,
  createWriteQueue,
  type EventSnapshot,
  loadEventRepository,
  planRestore,
  readBackup,
} from "@waypick/storage";
import { beforeAll, expect, it } from "vitest";

import { createHostEvent } from "./createHostEvent";

type EventsById = Record<string, EventSnapshot>;

/** The events in memory when an action was confirmed, and the writes made until then. */
type Checkpoint = { writeCount: number; eventsById: EventsById };

function getValue<TValue>(result: Result<TValue, unknown>): TValue {
  if (!result.isOk) throw new Error(`command was refused: ${JSON.stringify(result.refusal)}`);
  return result.value;
}

/** Creates, times, corrects, duplicates, restores and deletes. */
async function runLesson() {
  const storage = createFaultyStorage(createMemoryStorage());
  const writeQueue = createWriteQueue();
  const repository = await loadEventRepository({ storage, writeQueue });
  const createId = createSeededRandom(5).createUuid;
  const context = { now: 1_800_000_000_000, today: "2027-01-15", deviceId: "host", createId };
  const checkpoints: Checkpoint[] = [{ writeCount: 0, eventsById: {} }];

  async function confirmAction(whenSaved: Promise<unknown>, id: string, event?: EventSnapshot) {
    await whenSaved;
    const { [id]: _, ...eventsById } = checkpoints[checkpoints.length - 1].eventsById;
    if (event) eventsById[id] = event;
    checkpoints.push({ writeCount: storage.writes.length, eventsById });
  }

  const data = generateEventData({ seed: 1, now: context.now, status: "ready", runnerCount: 21 });
  const eventId = data.event.id;
  const { storedEvent, whenSaved } = repository.createEvent(createEventSnapshot(data));
  const hostEvent = createHostEvent({ storedEvent, deviceId: "host", getTimeMs: () => 0 });
  const { getState } = hostEvent.store;
  function getSnapshot(): EventSnapshot {
    const { event, runners, courses, recordsByRunId } = getState();
    return { config: { event, runners, courses }, records: [...recordsByRunId.values()] };
  }
  const confirmCommit = (commit: Promise<void>) => confirmAction(commit, eventId, getSnapshot());

  await confirmCommit(whenSaved);
  await confirmCommit(hostEvent.commitConfig(getValue(startSession(getState(), context.now))));
  for (let index = 0; index < 21; index += 3) {
    const runnerIds = data.runners.slice(index, index + 3).map((runner) => runner.id);
    const changes = startTeamRuns(getState(), { runnerIds, courseId: data.courses[0].id }, context);
    await confirmCommit(hostEvent.commitRunChanges(getValue(changes)));
  }
  const backupText = getValue(createBackupText([getSnapshot()], context.now));
  context.now += 200_000;
  for (let index = 0; index < 21; index += 3) {
    const changes = finishTeamRuns(getState(), getState().runs[index].id, context);
    await confirmCommit(hostEvent.commitRunChanges(getValue(changes)));
  }
  const runId = getState().runs[16].id;
  const request = { runId, correction: { runSec: 90 }, scope: "team" as const };
  await confirmCommit(
    hostEvent.commitRunChanges(getValue(correctRun(getState(), request, context))),
  );

  const copy = { config: duplicateEventConfig(getState(), context), records: [] };
  await confirmAction(repository.createEvent(copy).whenSaved, copy.config.event.id, copy);

  const file = { fileName: "backup.json", byteCount: 1, readText: async () => backupText };
  const { summariesById, loadEvent: readEvent } = repository;
  const backup = getValue(await readBackup(file));
  const [{ snapshot }] = await planRestore(backup, { summariesById, readEvent, createId });
  await confirmAction(repository.importEvent(snapshot), snapshot.config.event.id, snapshot);

  await confirmAction(repository.deleteEvent(eventId), eventId);
  await writeQueue.waitForWrites();
  return { writes: storage.writes, checkpoints };
}

async function restartApp(entries: Map<string, string>) {
  const storage = createMemoryStorage(entries);
  const writeQueue = createWriteQueue();
  const repository = await loadEventRepository({ storage, writeQueue });
  await writeQueue.waitForWrites();
  const eventsById: EventsById = {};
  for (const id of repository.summariesById.keys()) {
    const storedEvent = await repository.loadEvent(id);
    if (!storedEvent) throw new Error(`event ${id} is listed but unreadable`);
    eventsById[id] = { config: storedEvent.config, records: storedEvent.records };
  }
  return { eventsById, summariesById: repository.summariesById, keys: [...entries.keys()] };
}

let checkpoints: Checkpoint[];
/** The state after a restart, for each number of keys written before the app stopped. */
let restarts: Awaited<ReturnType<typeof restartApp>>[];

beforeAll(async () => {
  const lesson = await runLesson();
  checkpoints = lesson.checkpoints;
  restarts = await Promise.all(
    Array.from({ length: lesson.writes.length + 1 }, (_, writeCount) =>
      restartApp(replayWrites(lesson.writes.slice(0, writeCount))),
    ),
  );
});

it("holds every confirmed action, and the interrupted one either whole or not at all", () => {
  expect(restarts.length).toBeGreaterThan(45);
  restarts.forEach(({ eventsById }, writeCount) => {
    const confirmedCount = checkpoints.filter((item) => item.writeCount <= writeCount).length;
    const expectedStates = checkpoints.slice(confirmedCount - 1, confirmedCount + 1);

    expect(expectedStates.map((item) => item.eventsById)).toContainEqual(eventsById);
  });
});

it("lists each event as its config describes it", () => {
  for (const { eventsById, summariesById } of restarts) {
    const configs = Object.values(eventsById).map((event) => event.config);

    expect([...summariesById.values()]).toEqual(configs.map(createEventSummary));
  }
});

it("removes the keys that an interrupted create, restore or delete left", () => {
  for (const { eventsById, keys } of restarts) {
    const storedIds = keys
      .filter((key) => key.startsWith("event/"))
      .map((key) => key.split("/")[1]);

    expect(new Set(storedIds)).toEqual(new Set(Object.keys(eventsById)));
  }
});
