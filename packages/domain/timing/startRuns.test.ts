import {
  buildCourse,
  buildEvent,
  buildEventData,
  buildRun,
  buildRunner,
  TEST_COURSE_ID,
  TEST_RUNNER_ID,
} from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { startTeamRuns } from "./startRuns";
import { createContext, getValue } from "./testing/timingFixtures";

function startRun(overrides, now = 60_000, runnerIds = [TEST_RUNNER_ID]) {
  const request = { runnerIds, courseId: TEST_COURSE_ID };
  return startTeamRuns(buildEventData(overrides), request, createContext(now));
}

function getStartedRuns(result) {
  return getValue(result).map((change) => change.run);
}

describe("startTeamRuns", () => {
  it("measures the first decision from readySince", () => {
    const result = startRun({ runners: [buildRunner({ readySince: 48_000 })] });

    expect(getStartedRuns(result)).toMatchObject([
      { status: "running", decisionStartAt: 48_000, chosenAt: 60_000, lamport: 1, teamId: null },
    ]);
  });

  it("measures a later decision from the last finish", () => {
    const result = startRun({ runs: [buildRun({ finishedAt: 50_000 })] });

    expect(getStartedRuns(result)).toMatchObject([{ decisionStartAt: 50_000 }]);
  });

  it("measures the decision from readySince when it follows the last finish", () => {
    const result = startRun({
      runners: [buildRunner({ readySince: 55_000 })],
      runs: [buildRun({ finishedAt: 50_000 })],
    });

    expect(getStartedRuns(result)).toMatchObject([{ decisionStartAt: 55_000 }]);
  });

  it("does not start before a finish recorded by a device whose clock is ahead", () => {
    const result = startRun({ runs: [buildRun({ finishedAt: 60_200 })] });

    expect(getStartedRuns(result)).toMatchObject([{ chosenAt: 60_200 }]);
  });

  it("refuses a second start for a running runner", () => {
    expect(startRun({ runs: [buildRun()] })).toEqual({
      isOk: false,
      refusal: { reason: "alreadyRunning", runnerId: TEST_RUNNER_ID },
    });
  });

  it.each([
    ["sessionNotStarted", { event: buildEvent({ status: "ready", startedAt: null }) }],
    ["sessionClosed", { event: buildEvent({ status: "closed", closedAt: 1000 }) }],
    ["limitReached", { event: buildEvent({ sessionLimitSec: 60 }) }],
    ["unknownCourse", { courses: [buildCourse({ deletedAt: 1000 })] }],
    ["unknownRunner", { runners: [buildRunner({ deletedAt: 1000 })] }],
    ["runnerNotPresent", { runners: [buildRunner({ attendance: "excused" })] }],
  ])("refuses with %s", (reason, overrides) => {
    expect(startRun(overrides)).toMatchObject({ isOk: false, refusal: { reason } });
  });

  describe("with partners", () => {
    const runnerIds = ["ana", "leo", "mia", "noah", "omar"];
    const runners = runnerIds.map((id) => buildRunner({ id }));

    it("gives each runner a run with the same teamId", () => {
      const [first, second] = getStartedRuns(startRun({ runners }, 60_000, ["ana", "leo"]));

      expect(first).toMatchObject({ runnerId: "ana", teamId: expect.any(String) });
      expect(second).toMatchObject({ runnerId: "leo", teamId: first.teamId });
    });

    it("refuses the team when one partner is running", () => {
      const runs = [buildRun({ runnerId: "leo" })];

      expect(startRun({ runners, runs }, 60_000, ["ana", "leo"])).toMatchObject({
        refusal: { reason: "alreadyRunning", runnerId: "leo" },
      });
    });

    it("refuses a fourth partner", () => {
      expect(startRun({ runners }, 60_000, runnerIds)).toMatchObject({
        refusal: { reason: "invalidTeamSize" },
      });
    });
  });
});
