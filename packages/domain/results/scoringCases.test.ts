import { describe, expect, it } from "vitest";

import type { EventData } from "../event";
import { calculateResults } from "./calculateResults";
import { sortByListOrder } from "./ranking";
import { buildLesson } from "./testing/lesson";

/** One row per runner in list order: points, run seconds, decision seconds, index, rank, grade. */
function calculateRows(data: EventData) {
  return sortByListOrder(calculateResults(data).runnerResults).map((result) => [
    result.totalPoints,
    result.totalRunSec,
    result.avgDecisionSec,
    result.strategicIndex,
    result.rank,
    result.grade,
  ]);
}

describe("calculateResults on whole lessons", () => {
  it("truncates run times to whole seconds at the threshold boundaries", () => {
    const lesson = buildLesson(
      { A: { points: 100, thresholdSec: 300, penaltyMode: "perMinute", penaltyPerMin: 10 } },
      [
        { runs: [["A", 12_000, 300_999]] },
        { runs: [["A", 12_000, 301_000]] },
        { runs: [["A", 12_000, 360_999]] },
        { runs: [["A", 12_000, 361_000]] },
        { runs: [["A", 12_000, 425_000]] },
        { runs: [["A", 12_000, 1_200_000]] },
      ],
    );

    expect(calculateRows(lesson)).toEqual([
      [100, 300, 12, 20, 1, 20],
      [90, 301, 12, 0, 2, 18],
      [90, 360, 12, 0, 3, 18],
      [80, 361, 12, 0, 4, 16],
      [70, 425, 12, 0, 5, 14],
      [0, 1200, 12, 0, 6, 0],
    ]);
  });

  it("applies each course's penalty mode", () => {
    const lesson = buildLesson(
      {
        A: { points: 100, thresholdSec: 300, penaltyMode: "none", penaltyPerMin: 10 },
        B: { points: 100, thresholdSec: 300, penaltyMode: "zeroOver", penaltyPerMin: 10 },
      },
      [
        { runs: [["A", 5000, 425_000]] },
        { runs: [["B", 5000, 300_000]] },
        { runs: [["B", 5000, 301_000]] },
      ],
    );

    expect(calculateRows(lesson)).toEqual([
      [100, 425, 5, 0, 2, 20],
      [100, 300, 5, 20, 1, 20],
      [0, 301, 5, 0, 3, 0],
    ]);
  });

  it("rounds the index and the grade half up", () => {
    const lesson = buildLesson(
      {
        A: { points: 400, thresholdSec: 900, penaltyMode: "none" },
        B: { points: 47, thresholdSec: 900, penaltyMode: "none" },
        C: { points: 35, thresholdSec: 500, penaltyMode: "none" },
      },
      [
        { runs: [["A", 5000, 45_000]] },
        { runs: [["B", 5000, 600_000]] },
        {
          runs: [
            ["C", 5000, 500_000],
            ["C", 8000, 620_000],
          ],
        },
      ],
    );

    expect(calculateRows(lesson)).toEqual([
      [400, 45, 5, 400, 1, 20],
      [47, 600, 5, 4.7, 3, 2.4],
      [70, 1120, 6.5, 1.88, 2, 3.5],
    ]);
  });

  it("ranks on the rounded index, and shares a rank between runners equal on every key", () => {
    const lesson = buildLesson(
      {
        A: { points: 100, thresholdSec: 900, penaltyMode: "none" },
        B: { points: 50, thresholdSec: 200, penaltyMode: "none" },
      },
      [
        { runs: [["A", 5000, 807_000]] },
        {
          runs: [
            ["B", 5000, 200_000],
            ["B", 5000, 204_000],
          ],
        },
        { runs: [["A", 5000, 807_900]] },
        { runs: [["B", 5000, 100_000]] },
      ],
    );

    expect(calculateRows(lesson)).toEqual([
      [100, 807, 5, 7.43, 2, 20],
      [100, 404, 5, 7.43, 1, 20],
      [100, 807, 5, 7.43, 2, 20],
      [50, 100, 5, 30, 4, 10],
    ]);
  });

  it("accounts for abandoned, void and active runs, and for attendance", () => {
    const lesson = buildLesson(
      { A: { points: 60, thresholdSec: 300, penaltyMode: "perMinute", penaltyPerMin: 10 } },
      [
        {
          runs: [
            ["A", 10_000, 240_000],
            ["A", 20_000, 360_000, { status: "abandoned" }],
            ["A", 90_000, 50_000, { status: "void" }],
            ["A", 70_000, 0, { status: "running" }],
          ],
        },
        { runs: [["A", 4000, 100_000, { status: "abandoned" }]] },
        { attendance: "absent", runs: [] },
        {
          attendance: "excused",
          runs: [
            ["A", 5000, 200_000],
            ["A", 5000, 200_000],
          ],
        },
      ],
    );

    expect(calculateRows(lesson)).toEqual([
      [60, 600, 15, 6, 1, 20],
      [0, 100, 4, 0, 2, 0],
      [0, 0, null, 0, null, null],
      [120, 400, 5, 18, null, null],
    ]);
  });

  it("grades every runner 0 when nobody has scored", () => {
    const lesson = buildLesson({ A: { points: 60, thresholdSec: 300, penaltyMode: "zeroOver" } }, [
      { runs: [["A", 4000, 400_000]] },
      { runs: [] },
    ]);

    expect(calculateRows(lesson)).toEqual([
      [0, 400, 4, 0, 2, 0],
      [0, 0, null, 0, 1, 0],
    ]);
  });
});
