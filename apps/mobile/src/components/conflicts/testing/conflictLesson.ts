import type { Run, RunConflict } from "@waypick/domain";
import {
  buildCourse,
  buildEvent,
  buildRun,
  buildRunner,
  createMemoryStorage,
  createTestId,
  type MemoryStorage,
  TEST_EVENT_ID,
} from "@waypick/fakes";
import {
  createDeviceRepository,
  createHostRunRecord,
  createWriteQueue,
  loadEventRepository,
} from "@waypick/storage";

const NAMES = [
  "Leo Martin",
  "Ana Silva",
  "Mia Keller",
  "Omar Haddad",
  "Marie-Charlotte Anastasia de La Rochefoucauld-Montmorency Jr",
  "Zoé Lambert",
  "Kenji Sato",
];
const COURSE_LABELS = ["B", "C", "Long loop by the dam"];

/** A device whose running event, Riverside Park, has one conflict for each of seven runners. */
export async function createConflictStorage(now: number): Promise<MemoryStorage> {
  const startedAt = now - 1_800_000;
  const getInstant = (elapsedSec: number) => startedAt + elapsedSec * 1000;
  let runCount = 0;

  function buildRecord(
    [runnerIndex, courseIndex, startSec, endSec]: [number, number, number, number?],
    fields: Partial<Run> = {},
    conflicts: RunConflict[] = [],
  ) {
    const run = buildRun({
      id: createTestId(10_000 + runCount++),
      runnerId: createTestId(100 + runnerIndex),
      courseId: createTestId(1000 + courseIndex),
      decisionStartAt: startedAt,
      chosenAt: getInstant(startSec),
      finishedAt: endSec === undefined ? null : getInstant(endSec),
      ...fields,
    });
    return { ...createHostRunRecord(run), conflicts };
  }

  const deviceId = "helper";
  const buildFinish = (endSec: number): RunConflict[] => [
    { kind: "supersededVersion", deviceId, status: "finished", finishedAt: getInstant(endSec) },
  ];
  const records = [
    buildRecord([0, 1, 0, 298], {}, buildFinish(261)),
    buildRecord([1, 0, 60, 255]),
    buildRecord([1, 1, 70, 380]),
    buildRecord([2, 0, 120, 500], { status: "void" }, buildFinish(352)),
    buildRecord([3, 1, 180, 540], {}, [
      {
        kind: "clockChange",
        deviceId,
        field: "finishedAt",
        timestamp: getInstant(540),
        shiftMs: -60_000,
      },
    ]),
    buildRecord([4, 2, 240, 900]),
    buildRecord([4, 2, 250]),
    buildRecord([5, 0, 300, 490], {}, [{ kind: "voidRunOverlap", deviceId }]),
    buildRecord([5, 0, 305, 400], { status: "void" }),
    buildRecord([6, 1, 1700], { isAfterCutoff: true }),
  ];
  const config = {
    event: buildEvent({ startedAt, sessionLimitSec: 1500 }),
    runners: NAMES.map((displayName, order) =>
      buildRunner({ id: createTestId(100 + order), displayName, order, readySince: startedAt }),
    ),
    courses: COURSE_LABELS.map((label, order) =>
      buildCourse({ id: createTestId(1000 + order), label, order }),
    ),
  };

  const context = { storage: createMemoryStorage(), writeQueue: createWriteQueue() };
  (await loadEventRepository(context)).createEvent({ config, records });
  await createDeviceRepository(context, TEST_EVENT_ID).save([
    { id: deviceId, name: "Blue tablet", sessionToken: "token", lastSeenAt: now, pendingCount: 0 },
  ]);
  return context.storage;
}
