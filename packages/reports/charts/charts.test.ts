import { calculateResults, type EventData } from "@waypick/domain";
import { buildCourse, buildEventData, buildRun, buildRunner } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { truncateText } from "./chartText";
import { buildChoiceDistributionChart } from "./choiceDistribution";
import { buildChoicePathChart } from "./choicePath";
import { buildPointsByRunnerChart } from "./pointsByRunner";

const SIZE = { width: 320, fontSize: 10 };

const LESSON = buildEventData({
  courses: [
    buildCourse({ id: "A", label: "A", points: 20, thresholdSec: 10, order: 0 }),
    buildCourse({ id: "B", label: "B", points: 60, thresholdSec: 10, order: 1 }),
  ],
  runners: [
    buildRunner({ id: "ana", displayName: "Ana", order: 0 }),
    buildRunner({ id: "leo", displayName: "Leo", order: 1 }),
    buildRunner({ id: "mia", displayName: "Mia", order: 2, attendance: "absent" }),
  ],
  runs: [
    buildRun({ id: "1", runnerId: "ana", courseId: "A", chosenAt: 0, finishedAt: 5000 }),
    buildRun({ id: "2", runnerId: "ana", courseId: "B", chosenAt: 5000, finishedAt: 9000 }),
    buildRun({ id: "3", runnerId: "leo", courseId: "A", chosenAt: 0, finishedAt: 5000 }),
    buildRun({ id: "4", runnerId: "leo", courseId: "A", chosenAt: 5000, finishedAt: 900_000 }),
  ],
});

describe("truncateText", () => {
  it("ends a text wider than maxWidth with an ellipsis", () => {
    expect(truncateText("Riverside", 30, 10)).toBe("Rive…");
  });

  it("keeps fewer capitals than lower-case letters", () => {
    expect(truncateText("RIVERSIDE", 30, 10)).toBe("RIV…");
  });

  it("does not split a surrogate pair", () => {
    expect(truncateText("🌲🌲🌲🌲", 30, 10)).toBe("🌲🌲…");
  });
});

describe("buildChoicePathChart", () => {
  const { runnerResults, courses } = calculateResults(LESSON);
  const chart = buildChoicePathChart(runnerResults[0].scoredRuns, courses, SIZE);

  it("puts the most valuable course at the top", () => {
    expect(chart.levels).toMatchObject([
      { courseId: "B", y: 12 },
      { courseId: "A", y: 36 },
    ]);
  });

  it("spaces the runs evenly, each at the level of its course", () => {
    expect(chart.markers).toMatchObject([
      { runId: "1", x: 102.5, y: 36 },
      { runId: "2", x: 247.5, y: 12 },
    ]);
  });
});

describe("buildChoiceDistributionChart", () => {
  const buildChart = (data: EventData) =>
    buildChoiceDistributionChart(calculateResults(data).courseResults, SIZE);

  it("stacks a course's outcomes from the base of its column", () => {
    const [successSegment, failureSegment] = buildChart(LESSON).bars[0].segments;

    expect(failureSegment.outcome).toBe("overThreshold");
    expect(failureSegment.y + failureSegment.height).toBeLessThan(successSegment.y);
  });

  it("scales segments to their attempt count", () => {
    const [barA, barB] = buildChart(LESSON).bars;

    expect(barA.segments[0].height).toBeCloseTo(2 * barB.segments[0].height);
  });

  it("switches to rows, with whole labels, when a label is wider than its column", () => {
    const courses = [0, 1, 2].map((order) =>
      buildCourse({ id: String(order), label: "Around the north lake", order }),
    );

    expect(buildChart(buildEventData({ courses })).bars[2]).toMatchObject({
      label: { text: "Around the north lake", x: 0 },
      labelBadge: null,
    });
  });

  it("draws no segment when there is no attempt", () => {
    expect(buildChart(buildEventData()).bars).toMatchObject([
      { segments: [], countLabel: { text: "0" } },
    ]);
  });
});

describe("buildPointsByRunnerChart", () => {
  const { rows } = buildPointsByRunnerChart(calculateResults(LESSON).runnerResults, SIZE);

  it("has a row for each ranked runner only", () => {
    expect(rows.map(({ runnerResult }) => runnerResult.runnerId)).toEqual(["ana", "leo"]);
  });

  it("scales bars to the runners' points", () => {
    expect(rows[1].bar.width / rows[0].bar.width).toBe(20 / 80);
  });

  it("has bars of zero width when nobody has scored", () => {
    const chart = buildPointsByRunnerChart(calculateResults(buildEventData()).runnerResults, SIZE);

    expect(chart.rows[0].bar.width).toBe(0);
  });
});
