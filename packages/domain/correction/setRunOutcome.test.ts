import { buildEventData, buildRun } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { createContext, getValue } from "../timing/testing/timingFixtures";
import { setRunOutcome } from "./setRunOutcome";

function retireRun(run) {
  const request = { runId: run.id, outcome: "retired", scope: "runner" };
  return getValue(setRunOutcome(buildEventData({ runs: [run] }), request, createContext(90_000)));
}

describe("setRunOutcome", () => {
  it("ends an active run without marking it as corrected", () => {
    expect(retireRun(buildRun())).toMatchObject([
      { run: { status: "abandoned", finishedAt: 90_000, correctedAt: null } },
    ]);
  });

  it("corrects an ended run and keeps its finishedAt", () => {
    expect(retireRun(buildRun({ finishedAt: 5000 }))).toMatchObject([
      { run: { status: "abandoned", finishedAt: 5000, correctedAt: 90_000 } },
    ]);
  });
});
