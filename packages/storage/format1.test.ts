import { calculateResults } from "@waypick/domain";
import { createMemoryStorage } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import {
  createClockCorrectionRepository,
  createDeviceIdRepository,
  createDeviceRepository,
  createHostingRepository,
  createHostPortRepository,
  createJoinedEventRepository,
  createSettingsRepository,
  createWriteQueue,
  type EventSnapshot,
  readBackup,
} from ".";
import backupJson from "./fixtures/format1/backup.json";
import storageDump from "./fixtures/format1/storage.json";
import { createPickedFile, startRepository, toEventData } from "./testing/repositories";

// The fixtures are what format 1 wrote. When a test here fails, add a migration: never edit them.

const CLOSED_EVENT_ID = "00000000-0000-4000-8000-000000000001";
const RUNNING_EVENT_ID = "f4963377-c9e7-489e-8aa8-7640f7c0b7a6";

const createEntries = () => new Map(Object.entries(storageDump));

function createContext() {
  return { storage: createMemoryStorage(createEntries()), writeQueue: createWriteQueue() };
}

async function loadFromDump(eventId: string) {
  return (await startRepository(createEntries())).repository.loadEvent(eventId);
}

async function loadFromBackup(eventId: string) {
  const backup = await readBackup(createPickedFile(JSON.stringify(backupJson)));
  if (!backup.isOk) throw new Error(`backup was refused: ${backup.refusal}`);
  return backup.value.events.find(({ config }) => config.event.id === eventId);
}

function getRanking(snapshot: EventSnapshot) {
  return calculateResults(toEventData(snapshot)).runnerResults.map((result) => [
    result.rank,
    result.runner.displayName,
    result.totalPoints,
    result.totalRunSec,
    result.strategicIndex,
    result.grade,
  ]);
}

describe.each([
  ["storage dump", loadFromDump],
  ["backup file", loadFromBackup],
])("the format 1 %s", (_, loadEvent) => {
  it("gives the closed event's results", async () => {
    expect(getRanking(await loadEvent(CLOSED_EVENT_ID))).toEqual([
      [1, "Noah Cohen", 230, 1115, 8.25, 20],
      [2, "Ana Silva", 140, 480, 17.5, 12.2],
      [2, "Leo Fischer", 140, 480, 17.5, 12.2],
      [4, "Inès Benali", 100, 700, 8.57, 8.7],
      [5, "Mia Jensen", 40, 850, 1.41, 3.5],
      [null, "Hugo Lambert", 0, 0, 0, null],
      [null, "Zoé Girard", 40, 200, 12, null],
    ]);
  });

  it("gives the running event's results", async () => {
    expect(getRanking(await loadEvent(RUNNING_EVENT_ID))).toEqual([
      [1, "Arthur Lefèvre", 180, 792, 13.64, 20],
      [2, "Adam Kowalski", 180, 815, 13.25, 20],
      [3, "Aïcha Diallo", 180, 1083, 7.48, 20],
      [4, "Ana Silva", 140, 738, 11.38, 15.6],
    ]);
  });

  it("keeps the original values of the corrected run", async () => {
    const { records } = await loadEvent(CLOSED_EVENT_ID);

    const { run, originalRun } = records.find((record) => record.originalRun !== null);

    expect(originalRun.finishedAt - run.finishedAt).toBe(60_000);
  });

  it("keeps every kind of conflict", async () => {
    const { records } = await loadEvent(RUNNING_EVENT_ID);

    const kinds = records.flatMap((record) => record.conflicts).map((conflict) => conflict.kind);

    expect(kinds).toEqual(["supersededVersion", "clockChange", "voidRunOverlap"]);
  });
});

describe("the format 1 storage dump", () => {
  it("lists both events", async () => {
    const { summariesById } = (await startRepository(createEntries())).repository;

    expect([...summariesById.values()]).toMatchObject([
      { name: "Riverside Park", status: "closed", runnerCount: 7 },
      { name: "Quarry loops", status: "running", runnerCount: 4 },
    ]);
  });

  it.each([
    [createSettingsRepository, { language: "fr", appearance: "dark", deviceName: "Finish table" }],
    [createDeviceIdRepository, "00000000-0000-4000-8000-000000000042"],
    [createClockCorrectionRepository, -60_000],
    [createHostPortRepository, 47_801],
    [
      createHostingRepository,
      { eventId: RUNNING_EVENT_ID, isHosting: true, joinCode: "4827", failedJoinCount: 1 },
    ],
  ])("loads the value of %o", async (createRepository, expectedValue) => {
    expect(await createRepository(createContext()).load()).toEqual(expectedValue);
  });

  it("keeps the host's token for its helper", async () => {
    const devices = await createDeviceRepository(createContext(), RUNNING_EVENT_ID).load();

    expect(devices).toMatchObject([{ name: "Tablet 2", sessionToken: "fixture-host-token" }]);
  });

  it("keeps a joined event with its queued finish", async () => {
    const { storedEvents } = await createJoinedEventRepository(createContext()).loadAll();

    const [{ joinedEvent, records }] = storedEvents;
    expect(joinedEvent.sessionToken).toBe("fixture-helper-token");
    expect(records.flatMap((record) => record.queuedUpserts)).toMatchObject([
      { sequence: 1, upsert: { run: { status: "finished" }, clockOffsetMs: 120 } },
    ]);
  });
});
