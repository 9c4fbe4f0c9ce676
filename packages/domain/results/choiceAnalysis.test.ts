import { describe, expect, it } from "vitest";

import { calculateResults } from "./calculateResults";
import { buildLesson, calculateFirstRunnerResult, type RunSpec } from "./testing/lesson";

const COURSES = {
  A: { points: 20, thresholdSec: 100 },
  B: { points: 40, thresholdSec: 100 },
  C: { points: 60, thresholdSec: 100 },
};

const finishIn = (courseLabel: string, runSec: number): RunSpec => [courseLabel, 0, runSec * 1000];
const abandonRun = (courseLabel: string): RunSpec => [
  courseLabel,
  0,
  1000,
  { status: "abandoned" },
];
const analyzeRuns = (runs: RunSpec[]) =>
  calculateFirstRunnerResult(buildLesson(COURSES, [{ runs }]));

describe("highest course", () => {
  it("separates the highest attempted course from the highest successful one", () => {
    expect(analyzeRuns([finishIn("B", 100), finishIn("C", 101), finishIn("A", 50)])).toMatchObject({
      highestAttemptedCourseId: "C",
      highestSuccessfulCourseId: "B",
    });
  });

  it("has no successful course when every run failed", () => {
    expect(analyzeRuns([abandonRun("A")]).highestSuccessfulCourseId).toBeNull();
  });

  it("takes the earlier of two courses with equal points", () => {
    const lesson = buildLesson({ A: { points: 40 }, B: { points: 40 } }, [
      { runs: [finishIn("B", 1), finishIn("A", 1)] },
    ]);

    expect(calculateFirstRunnerResult(lesson).highestAttemptedCourseId).toBe("A");
  });
});

describe("suggestion", () => {
  it("needs two ended runs", () => {
    const { suggestion } = analyzeRuns([finishIn("B", 50), ["B", 0, 0, { status: "running" }]]);

    expect(suggestion).toEqual({ type: "tooFewRuns" });
  });

  it("is an easier course after two failures", () => {
    const { suggestion } = analyzeRuns([finishIn("C", 101), abandonRun("B")]);

    expect(suggestion).toMatchObject({ type: "easierCourse", course: { label: "B" } });
  });

  it("is null after two failures on the easiest course", () => {
    expect(analyzeRuns([abandonRun("A"), abandonRun("A")]).suggestion).toBeNull();
  });

  it("is a harder course after two successes within 80% of the threshold", () => {
    const { suggestion } = analyzeRuns([finishIn("A", 80), finishIn("B", 80)]);

    expect(suggestion).toMatchObject({ type: "harderCourse", course: { label: "B" } });
  });

  it("is null when one of the last two successes took over 80% of the threshold", () => {
    expect(analyzeRuns([finishIn("A", 81), finishIn("B", 50)]).suggestion).toBeNull();
  });

  it("is null after two fast successes on the hardest course", () => {
    expect(analyzeRuns([finishIn("C", 50), finishIn("C", 50)]).suggestion).toBeNull();
  });

  it("reports an earlier failure that was followed by a success on an easier course", () => {
    const { suggestion } = analyzeRuns([finishIn("C", 150), finishIn("B", 95), finishIn("B", 90)]);

    expect(suggestion).toMatchObject({
      type: "adjusted",
      failedCourse: { label: "C" },
      course: { label: "B" },
    });
  });

  it("reports no adjustment for a success on the same course", () => {
    expect(analyzeRuns([finishIn("B", 150), finishIn("B", 95)]).suggestion).toBeNull();
  });

  it("prefers a harder course to an earlier adjustment", () => {
    const { suggestion } = analyzeRuns([finishIn("C", 150), finishIn("A", 50), finishIn("A", 50)]);

    expect(suggestion?.type).toBe("harderCourse");
  });
});

describe("courseDifficultyFlag", () => {
  const getFlag = (runs: RunSpec[]) =>
    calculateResults(buildLesson(COURSES, [{ runs }])).courseResults[0]?.courseDifficultyFlag;
  const finishEachIn = (runSecs: number[]) => runSecs.map((runSec) => finishIn("A", runSec));

  it.each([
    ["null with under 5 attempts", [150, 150, 150, 150], null],
    ["tooHard when under 25% succeeded", [90, 150, 150, 150, 150], "tooHard"],
    ["null when exactly 25% succeeded", [90, 90, 150, 150, 150, 150, 150, 150], null],
    ["tooEasy when all succeeded within 60% of the threshold", [60, 60, 60, 60, 60], "tooEasy"],
    ["null when one attempt took over 60% of the threshold", [60, 60, 60, 60, 61], null],
  ])("is %s", (_name, runSecs, expected) => {
    expect(getFlag(finishEachIn(runSecs))).toBe(expected);
  });

  it("counts abandoned attempts as failures", () => {
    const abandonedRuns = Array.from({ length: 4 }, () => abandonRun("A"));

    expect(getFlag([finishIn("A", 50), ...abandonedRuns])).toBe("tooHard");
  });
});
