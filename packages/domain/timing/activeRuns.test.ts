import { buildCourse, buildRun } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { isOverThreshold, selectActiveRuns } from "./activeRuns";

function getActiveRunIds(runs) {
  return selectActiveRuns(runs).map((run) => run.id);
}

describe("selectActiveRuns", () => {
  it("includes a start after the cutoff", () => {
    expect(getActiveRunIds([buildRun({ id: "a", isAfterCutoff: true })])).toEqual(["a"]);
  });

  it("keeps the later of two starts for one runner", () => {
    const runs = [buildRun({ id: "a" }), buildRun({ id: "b", chosenAt: 2000 })];

    expect(getActiveRunIds(runs)).toEqual(["b"]);
  });

  it.each([false, true])(
    "omits a duplicate start of a finished runner when isAfterCutoff is %s",
    (isAfterCutoff) => {
      const runs = [
        buildRun({ id: "a", isAfterCutoff }),
        buildRun({ id: "b", chosenAt: 2000, finishedAt: 9000, isAfterCutoff }),
      ];

      expect(getActiveRunIds(runs)).toEqual([]);
    },
  );

  it("omits an undone start", () => {
    expect(getActiveRunIds([buildRun({ status: "void" })])).toEqual([]);
  });
});

describe("isOverThreshold", () => {
  it.each([
    [300_900, false],
    [301_000, true],
  ])("at %d ms against a 300 s threshold is %s", (now, expected) => {
    expect(isOverThreshold(buildRun(), buildCourse({ thresholdSec: 300 }), now)).toBe(expected);
  });
});
