import { calculateResults, type EventData } from "@waypick/domain";
import {
  buildEventData,
  buildRun,
  createReferenceLesson,
  createSeededRandom,
  createTestId,
  generateEventData,
} from "@waypick/fakes";
import fc from "fast-check";
import { expect, it } from "vitest";

import { createEventSnapshot, type EventRepository, type EventSnapshot } from "../events";
import { createPickedFile, startRepository, toEventData } from "../testing/repositories";
import { createBackupText, readBackup } from "./backupFile";
import { planRestore } from "./planRestore";

const random = createSeededRandom(99);
const lesson = createReferenceLesson();
const editedLesson = { ...lesson, event: { ...lesson.event, gradeMax: 100 } };

async function restoreSnapshots(repository: EventRepository, snapshots: EventSnapshot[]) {
  const text = createBackupText(snapshots, 0);
  const backup = await readBackup(createPickedFile(text.isOk ? text.value : ""));
  if (!backup.isOk) throw new Error(`backup was refused: ${backup.refusal}`);
  const items = await planRestore(backup.value, {
    summariesById: repository.summariesById,
    readEvent: repository.loadEvent,
    createId: random.createUuid,
  });
  for (const item of items) {
    if (item.action !== "skip") await repository.importEvent(item.snapshot);
  }
  return items;
}

function restoreEvents(repository: EventRepository, events: EventData[]) {
  return restoreSnapshots(repository, events.map(createEventSnapshot));
}

function getFigures(data: EventData) {
  return calculateResults(data).runnerResults.map((result) => [
    result.runner.displayName,
    result.rank,
    result.totalPoints,
    result.strategicIndex,
    result.grade,
  ]);
}

const eventsArbitrary = fc
  .uniqueArray(
    fc.record({
      seed: fc.nat(),
      status: fc.constantFrom("draft", "ready", "running", "closed"),
      runnerCount: fc.integer({ min: 2, max: 12 }),
      courseCount: fc.integer({ min: 1, max: 12 }),
      absentRunnerCount: fc.nat(1),
      eventOverrides: fc.record({
        name: fc.string({ unit: "binary", minLength: 1, maxLength: 30 }),
      }),
    }),
    { selector: (options) => options.seed, maxLength: 4 },
  )
  .map((list) => list.map((options) => generateEventData({ ...options, now: 1_800_000_000_000 })));

it("gives equal results after a backup and a restore on an empty device", async () => {
  await fc.assert(
    fc.asyncProperty(eventsArbitrary, async (events) => {
      const { repository, entries } = await startRepository();
      await restoreEvents(repository, events);

      const restarted = (await startRepository(entries)).repository;

      expect(restarted.summariesById.size).toBe(events.length);
      for (const data of events) {
        const restoredData = toEventData(await restarted.loadEvent(data.event.id));
        expect(calculateResults(restoredData)).toEqual(calculateResults(data));
      }
    }),
  );
});

it("adds nothing on a second restore, of added events or of copies", async () => {
  await fc.assert(
    fc.asyncProperty(eventsArbitrary, async (events) => {
      const { repository } = await startRepository();
      const edits = events.map((data) => ({ ...data, event: { ...data.event, gradeMax: 7 } }));
      await restoreEvents(repository, edits.slice(0, 2));
      await restoreEvents(repository, events);

      const items = await restoreEvents(repository, events);

      expect(items.map((item) => item.action)).toEqual(events.map(() => "skip"));
    }),
    { numRuns: 40 },
  );
});

it("keeps a corrected run's original values and its conflicts", async () => {
  const { repository } = await startRepository();
  const { config, records } = createEventSnapshot(buildEventData({ runs: [buildRun()] }));
  const conflict = { kind: "voidRunOverlap" as const, deviceId: "tablet" };
  const record = { ...records[0], originalRun: buildRun({ chosenAt: 5 }), conflicts: [conflict] };

  await restoreSnapshots(repository, [{ config, records: [record] }]);

  expect((await repository.loadEvent(config.event.id))?.records).toEqual([record]);
});

it("leaves a stored event unchanged when the backup's version differs", async () => {
  const { repository } = await startRepository();
  await restoreEvents(repository, [editedLesson]);

  const [item] = await restoreEvents(repository, [lesson]);

  expect(item.action).toBe("copy");
  expect((await repository.loadEvent(lesson.event.id))?.config.event.gradeMax).toBe(100);
});

it("gives a copy new ids throughout and the same figures", async () => {
  const { repository } = await startRepository();
  await restoreEvents(repository, [editedLesson]);

  const [{ snapshot }] = await restoreEvents(repository, [lesson]);

  const oldIds = JSON.stringify(lesson).match(/[0-9a-f-]{36}/g) ?? [];
  const copyText = JSON.stringify(snapshot);
  expect(oldIds.length).toBeGreaterThan(20);
  expect(oldIds.filter((id) => copyText.includes(id))).toEqual([]);
  expect(getFigures(toEventData(snapshot))).toEqual(getFigures(lesson));
});

it("counts the same run in a copy when overlapping runs tie on all but their id", async () => {
  const { repository } = await startRepository();
  const runs = [30, 10, 20, 40, 50].map((sec) =>
    buildRun({ id: createTestId(5000 + sec), chosenAt: sec * 1000, finishedAt: 200_000 }),
  );
  await restoreEvents(repository, [buildEventData()]);

  const [{ snapshot }] = await restoreEvents(repository, [buildEventData({ runs })]);

  expect(calculateResults(toEventData(snapshot)).runnerResults[0].totalRunSec).toBe(190);
});

it("restores a copy beside an unreadable event", async () => {
  const { repository, entries } = await startRepository();
  await restoreEvents(repository, [lesson]);
  entries.set(`event/${lesson.event.id}/runs/0`, "{bad");

  const [item] = await restoreEvents(repository, [lesson]);

  expect(item.action).toBe("copy");
  expect(entries.get(`event/${lesson.event.id}/runs/0`)).toBe("{bad");
});

it.each([
  ["Riverside Park", "Riverside Park (2)"],
  [`a${"🧭".repeat(29)}`, `a${"🧭".repeat(27)} (2)`],
])("names a copy of %s within the length limit", async (name, expectedName) => {
  const { repository } = await startRepository();
  await restoreEvents(repository, [editedLesson]);

  const [item] = await restoreEvents(repository, [{ ...lesson, event: { ...lesson.event, name } }]);

  expect(item.snapshot.config.event.name).toBe(expectedName);
});
