import { buildRun, createTestId } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { selectConflicts } from "./selectConflicts";
import {
  buildClockChange,
  buildConflictSource,
  buildSupersededFinish,
} from "./testing/conflictBuilders";

const OTHER_RUN_ID = createTestId(10_001);

describe("two finishes", () => {
  it.each([
    { finishedAt: 102_000, conflictCount: 0 },
    { finishedAt: 102_001, conflictCount: 1 },
    { finishedAt: 97_999, conflictCount: 1 },
  ])("at 100000 and $finishedAt give $conflictCount", ({ finishedAt, conflictCount }) => {
    const source = buildConflictSource(
      [buildRun({ finishedAt: 100_000 })],
      [buildSupersededFinish(finishedAt)],
    );

    expect(selectConflicts(source)).toHaveLength(conflictCount);
  });

  it("list the superseded one when the stored one is undone", () => {
    const source = buildConflictSource([buildRun()], [buildSupersededFinish(100_000)]);

    expect(selectConflicts(source)).toMatchObject([{ alternativeRun: { finishedAt: 100_000 } }]);
  });
});

describe("an overlap", () => {
  it("pairs the excluded run with the counted one", () => {
    const countedRun = buildRun({ finishedAt: 100_000 });
    const excludedRun = buildRun({ id: OTHER_RUN_ID, chosenAt: 99_999 });

    expect(selectConflicts(buildConflictSource([excludedRun, countedRun]))).toMatchObject([
      { kind: "overlap", run: countedRun, excludedRun },
    ]);
  });

  it("does not include a run that starts at the instant the other ends", () => {
    const runs = [
      buildRun({ finishedAt: 100_000 }),
      buildRun({ id: OTHER_RUN_ID, chosenAt: 100_000 }),
    ];

    expect(selectConflicts(buildConflictSource(runs))).toEqual([]);
  });

  it("with a void run lapses when the finish shows that the runs were apart", () => {
    const runs = [
      buildRun({ finishedAt: 50_000 }),
      buildRun({ id: OTHER_RUN_ID, status: "void", chosenAt: 60_000, finishedAt: 70_000 }),
    ];

    expect(
      selectConflicts(buildConflictSource(runs, [{ kind: "voidRunOverlap", deviceId: "a" }])),
    ).toEqual([]);
  });
});

describe("a clock change", () => {
  it("offers no alternative that ends before the start", () => {
    const source = buildConflictSource(
      [buildRun({ finishedAt: 100_000 })],
      [buildClockChange(100_000, -200_000)],
    );

    expect(selectConflicts(source)).toMatchObject([{ kind: "clockChange", alternativeRun: null }]);
  });

  it("lapses when the teacher corrects the doubtful time", () => {
    const source = buildConflictSource(
      [buildRun({ finishedAt: 80_000 })],
      [buildClockChange(100_000, -60_000)],
    );

    expect(selectConflicts(source)).toEqual([]);
  });
});
