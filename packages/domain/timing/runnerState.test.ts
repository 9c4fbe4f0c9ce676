import { buildEvent, buildRun } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { getRunnerState, selectLastPartnerIds } from "./runnerState";

describe("getRunnerState", () => {
  const input = {
    event: buildEvent({ sessionLimitSec: 60 }),
    activeRun: null,
    isDeciding: false,
    now: 1000,
  };

  it.each([
    ["ready", {}],
    ["deciding", { isDeciding: true }],
    ["running", { activeRun: buildRun(), now: 61_000 }],
    ["done", { now: 60_000 }],
    ["done", { event: buildEvent({ status: "closed", closedAt: 500 }) }],
  ])("derives %s", (expected, overrides) => {
    expect(getRunnerState({ ...input, ...overrides })).toBe(expected);
  });
});

describe("selectLastPartnerIds", () => {
  const teamRuns = [
    buildRun({ runnerId: "ana", teamId: "team", finishedAt: 5000 }),
    buildRun({ runnerId: "leo", teamId: "team", finishedAt: 5000 }),
  ];

  it("returns the partners of the latest run", () => {
    expect(selectLastPartnerIds(teamRuns, "ana")).toEqual(["leo"]);
  });

  it("returns none after a solo run", () => {
    const runs = [...teamRuns, buildRun({ runnerId: "ana", chosenAt: 6000, finishedAt: 9000 })];

    expect(selectLastPartnerIds(runs, "ana")).toEqual([]);
  });

  it("ignores an undone start", () => {
    const runs = [...teamRuns, buildRun({ runnerId: "ana", chosenAt: 6000, status: "void" })];

    expect(selectLastPartnerIds(runs, "ana")).toEqual(["leo"]);
  });
});
