import { buildCourse, buildEventData, buildRun, buildRunner } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { selectRecentFinishes, summarizeBoard } from "./boardSummary";

const runners = ["ana", "leo", "mia"].map((id, order) => buildRunner({ id, order }));

function getRunnerIds(entries) {
  return entries.map((entry) => entry.runner.id);
}

describe("summarizeBoard", () => {
  it("orders active runs by the instant that they are due", () => {
    const courses = [
      buildCourse({ id: "long", thresholdSec: 600 }),
      buildCourse({ id: "short", thresholdSec: 60 }),
    ];
    const runs = [
      buildRun({ id: "a", runnerId: "ana", courseId: "long", chosenAt: 0 }),
      buildRun({ id: "b", runnerId: "leo", courseId: "short", chosenAt: 30_000 }),
    ];

    const summary = summarizeBoard(buildEventData({ runners, courses, runs }));

    expect(getRunnerIds(summary.activeRuns)).toEqual(["leo", "ana"]);
  });

  it("counts only present runners who are not out as ready", () => {
    const data = buildEventData({
      runners: [...runners, buildRunner({ id: "noah", attendance: "absent" })],
      runs: [buildRun({ runnerId: "ana" })],
    });

    expect(summarizeBoard(data).readyRunnerCount).toBe(2);
  });

  it("omits runners outside visibleRunnerIds, and their runs", () => {
    const data = buildEventData({ runners, runs: [buildRun({ runnerId: "ana" })] });

    expect(summarizeBoard(data, new Set(["leo"]))).toMatchObject({
      runners: [{ runner: { id: "leo" } }],
      activeRuns: [],
    });
  });
});

describe("selectRecentFinishes", () => {
  it("lists the latest finish first and omits undone starts", () => {
    const runs = [
      buildRun({ id: "a", runnerId: "ana", finishedAt: 5000 }),
      buildRun({ id: "b", runnerId: "leo", finishedAt: 9000 }),
      buildRun({ id: "c", runnerId: "mia", status: "void" }),
    ];

    const recentFinishes = selectRecentFinishes(buildEventData({ runners, runs }));

    expect(getRunnerIds(recentFinishes)).toEqual(["leo", "ana"]);
  });
});
