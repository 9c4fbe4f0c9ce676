import { createMemoryStorage, generateEventData } from "@waypick/fakes";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { createHostRunRecord } from "../hostRunRecord";
import { startRepository, toEventData } from "../testing/repositories";
import { createEventSnapshot, writeEvents } from "./writeEvents";

const NOW = Date.UTC(2027, 0, 12, 10);
const lesson = generateEventData({ seed: 1, now: NOW, runCount: 60 });
const otherLesson = generateEventData({ seed: 2, now: NOW, runCount: 60 });
const lessonId = lesson.event.id;
const otherLessonId = otherLesson.event.id;
const renamedConfig = { ...lesson, event: { ...lesson.event, name: "Quarry loops" } };

async function createEntries(events = [lesson, otherLesson]) {
  const storage = createMemoryStorage();
  await writeEvents(storage, events);
  return storage.entries;
}

function findTextsWith(entries, eventId) {
  return [...entries].flat().filter((text) => text.includes(eventId));
}

describe("start-up", () => {
  it("lists every event after reading only the 16 index shards", async () => {
    const events = Array.from({ length: 300 }, (_, seed) =>
      generateEventData({ seed, now: NOW, runnerCount: 2, runCount: 2 }),
    );

    const { repository, storage } = await startRepository(await createEntries(events));

    expect(repository.summariesById.size).toBe(300);
    expect(storage.readKeys).toEqual([..."0123456789abcdef"].map((digit) => `eventIndex/${digit}`));
  });

  it("lists an event under the name that was last saved", async () => {
    const { repository, entries } = await startRepository(await createEntries());
    await (await repository.loadEvent(lessonId))?.saveConfig(renamedConfig);

    const { summariesById } = (await startRepository(entries)).repository;

    expect(summariesById.get(lessonId)).toMatchObject({ name: "Quarry loops", runnerCount: 30 });
  });
});

describe("writes", () => {
  it("loads an event as it was created", async () => {
    const { repository } = await startRepository(await createEntries());

    expect(toEventData(await repository.loadEvent(lessonId))).toEqual(
      toEventData(createEventSnapshot(lesson)),
    );
  });

  it("saves a config change that the list does not show in one write", async () => {
    const { repository, storage } = await startRepository(await createEntries());
    const storedEvent = await repository.loadEvent(lessonId);

    await storedEvent?.saveConfig({ ...lesson, event: { ...lesson.event, gradeMax: 100 } });

    expect(storage.writes.map((write) => write.key)).toEqual([`event/${lessonId}/config`]);
  });

  it("saves one run of 2,000 in one write of under 64 KB", async () => {
    const large = generateEventData({ seed: 3, now: NOW, runnerCount: 200, runCount: 2000 });
    const { repository, storage } = await startRepository(await createEntries([large]));
    const storedEvent = await repository.loadEvent(large.event.id);

    await storedEvent?.saveRunRecords([createHostRunRecord({ ...large.runs[900], lamport: 9 })]);

    expect(storage.writes).toHaveLength(1);
    expect(storage.writes[0].value?.length).toBeLessThan(64_000);
  });
});

describe("deletion", () => {
  it("leaves no trace when a write follows it", async () => {
    const { repository, entries, writeQueue } = await startRepository(await createEntries());
    const storedEvent = await repository.loadEvent(lessonId);

    await repository.deleteEvent(lessonId);
    await storedEvent?.saveConfig(renamedConfig);
    await writeQueue.waitForWrites();

    expect(findTextsWith(entries, lessonId)).toEqual([]);
  });

  it.each([
    ["running", [lesson, otherLesson]],
    ["queued", [otherLesson, lesson]],
  ])("leaves no trace when the event's creation is still %s", async (_, events) => {
    const { repository, entries, writeQueue } = await startRepository();
    for (const data of events) repository.createEvent(createEventSnapshot(data));

    void repository.deleteEvent(lessonId);
    await writeQueue.waitForWrites();

    expect(findTextsWith(entries, lessonId)).toEqual([]);
  });

  it("keeps an event that is restored under the same id before it completes", async () => {
    const { repository, entries } = await startRepository(await createEntries());

    void repository.deleteEvent(lessonId);
    await repository.importEvent(createEventSnapshot(lesson));

    const restarted = (await startRepository(entries)).repository;
    expect((await restarted.loadEvent(lessonId))?.records).toHaveLength(60);
  });
});

describe("a corrupted value", () => {
  it.each(["config", "runs/1"])("in %s affects only its event, and is kept", async (suffix) => {
    const key = `event/${lessonId}/${suffix}`;
    const { repository, entries } = await startRepository((await createEntries()).set(key, "{bad"));

    expect(await repository.loadEvent(lessonId)).toBeNull();
    expect((await repository.loadEvent(otherLessonId))?.records).toHaveLength(60);
    expect(entries.get(key)).toBe("{bad");
    expect((await repository.readRawValues(lessonId))[key]).toBe("{bad");
  });

  it("in the index is rebuilt from the configs", async () => {
    const entries = (await createEntries()).set(`eventIndex/${lessonId.at(-1)}`, "{bad");

    const { repository } = await startRepository(entries);

    expect(repository.summariesById.get(lessonId)?.name).toBe(lesson.event.name);
  });

  it("in both the index and the config still lists the event, with no summary", async () => {
    const entries = await createEntries();
    entries.set(`eventIndex/${lessonId.at(-1)}`, "{bad").set(`event/${lessonId}/config`, "{bad");
    await startRepository(entries);

    const { repository } = await startRepository(entries);

    expect(repository.summariesById.get(lessonId)).toBeNull();
    expect(entries.has(`event/${lessonId}/runs/0`)).toBe(true);
  });

  it("whose read is rejected makes its event unreadable", async () => {
    const { repository, storage } = await startRepository(await createEntries());
    vi.spyOn(storage, "multiGet").mockRejectedValue(new Error("Row too big"));

    expect(await repository.loadEvent(lessonId)).toBeNull();
  });
});

describe("a full disk", () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it("saves a new event once there is space again", async () => {
    const { repository, storage, entries } = await startRepository();
    storage.fillDiskAfter(2);
    repository.createEvent(createEventSnapshot(lesson));
    await vi.advanceTimersByTimeAsync(10_000);

    storage.freeDisk();
    await vi.advanceTimersByTimeAsync(2000);

    const restarted = (await startRepository(entries)).repository;
    expect((await restarted.loadEvent(lessonId))?.records).toHaveLength(60);
  });

  it("deletes an event while an earlier write is failing", async () => {
    const { repository, storage, entries } = await startRepository(await createEntries());
    storage.fillDiskAfter(0);
    void (await repository.loadEvent(lessonId))?.saveConfig(renamedConfig);
    await vi.advanceTimersByTimeAsync(0);

    await repository.deleteEvent(otherLessonId);

    expect([...entries.keys()].filter((key) => key.includes(otherLessonId))).toEqual([]);
  });

  it("rolls back an import without blocking later writes", async () => {
    const { repository, storage, entries, writeQueue } = await startRepository();
    storage.fillDiskAfter(2);

    expect(await repository.importEvent(createEventSnapshot(lesson))).toBe(false);

    expect([...entries.keys()].filter((key) => key.includes(lessonId))).toEqual([]);
    expect(writeQueue.store.getState().hasWriteError).toBe(false);
  });
});
