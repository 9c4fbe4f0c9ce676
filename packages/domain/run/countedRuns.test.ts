import { buildRun } from "@waypick/fakes";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { areRunsOverlapping, isUndoneStart, selectCountedRuns } from "./countedRuns";
import type { Run } from "./runSchema";

const selectCountedIds = (runs: Run[]) => selectCountedRuns(runs).map(({ id }) => id);

describe("isUndoneStart", () => {
  it("is true for a void run with no finishedAt", () => {
    expect(isUndoneStart(buildRun({ status: "void", finishedAt: null }))).toBe(true);
  });

  it("is false for a void run that has ended", () => {
    expect(isUndoneStart(buildRun({ status: "void", finishedAt: 10 }))).toBe(false);
  });
});

describe("areRunsOverlapping", () => {
  it("is false when one run starts at the instant the other ends", () => {
    const firstRun = buildRun({ chosenAt: 0, finishedAt: 10 });

    expect(areRunsOverlapping(firstRun, buildRun({ chosenAt: 10, finishedAt: 20 }))).toBe(false);
  });

  it("is true for an active run and any later run", () => {
    const activeRun = buildRun({ chosenAt: 0 });

    expect(areRunsOverlapping(activeRun, buildRun({ chosenAt: 900, finishedAt: 950 }))).toBe(true);
  });
});

describe("selectCountedRuns", () => {
  it("orders a runner's runs by chosenAt", () => {
    const runs = [
      buildRun({ id: "second", chosenAt: 10 }),
      buildRun({ id: "first", chosenAt: 0, finishedAt: 10 }),
    ];

    expect(selectCountedIds(runs)).toEqual(["first", "second"]);
  });

  it("drops a void run", () => {
    expect(selectCountedIds([buildRun({ status: "void", finishedAt: 10 })])).toEqual([]);
  });

  it("drops a run that started after the cutoff", () => {
    expect(selectCountedIds([buildRun({ isAfterCutoff: true })])).toEqual([]);
  });

  it("keeps simultaneous runs of different runners", () => {
    const runs = [buildRun({ id: "a", runnerId: "ana" }), buildRun({ id: "b", runnerId: "leo" })];

    expect(selectCountedIds(runs)).toEqual(["a", "b"]);
  });

  it.each([
    ["a corrected run", { finishedAt: 20 }, { finishedAt: 30, correctedAt: 40 }],
    ["the run that ended first", { finishedAt: 30 }, { chosenAt: 5, finishedAt: 20 }],
    ["an ended run over an active one", { chosenAt: 5 }, { finishedAt: 20 }],
    ["the later of two active runs", { chosenAt: 0 }, { chosenAt: 5 }],
  ])("keeps %s when two overlap", (_name, droppedFields, keptFields) => {
    const runs = [buildRun({ id: "a", ...droppedFields }), buildRun({ id: "b", ...keptFields })];

    expect(selectCountedIds(runs)).toEqual(["b"]);
  });

  it("keeps the lower id of two identical runs", () => {
    const runs = [buildRun({ id: "b", finishedAt: 20 }), buildRun({ id: "a", finishedAt: 20 })];

    expect(selectCountedIds(runs)).toEqual(["a"]);
  });

  it("keeps a run that overlaps only a dropped run", () => {
    const runs = [
      buildRun({ id: "a", chosenAt: 0, finishedAt: 10 }),
      buildRun({ id: "b", chosenAt: 5, finishedAt: 20 }),
      buildRun({ id: "c", chosenAt: 15, finishedAt: 30 }),
    ];

    expect(selectCountedIds(runs)).toEqual(["a", "c"]);
  });
});

describe("selectCountedRuns on any runs of one runner", () => {
  const runsArbitrary = fc
    .array(
      fc.record({
        chosenAt: fc.nat(60),
        durationMs: fc.option(fc.nat(15)),
        correctedAt: fc.constantFrom(null, null, 1),
      }),
      { maxLength: 8 },
    )
    .map((specs) =>
      specs.map(({ durationMs, ...fields }, index) => {
        const finishedAt = durationMs === null ? null : fields.chosenAt + durationMs;
        return buildRun({ id: String(index), finishedAt, ...fields });
      }),
    );

  it("counts a run exactly when it overlaps no other counted run", () => {
    fc.assert(
      fc.property(runsArbitrary, (runs) => {
        const countedRuns = selectCountedRuns(runs);

        for (const run of runs) {
          const hasOverlap = countedRuns.some((r) => r !== run && areRunsOverlapping(r, run));
          expect(countedRuns.includes(run)).toBe(!hasOverlap);
        }
      }),
    );
  });

  it("does not depend on the input order", () => {
    fc.assert(
      fc.property(runsArbitrary, (runs) => {
        expect(selectCountedIds(runs.toReversed())).toEqual(selectCountedIds(runs));
      }),
    );
  });

  it("is idempotent", () => {
    fc.assert(
      fc.property(runsArbitrary, (runs) => {
        expect(selectCountedIds(selectCountedRuns(runs))).toEqual(selectCountedIds(runs));
      }),
    );
  });
});
