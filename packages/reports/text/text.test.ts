import { buildEventData } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import {
  createReportInput,
  createSingleRunInput,
  ENGLISH,
  FRENCH,
  findResult,
} from "../testing/reportFixtures";
import {
  buildGradeColumn,
  describeGradeFormula,
  describeLevel,
  describeSuggestion,
  explainGrade,
  explainIndex,
  explainRunPoints,
  formatDecisionTime,
  formatGrade,
  formatIndex,
  formatPercent,
} from ".";

const input = createReportInput();
const { results } = input;
const noah = findResult(input, "Noah Cohen");

describe("number text", () => {
  it("gives a grade one decimal and an index two, with the separator", () => {
    expect([formatGrade(20, "."), formatGrade(15.3, ","), formatIndex(17.5, ",")]).toEqual([
      "20.0",
      "15,3",
      "17,50",
    ]);
  });

  it("shows a dash for a null figure", () => {
    expect([formatGrade(null, "."), formatPercent(null, "."), formatDecisionTime(null)]).toEqual([
      "–",
      "–",
      "–",
    ]);
  });

  it("rounds a rate to a whole percent", () => {
    expect(formatPercent(2 / 3, ".")).toBe("67%");
  });

  it("rounds half a percent up", () => {
    expect(formatPercent(23 / 40, ".")).toBe("58%");
  });

  it.each([
    [6.5, "7\u00a0s"],
    [59.6, "1:00"],
    [65, "1:05"],
  ])("formats a decision of %d seconds as %s", (decisionSec, expected) => {
    expect(formatDecisionTime(decisionSec)).toBe(expected);
  });
});

describe("buildGradeColumn", () => {
  it("lists grades in list order, with an empty line for an absent or excused runner", () => {
    expect(buildGradeColumn(results.runnerResults, ",")).toBe("12,2\n\n8,7\n12,2\n3,5\n\n20,0\n");
  });

  it("keeps the empty line of a first and a last runner without a grade", () => {
    const rows = ["Hugo Lambert", "Mia Jensen", "Zoé Girard"].map((name) =>
      findResult(input, name),
    );

    expect(buildGradeColumn(rows, ".")).toBe("\n3.5\n\n");
  });
});

describe("grade explanations", () => {
  it("show the runner's own numbers", () => {
    const ana = findResult(input, "Ana Silva");

    expect(describeGradeFormula(ana, results, ENGLISH)).toBe("140 ÷ 230 (best) × 20");
    expect(explainGrade(ana, results, FRENCH).formula).toBe("140 ÷ 230 × 20 = 12,2");
  });

  it("have no formula for an excused runner", () => {
    expect(explainGrade(findResult(input, "Zoé Girard"), results, ENGLISH)).toEqual({
      formula: null,
      sentence: "An excused runner has no grade and no rank.",
    });
  });

  it("do not divide by a best total of 0", () => {
    const emptyResults = createReportInput(buildEventData()).results;

    expect(explainGrade(emptyResults.runnerResults[0], emptyResults, ENGLISH).formula).toBeNull();
  });
});

describe("explainIndex", () => {
  it("divides by the exact run time", () => {
    expect(explainIndex(noah, ENGLISH).formula).toBe("230 ÷ (1115\u00a0s ÷ 60) × 2/3 = 8.25");
  });

  it("divides by 1 for a run time under one minute", () => {
    const [result] = createSingleRunInput(45).results.runnerResults;

    expect(explainIndex(result, ENGLISH).formula).toBe("100 ÷ 1 × 1/1 = 100.00");
  });
});

describe("explainRunPoints", () => {
  const explainRun = (runSec, course) =>
    explainRunPoints(
      createSingleRunInput(runSec, course).results.runnerResults[0].scoredRuns[0],
      ENGLISH,
    );

  it("counts each started minute of a perMinute penalty", () => {
    expect(explainRun(425)).toEqual({
      formula: "100 − 3 × 10 = 70",
      sentence: "2:05 over 5:00 is 3 started minutes, at −10 each. A run never scores below 0.",
    });
  });

  it("states no false equality when the penalty exceeds the points", () => {
    expect(explainRun(1200).formula).toBe("100 − 15 × 10 → 0");
  });

  it.each([
    ["zeroOver", "0:01 over 5:00. On this course, a run over time scores 0."],
    ["none", "0:01 over 5:00. This course has no penalty, so the run earns its full points."],
  ])("states the rule of penaltyMode %s", (penaltyMode, sentence) => {
    expect(explainRun(301, { penaltyMode })).toEqual({ formula: null, sentence });
  });
});

describe("choice sentences", () => {
  const mia = findResult(input, "Mia Jensen");

  it("compare the level tried with the level achieved", () => {
    expect(describeLevel(mia, results.courses, ENGLISH)).toBe(
      "Tried up to C (150). In time up to A (40).",
    );
  });

  it("say so when no run was within its threshold", () => {
    const { runnerResults, courses } = createSingleRunInput(425).results;

    expect(describeLevel(runnerResults[0], courses, ENGLISH)).toBe(
      "Tried up to A (100). No run in time.",
    );
  });

  it("name both courses of an adjustment", () => {
    expect(describeSuggestion(mia.suggestion, ENGLISH)).toBe(
      "Adjusted well: after missing C, chose A and finished in time.",
    );
  });

  it.each(["{{successful}}", "$t(pdf.rank)"])("keep the course label %s as text", (label) => {
    const { runnerResults, courses } = createSingleRunInput(60, { label }).results;

    expect(describeLevel(runnerResults[0], courses, ENGLISH)).toBe(
      `Tried up to ${label} (100). In time up to ${label} (100).`,
    );
  });
});
