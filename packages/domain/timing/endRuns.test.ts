import { buildEventData, buildRun } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { endRun, finishTeamRuns } from "./endRuns";
import { createContext, getValue } from "./testing/timingFixtures";

const context = createContext(90_000);

describe("finishTeamRuns", () => {
  it("finishes only the tapped run when it has no team", () => {
    const runs = [buildRun({ id: "a" }), buildRun({ id: "b", runnerId: "leo" })];

    expect(getValue(finishTeamRuns(buildEventData({ runs }), "a", context))).toMatchObject([
      { kind: "finish", run: { id: "a", status: "finished", finishedAt: 90_000, lamport: 2 } },
    ]);
  });

  it("finishes every partner who is still running", () => {
    const runs = [
      buildRun({ id: "a", runnerId: "ana", teamId: "team" }),
      buildRun({ id: "b", runnerId: "leo", teamId: "team" }),
      buildRun({ id: "c", runnerId: "mia", teamId: "team", finishedAt: 5000 }),
    ];

    const changes = getValue(finishTeamRuns(buildEventData({ runs }), "b", context));

    expect(changes.map((change) => change.run.id)).toEqual(["b", "a"]);
  });

  it("refuses a run that has ended", () => {
    const runs = [buildRun({ id: "a", finishedAt: 5000 })];

    expect(finishTeamRuns(buildEventData({ runs }), "a", context)).toEqual({
      isOk: false,
      refusal: { reason: "runNotActive" },
    });
  });

  it("does not finish before a start recorded by a device whose clock is ahead", () => {
    const runs = [buildRun({ id: "a", chosenAt: 90_300 })];

    expect(getValue(finishTeamRuns(buildEventData({ runs }), "a", context))).toMatchObject([
      { run: { finishedAt: 90_300 } },
    ]);
  });
});

describe("endRun", () => {
  it.each([
    ["retired", { status: "abandoned", abandonReason: "retired" }],
    ["mispunch", { status: "abandoned", abandonReason: "mispunch" }],
    ["void", { status: "void", abandonReason: null }],
  ])("records %s as an override of that run alone", (ending, expected) => {
    const runs = [
      buildRun({ id: "a", runnerId: "ana", teamId: "team" }),
      buildRun({ id: "b", runnerId: "leo", teamId: "team" }),
    ];

    const result = endRun(buildEventData({ runs }), { runId: "a", ending }, context);

    expect(getValue(result)).toMatchObject([
      { kind: "override", run: { ...expected, finishedAt: 90_000, lamport: 1001 } },
    ]);
  });
});
