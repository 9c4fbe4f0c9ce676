import { buildEventData, buildRun, TEST_COURSE_ID, TEST_RUNNER_ID } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { endRun } from "./endRuns";
import { startTeamRuns } from "./startRuns";
import { applyChanges, createContext, getValue } from "./testing/timingFixtures";
import { canUndoRunChanges, undoRunChanges } from "./undo";

const startRequest = { runnerIds: [TEST_RUNNER_ID], courseId: TEST_COURSE_ID };

function createEndedRun(ending) {
  const data = buildEventData({ runs: [buildRun({ id: "a" })] });
  const changes = getValue(endRun(data, { runId: "a", ending }, createContext(5000)));
  return { data: applyChanges(data, changes), changes };
}

describe("undoRunChanges", () => {
  it("voids an undone start and leaves finishedAt null", () => {
    const changes = getValue(startTeamRuns(buildEventData(), startRequest, createContext(5000)));
    const data = applyChanges(buildEventData(), changes);

    expect(getValue(undoRunChanges(data, changes, createContext(6000)))).toMatchObject([
      { kind: "undo", run: { status: "void", finishedAt: null, lamport: 2 } },
    ]);
  });

  it.each([
    ["finished", 3],
    ["retired", 1002],
    ["void", 1002],
  ])("resumes a run that ended as %s, with a higher lamport", (ending, lamport) => {
    const { data, changes } = createEndedRun(ending);

    expect(getValue(undoRunChanges(data, changes, createContext(6000)))).toMatchObject([
      { run: { status: "running", finishedAt: null, abandonReason: null, lamport } },
    ]);
  });

  it("refuses once another device has changed the run", () => {
    const { data, changes } = createEndedRun("finished");
    const runs = [{ ...data.runs[0], deviceId: "helper" }];

    expect(undoRunChanges({ ...data, runs }, changes, createContext(6000))).toEqual({
      isOk: false,
      refusal: { reason: "runChanged" },
    });
  });
});

describe("canUndoRunChanges", () => {
  it("is false once another device has started the runner again", () => {
    const { data, changes } = createEndedRun("finished");
    const runs = [...data.runs, buildRun({ id: "b", chosenAt: 7000, deviceId: "helper" })];

    expect(canUndoRunChanges(runs, changes)).toBe(false);
  });

  it("stays true when the host only adjusts the timestamps", () => {
    const { data, changes } = createEndedRun("finished");

    expect(canUndoRunChanges([{ ...data.runs[0], finishedAt: 5040 }], changes)).toBe(true);
  });
});
