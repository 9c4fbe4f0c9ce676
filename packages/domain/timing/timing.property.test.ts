import { buildEventData, buildRunner, createTestId, TEST_COURSE_ID } from "@waypick/fakes";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { runSchema, selectCountedRuns } from "../run";
import { summarizeBoard } from "./boardSummary";
import { endRun, finishTeamRuns } from "./endRuns";
import { startTeamRuns } from "./startRuns";
import { applyChanges, createContext, getValue } from "./testing/timingFixtures";
import { undoRunChanges } from "./undo";

const runners = [0, 1, 2, 3].map((order) => buildRunner({ id: createTestId(100 + order), order }));
const runnerIds = runners.map((runner) => runner.id);

const actionsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom("start", "start", "finish", "retired", "void", "undo"),
    runnerIds: fc.shuffledSubarray(runnerIds, { minLength: 1, maxLength: 2 }),
    delayMs: fc.integer({ min: 1000, max: 400_000 }),
  }),
  { maxLength: 40, size: "max" },
);

function executeAction(data, action, lastChanges, context) {
  const runId = data.runs.find(
    (run) => run.runnerId === action.runnerIds[0] && run.status === "running",
  )?.id;
  switch (action.type) {
    case "start":
      return startTeamRuns(data, { ...action, courseId: TEST_COURSE_ID }, context);
    case "finish":
      return finishTeamRuns(data, runId, context);
    case "undo":
      return undoRunChanges(data, lastChanges, context);
    default:
      return endRun(data, { runId, ending: action.type }, context);
  }
}

/** Returns one step per accepted action. */
function simulateLesson(actions) {
  const steps = [];
  let data = buildEventData({ runners });
  let undoableChanges = [];
  let now = 0;
  for (const action of actions) {
    now += action.delayMs;
    const result = executeAction(data, action, undoableChanges, createContext(now));
    if (!result.isOk) continue;
    const nextData = applyChanges(data, result.value);
    steps.push({ type: action.type, before: data, after: nextData, changes: result.value, now });
    undoableChanges = action.type === "undo" ? [] : result.value;
    data = nextData;
  }
  return steps;
}

function assertForEachStep(assertStep) {
  fc.assert(
    fc.property(actionsArbitrary, (actions) => {
      for (const step of simulateLesson(actions)) assertStep(step);
    }),
  );
}

function getClocks(data) {
  return summarizeBoard(data).runners.map(({ activeRun, decisionStartAt }) => ({
    chosenAt: activeRun?.run.chosenAt,
    decisionStartAt,
  }));
}

describe("any sequence of timing commands on one device", () => {
  it("never gives a runner overlapping runs", () => {
    assertForEachStep(({ after }) => {
      const nonVoidRuns = after.runs.filter((run) => run.status !== "void");
      expect(selectCountedRuns(after.runs)).toHaveLength(nonVoidRuns.length);
    });
  });

  it("writes valid runs with an increasing lamport", () => {
    assertForEachStep(({ changes }) => {
      for (const { run, previousRun } of changes) {
        expect(runSchema.safeParse(run).success).toBe(true);
        expect(run.lamport).toBeGreaterThan(previousRun?.lamport ?? 0);
      }
    });
  });

  it("counts every runner as either out or ready", () => {
    assertForEachStep(({ after }) => {
      const { activeRuns, readyRunnerCount } = summarizeBoard(after);
      expect(activeRuns.length + readyRunnerCount).toBe(4);
    });
  });

  it("restores every clock when the action is undone", () => {
    assertForEachStep(({ type, before, after, changes, now }) => {
      if (type === "undo") return;
      const undoChanges = getValue(undoRunChanges(after, changes, createContext(now + 500)));
      expect(getClocks(applyChanges(after, undoChanges))).toEqual(getClocks(before));
    });
  });
});
