import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { PENALTY_MODES } from "../course";
import { calculateResults } from "./calculateResults";
import { buildLesson, type RunSpec } from "./testing/lesson";

const courseArbitrary = fc.record({
  points: fc.integer({ min: 0, max: 1000 }),
  thresholdSec: fc.integer({ min: 1, max: 600 }),
  penaltyMode: fc.constantFrom(...PENALTY_MODES),
  penaltyPerMin: fc.nat(50),
});

const runArbitrary: fc.Arbitrary<RunSpec> = fc.tuple(
  fc.constantFrom("A", "B", "C"),
  fc.nat(60_000),
  fc.nat(900_000),
  fc.record({ status: fc.constantFrom("finished", "finished", "abandoned", "void") }),
);

const lessonArbitrary = fc
  .tuple(
    fc.record({ A: courseArbitrary, B: courseArbitrary, C: courseArbitrary }),
    fc.array(
      fc.record({
        attendance: fc.constantFrom("present", "present", "present", "excused"),
        runs: fc.array(runArbitrary, { maxLength: 5 }),
      }),
      { minLength: 1, maxLength: 8 },
    ),
  )
  .map(([courses, runners]) => buildLesson(courses, runners));

const calculateRankedResults = (lesson) =>
  calculateResults(lesson).runnerResults.filter(({ rank }) => rank !== null);

describe("calculateResults on any lesson", () => {
  it("does not depend on the order of the input arrays", () => {
    fc.assert(
      fc.property(lessonArbitrary, (lesson) => {
        const reversedLesson = {
          event: lesson.event,
          runners: lesson.runners.toReversed(),
          courses: lesson.courses.toReversed(),
          runs: lesson.runs.toReversed(),
        };

        expect(calculateResults(reversedLesson)).toEqual(calculateResults(lesson));
      }),
    );
  });

  it("gives the same ranking and course results without the void runs", () => {
    const summarizeResults = (lesson) => {
      const { runnerResults, courseResults } = calculateResults(lesson);
      const ranking = runnerResults.map(({ unscoredRuns: _unscoredRuns, ...figures }) => figures);
      return { ranking, courseResults };
    };

    fc.assert(
      fc.property(lessonArbitrary, (lesson) => {
        const runs = lesson.runs.filter(({ status }) => status !== "void");

        expect(summarizeResults({ ...lesson, runs })).toEqual(summarizeResults(lesson));
      }),
    );
  });

  it("ranks each runner one below the number of runners with a better score", () => {
    const isBetter = (a, b) => {
      if (a.totalPoints !== b.totalPoints) return a.totalPoints > b.totalPoints;
      if (a.strategicIndex !== b.strategicIndex) return a.strategicIndex > b.strategicIndex;
      return a.totalRunSec < b.totalRunSec;
    };

    fc.assert(
      fc.property(lessonArbitrary, (lesson) => {
        const results = calculateRankedResults(lesson);

        for (const result of results) {
          expect(result.rank).toBe(results.filter((other) => isBetter(other, result)).length + 1);
        }
      }),
    );
  });

  it("grades within 0.05 of the exact share of the best total", () => {
    fc.assert(
      fc.property(lessonArbitrary, (lesson) => {
        const results = calculateRankedResults(lesson);
        const bestTotalPoints = Math.max(1, ...results.map(({ totalPoints }) => totalPoints));

        for (const { grade, totalPoints } of results) {
          const exactGrade = (totalPoints / bestTotalPoints) * 20;
          expect(Math.abs(Number(grade) - exactGrade)).toBeLessThan(0.050_001);
        }
      }),
    );
  });

  it("scores each run between 0 and its course's points", () => {
    fc.assert(
      fc.property(lessonArbitrary, (lesson) => {
        const scoredRuns = calculateResults(lesson).runnerResults.flatMap((r) => r.scoredRuns);

        for (const { points, course } of scoredRuns) {
          expect(points).toBeGreaterThanOrEqual(0);
          expect(points).toBeLessThanOrEqual(course.points);
        }
      }),
    );
  });

  it("splits each runner's total exactly across the courses", () => {
    fc.assert(
      fc.property(lessonArbitrary, (lesson) => {
        for (const { pointsByCourse, totalPoints } of calculateResults(lesson).runnerResults) {
          expect(pointsByCourse.reduce((sum, { points }) => sum + points, 0)).toBe(totalPoints);
        }
      }),
    );
  });

  it("counts each run that is not void as one attempt", () => {
    fc.assert(
      fc.property(lessonArbitrary, (lesson) => {
        for (const { courseId, attemptCount } of calculateResults(lesson).courseResults) {
          const runs = lesson.runs.filter((r) => r.courseId === courseId && r.status !== "void");
          expect(attemptCount).toBe(runs.length);
        }
      }),
    );
  });
});
