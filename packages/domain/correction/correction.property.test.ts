import {
  buildEvent,
  buildEventData,
  buildRunner,
  createTestId,
  TEST_COURSE_ID,
} from "@waypick/fakes";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { runSchema, selectCountedRuns } from "../run";
import { addMissedRun } from "./addMissedRun";
import { correctRun } from "./correctRun";
import { listMissedRunSlots } from "./missedRunSlots";

const STARTED_AT = 1_800_000_000_000;
const runners = [buildRunner({ id: createTestId(100) }), buildRunner({ id: createTestId(101) })];

const runnerIdArbitrary = fc.constantFrom(...runners.map((runner) => runner.id));
const runSecArbitrary = fc.integer({ min: 1, max: 900 });
const stepsArbitrary = fc.array(
  fc.record({
    elapsedMs: fc.nat(600_000),
    runIndex: fc.nat(),
    missedRun: fc.record({ runnerId: runnerIdArbitrary, runSec: runSecArbitrary }),
    correction: fc.record(
      {
        runnerId: runnerIdArbitrary,
        runSec: runSecArbitrary,
        outcome: fc.constantFrom("running", "finished", "mispunch", "retired", "void"),
        movedEndpoint: fc.constantFrom("start", "finish"),
      },
      { requiredKeys: [] },
    ),
  }),
  { minLength: 1, maxLength: 20, size: "max" },
);

/** Each step adds a run at one of its slots, then attempts one correction. */
function applySteps(steps) {
  const runsById = new Map();
  const addResults = [];
  let now = STARTED_AT;
  const event = buildEvent({ startedAt: STARTED_AT });
  const getData = () => buildEventData({ event, runners, runs: [...runsById.values()] });
  const commitResult = (result) => {
    for (const { run } of result.value ?? []) runsById.set(run.id, run);
  };

  for (const { elapsedMs, runIndex, missedRun, correction } of steps) {
    now += elapsedMs;
    const context = { now, deviceId: "host", createId: () => createTestId(runsById.size) };
    const slots = listMissedRunSlots(getData(), missedRun.runnerId, missedRun.runSec, now);
    const { chosenAt } = slots[runIndex % slots.length];
    const request = { ...missedRun, courseId: TEST_COURSE_ID, outcome: "finished", chosenAt };
    addResults.push(addMissedRun(getData(), request, context));
    commitResult(addResults.at(-1));
    const runId = createTestId(runIndex % runsById.size);
    commitResult(correctRun(getData(), { runId, correction, scope: "runner" }, context));
  }
  return { runs: getData().runs, addResults, now };
}

function assertForAnySteps(assertion) {
  fc.assert(fc.property(stepsArbitrary, (steps) => assertion(applySteps(steps))));
}

describe("any sequence of added runs and corrections", () => {
  it("accepts an added run at every listed slot", () => {
    assertForAnySteps(({ addResults }) => {
      expect(addResults.filter((result) => !result.isOk)).toEqual([]);
    });
  });

  it("leaves every run that is not void counted", () => {
    assertForAnySteps(({ runs }) => {
      const expectedCount = runs.filter((run) => run.status !== "void").length;
      expect(selectCountedRuns(runs)).toHaveLength(expectedCount);
    });
  });

  it("keeps chosenAt, finishedAt and now in order", () => {
    assertForAnySteps(({ runs, now }) => {
      for (const run of runs) {
        expect(run.chosenAt).toBeLessThanOrEqual(run.finishedAt ?? now);
        expect(run.finishedAt ?? now).toBeLessThanOrEqual(now);
      }
    });
  });

  it("writes schema-valid runs that lack finishedAt only while active", () => {
    assertForAnySteps(({ runs }) => {
      for (const run of runs) {
        expect(runSchema.parse(run).finishedAt === null).toBe(run.status === "running");
      }
    });
  });
});
