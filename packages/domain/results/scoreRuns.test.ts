import { buildEvent, buildEventData, buildRun } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { buildLesson, calculateFirstRunnerResult } from "./testing/lesson";

describe("a scored run", () => {
  it("scores 70 for 7:05 on a 100-point course with a 5:00 threshold and 10 points a minute", () => {
    const lesson = buildLesson(
      { A: { points: 100, thresholdSec: 300, penaltyMode: "perMinute", penaltyPerMin: 10 } },
      [{ runs: [["A", 0, 425_000]] }],
    );

    expect(calculateFirstRunnerResult(lesson).scoredRuns).toMatchObject([
      { outcome: "overThreshold", penalty: 30, points: 70 },
    ]);
  });

  it("has no points and no penalty when abandoned over the threshold", () => {
    const lesson = buildLesson({ A: { thresholdSec: 300 } }, [
      { runs: [["A", 0, 425_000, { status: "abandoned" }]] },
    ]);

    expect(calculateFirstRunnerResult(lesson).scoredRuns).toMatchObject([
      { outcome: "abandoned", penalty: 0, points: 0 },
    ]);
  });

  it("is late, with its points kept, when it ends after the session limit", () => {
    const data = buildEventData({
      event: buildEvent({ startedAt: 0, sessionLimitSec: 100 }),
      runs: [buildRun({ finishedAt: 101_000 })],
    });

    expect(calculateFirstRunnerResult(data).scoredRuns).toMatchObject([
      { isLate: true, points: 100 },
    ]);
  });

  it("lists the partners whose run in the same team counts", () => {
    const lesson = buildLesson({ A: {} }, [
      { displayName: "Ana", runs: [["A", 0, 1000, { teamId: "team" }]] },
      { displayName: "Leo", runs: [["A", 0, 1000, { teamId: "team" }]] },
      { displayName: "Mia", runs: [["A", 0, 1000, { teamId: "team", status: "void" }]] },
    ]);

    expect(calculateFirstRunnerResult(lesson).scoredRuns).toMatchObject([
      { partners: [{ displayName: "Leo" }] },
    ]);
  });
});

describe("decision time", () => {
  it("starts at the end of a void run that followed decisionStartAt", () => {
    const runs = [
      buildRun({ id: "void", status: "void", chosenAt: 5000, finishedAt: 200_000 }),
      buildRun({ id: "next", decisionStartAt: 0, chosenAt: 212_000, finishedAt: 400_000 }),
    ];

    expect(calculateFirstRunnerResult(buildEventData({ runs })).avgDecisionSec).toBe(12);
  });

  it("starts at decisionStartAt when that follows the previous run", () => {
    const runs = [
      buildRun({ id: "void", status: "void", chosenAt: 5000, finishedAt: 200_000 }),
      buildRun({ id: "next", decisionStartAt: 300_000, chosenAt: 304_000, finishedAt: 400_000 }),
    ];

    expect(calculateFirstRunnerResult(buildEventData({ runs })).avgDecisionSec).toBe(4);
  });

  it("is measured for a run of zero duration", () => {
    const runs = [buildRun({ decisionStartAt: 0, chosenAt: 9000, finishedAt: 9000 })];

    expect(calculateFirstRunnerResult(buildEventData({ runs })).avgDecisionSec).toBe(9);
  });

  it("leaves a run with no decisionStartAt out of the average", () => {
    const lesson = buildLesson({ A: {} }, [
      {
        runs: [
          ["A", 10_000, 1000],
          ["A", 90_000, 1000, { decisionStartAt: null }],
        ],
      },
    ]);

    expect(calculateFirstRunnerResult(lesson).avgDecisionSec).toBe(10);
  });
});

describe("unscoredRuns", () => {
  it("gives the reason why each run enters no figure", () => {
    const runs = [
      buildRun({ id: "counted", chosenAt: 0, finishedAt: 10_000 }),
      buildRun({ id: "overlap", chosenAt: 1000, finishedAt: 12_000 }),
      buildRun({ id: "void", chosenAt: 20_000, finishedAt: 25_000, status: "void" }),
      buildRun({ id: "afterCutoff", chosenAt: 30_000, finishedAt: 37_000, isAfterCutoff: true }),
      buildRun({ id: "active", chosenAt: 40_000 }),
    ];

    expect(calculateFirstRunnerResult(buildEventData({ runs })).unscoredRuns).toMatchObject([
      { reason: "overlap", runSec: 11 },
      { reason: "void", runSec: 5 },
      { reason: "afterCutoff", runSec: 7 },
      { reason: "active", runSec: null },
    ]);
  });

  it("omits an undone start", () => {
    const runs = [buildRun({ status: "void", finishedAt: null })];

    expect(calculateFirstRunnerResult(buildEventData({ runs })).unscoredRuns).toEqual([]);
  });
});
