import { buildCourse, buildEvent, buildEventData, buildRun, buildRunner } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { correctRun } from "./correctRun";
import { getRestoredOutcome } from "./runStatusFields";

const context = { now: 600_000, deviceId: "teacher" };
const runners = [buildRunner({ id: "ana" }), buildRunner({ id: "leo" })];
const courses = [buildCourse({ id: "A" }), buildCourse({ id: "B" })];
const run = buildRun({
  id: "edited",
  runnerId: "ana",
  courseId: "A",
  decisionStartAt: 90_000,
  chosenAt: 100_000,
  finishedAt: 300_500,
});

function applyCorrection(correction, dataOverrides = {}, scope = "runner") {
  const data = buildEventData({ runners, courses, runs: [run], ...dataOverrides });
  return correctRun(data, { runId: "edited", correction, scope }, context);
}

function getCorrectedRuns(...args) {
  return applyCorrection(...args).value.map((change) => change.run);
}

describe("correctRun", () => {
  it("returns an override that outranks a stale helper", () => {
    expect(applyCorrection({ courseId: "B" }).value).toEqual([
      {
        kind: "override",
        previousRun: run,
        run: {
          ...run,
          courseId: "B",
          lamport: 1001,
          deviceId: "teacher",
          updatedAt: 600_000,
          correctedAt: 600_000,
        },
      },
    ]);
  });

  it("returns no change when every value equals the displayed one", () => {
    expect(applyCorrection({ courseId: "A", outcome: "finished", runSec: 200 }).value).toEqual([]);
  });

  it("keeps the time of a run marked as a mispunch", () => {
    expect(getCorrectedRuns({ outcome: "mispunch" })).toMatchObject([
      { status: "abandoned", abandonReason: "mispunch", chosenAt: 100_000, finishedAt: 300_500 },
    ]);
  });

  it("resumes a stopped run from its original start", () => {
    expect(getCorrectedRuns({ outcome: "running" })).toMatchObject([
      { status: "running", chosenAt: 100_000, finishedAt: null },
    ]);
  });

  it("ends an active run at now when no runSec is given", () => {
    const runs = [{ ...run, status: "running", finishedAt: null }];

    expect(getCorrectedRuns({ outcome: "finished" }, { runs })).toMatchObject([
      { status: "finished", finishedAt: 600_000 },
    ]);
  });

  it("restores a voided mispunch as a mispunch", () => {
    const runs = [{ ...run, status: "abandoned", abandonReason: "mispunch" }];

    const [voidRun] = getCorrectedRuns({ outcome: "void" }, { runs });

    expect(getRestoredOutcome(voidRun)).toBe("mispunch");
  });

  it("clears decisionStartAt when the runner changes", () => {
    expect(getCorrectedRuns({ runnerId: "leo" })).toMatchObject([
      { runnerId: "leo", decisionStartAt: null },
    ]);
  });
});

describe("correctRun with runSec", () => {
  it("moves the finish by default", () => {
    expect(getCorrectedRuns({ runSec: 150 })).toMatchObject([
      { chosenAt: 100_000, finishedAt: 250_000 },
    ]);
  });

  it("moves the start when movedEndpoint is start", () => {
    expect(getCorrectedRuns({ runSec: 205, movedEndpoint: "start" })).toMatchObject([
      { decisionStartAt: 90_000, chosenAt: 95_500, finishedAt: 300_500 },
    ]);
  });

  it("clears decisionStartAt when the start moves before it", () => {
    expect(getCorrectedRuns({ runSec: 250, movedEndpoint: "start" })).toMatchObject([
      { decisionStartAt: null },
    ]);
  });

  it("moves the start of a run that stays active", () => {
    const runs = [{ ...run, status: "running", finishedAt: null }];

    expect(getCorrectedRuns({ runSec: 60 }, { runs })).toMatchObject([
      { chosenAt: 540_000, finishedAt: null },
    ]);
  });

  it("refuses a finish after now", () => {
    expect(applyCorrection({ runSec: 501 }).refusal).toEqual({ reason: "futureTime" });
  });

  it.each([0, -5, 1.5, 86_401, Number.NaN])("refuses runSec %d", (runSec) => {
    expect(applyCorrection({ runSec }).refusal).toEqual({ reason: "invalidRunSec" });
  });
});

describe("correctRun refusals", () => {
  const nextRun = buildRun({ id: "next", runnerId: "ana", chosenAt: 320_000, finishedAt: 400_000 });

  it("names the counted run that the correction would overlap", () => {
    expect(applyCorrection({ outcome: "running" }, { runs: [run, nextRun] }).refusal).toEqual({
      reason: "overlap",
      overlappingRun: nextRun,
    });
  });

  it("accepts a finish equal to the next start", () => {
    expect(applyCorrection({ runSec: 220 }, { runs: [run, nextRun] }).isOk).toBe(true);
  });

  it("ignores an overlap with a void run", () => {
    const runs = [run, { ...nextRun, status: "void" }];

    expect(applyCorrection({ outcome: "running" }, { runs }).isOk).toBe(true);
  });

  it("checks overlaps against the new runner's runs", () => {
    const leoRun = { ...run, id: "other", runnerId: "leo" };

    expect(applyCorrection({ runnerId: "leo" }, { runs: [run, leoRun] }).refusal).toEqual({
      reason: "overlap",
      overlappingRun: leoRun,
    });
  });

  it("refuses to resume in a closed session", () => {
    const event = buildEvent({ status: "closed", closedAt: 500_000 });

    expect(applyCorrection({ outcome: "running" }, { event }).refusal).toEqual({
      reason: "sessionNotRunning",
    });
  });

  it("refuses to reassign to an absent runner", () => {
    const overrides = { runners: [runners[0], buildRunner({ id: "leo", attendance: "absent" })] };

    expect(applyCorrection({ runnerId: "leo" }, overrides).refusal).toEqual({
      reason: "runnerAbsent",
      runnerId: "leo",
    });
  });

  it("refuses to resume an excused runner", () => {
    const overrides = { runners: [buildRunner({ id: "ana", attendance: "excused" })] };

    expect(applyCorrection({ outcome: "running" }, overrides).refusal).toEqual({
      reason: "runnerExcused",
      runnerId: "ana",
    });
  });

  it("refuses an undone start", () => {
    const runs = [{ ...run, status: "void", finishedAt: null }];

    expect(applyCorrection({ courseId: "B" }, { runs }).refusal).toEqual({ reason: "notFound" });
  });
});

describe("correctRun for a team", () => {
  const teamRun = { ...run, teamId: "team" };
  const partnerRun = { ...teamRun, id: "partner", runnerId: "leo" };

  it("changes every member with the team scope", () => {
    const runs = [teamRun, partnerRun];

    expect(getCorrectedRuns({ outcome: "mispunch" }, { runs }, "team")).toMatchObject([
      { runnerId: "ana", abandonReason: "mispunch" },
      { runnerId: "leo", abandonReason: "mispunch" },
    ]);
  });

  it("changes one member with the runner scope", () => {
    const runs = [teamRun, partnerRun];

    expect(getCorrectedRuns({ outcome: "mispunch" }, { runs })).toMatchObject([{ id: "edited" }]);
  });

  it("changes only the course of a partner who retired alone", () => {
    const runs = [teamRun, { ...partnerRun, status: "abandoned", abandonReason: "retired" }];

    expect(getCorrectedRuns({ courseId: "B", outcome: "running" }, { runs }, "team")).toMatchObject(
      [
        { courseId: "B", status: "running" },
        { courseId: "B", status: "abandoned" },
      ],
    );
  });

  it("refuses the whole team when one partner would overlap", () => {
    const runs = [teamRun, partnerRun, buildRun({ runnerId: "leo", chosenAt: 400_000 })];

    expect(applyCorrection({ outcome: "running" }, { runs }, "team").refusal.reason).toBe(
      "overlap",
    );
  });
});
