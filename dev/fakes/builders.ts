import type { Course, Event, EventData, Run, Runner } from "@waypick/domain";

/** Returns a valid UUID that ends in `index`, for records that pass through a schema. */
export function createTestId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`;
}

export const TEST_EVENT_ID = createTestId(1);
export const TEST_RUNNER_ID = createTestId(100);
export const TEST_COURSE_ID = createTestId(1000);

export function buildEvent(overrides: Partial<Event> = {}): Event {
  return {
    id: TEST_EVENT_ID,
    name: "Riverside Park",
    date: "2027-01-12",
    activity: "orienteering",
    status: "running",
    sessionLimitSec: null,
    gradeMax: 20,
    createdAt: 0,
    updatedAt: 0,
    sourceEventId: null,
    startedAt: 0,
    closedAt: null,
    ...overrides,
  };
}

export function buildRunner(overrides: Partial<Runner> = {}): Runner {
  return {
    id: TEST_RUNNER_ID,
    eventId: TEST_EVENT_ID,
    displayName: "Ana",
    group: null,
    order: 0,
    readySince: 0,
    attendance: "present",
    deletedAt: null,
    ...overrides,
  };
}

export function buildCourse(overrides: Partial<Course> = {}): Course {
  return {
    id: TEST_COURSE_ID,
    eventId: TEST_EVENT_ID,
    label: "A",
    points: 100,
    thresholdSec: 300,
    penaltyMode: "perMinute",
    penaltyPerMin: 10,
    order: 0,
    deletedAt: null,
    ...overrides,
  };
}

/** Builds an active run, or a finished one when `overrides` has `finishedAt`. */
export function buildRun(overrides: Partial<Run> = {}): Run {
  return {
    id: createTestId(10_000),
    eventId: TEST_EVENT_ID,
    runnerId: TEST_RUNNER_ID,
    courseId: TEST_COURSE_ID,
    decisionStartAt: 0,
    chosenAt: 0,
    finishedAt: null,
    status: typeof overrides.finishedAt === "number" ? "finished" : "running",
    deviceId: "host",
    lamport: 1,
    updatedAt: 0,
    abandonReason: null,
    teamId: null,
    correctedAt: null,
    isAfterCutoff: false,
    ...overrides,
  };
}

export function buildEventData(overrides: Partial<EventData> = {}): EventData {
  return {
    event: buildEvent(),
    runners: [buildRunner()],
    courses: [buildCourse()],
    runs: [],
    ...overrides,
  };
}
