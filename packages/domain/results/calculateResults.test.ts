import { describe, expect, it } from "vitest";

import { calculateResults } from "./calculateResults";
import { buildLesson, calculateFirstRunnerResult } from "./testing/lesson";

describe("runnerResults", () => {
  it("ranks an index of 3.1 above 2.5 when points are equal", () => {
    const lesson = buildLesson({ A: { points: 31, thresholdSec: 900 } }, [
      { displayName: "Ana", runs: [["A", 0, 744_000]] },
      { displayName: "Leo", runs: [["A", 0, 600_000]] },
    ]);

    expect(calculateResults(lesson).runnerResults).toMatchObject([
      { runner: { displayName: "Leo" }, totalPoints: 31, strategicIndex: 3.1, rank: 1 },
      { runner: { displayName: "Ana" }, totalPoints: 31, strategicIndex: 2.5, rank: 2 },
    ]);
  });

  it("lists absent and excused runners last, in list order", () => {
    const lesson = buildLesson({ A: {} }, [
      { attendance: "absent", runs: [] },
      { attendance: "excused", runs: [["A", 0, 1000]] },
      { runs: [] },
    ]);

    const runnerIds = calculateResults(lesson).runnerResults.map(({ runnerId }) => runnerId);

    expect(runnerIds).toEqual(["runner-2", "runner-0", "runner-1"]);
  });

  it("omits deleted runners", () => {
    const lesson = buildLesson({ A: {} }, [{ deletedAt: 1, runs: [] }, { runs: [] }]);

    expect(calculateResults(lesson).runnerResults).toMatchObject([{ runnerId: "runner-1" }]);
  });

  it("sums points for every course, in course order", () => {
    const lesson = buildLesson({ A: { points: 20 }, B: { points: 40 } }, [
      {
        runs: [
          ["B", 0, 1000],
          ["B", 0, 1000],
        ],
      },
    ]);

    expect(calculateFirstRunnerResult(lesson).pointsByCourse).toMatchObject([
      { course: { label: "A" }, attemptCount: 0, points: 0 },
      { course: { label: "B" }, attemptCount: 2, points: 80 },
    ]);
  });
});

describe("courseResults", () => {
  it("counts an abandoned run as an attempt, but not in the average or the success rate", () => {
    const lesson = buildLesson({ A: { thresholdSec: 300 } }, [
      { runs: [["A", 0, 200_000]] },
      { runs: [["A", 0, 401_000]] },
      { runs: [["A", 0, 900_000, { status: "abandoned" }]] },
    ]);

    expect(calculateResults(lesson).courseResults).toMatchObject([
      { courseId: "A", attemptCount: 3, avgRunSec: 300.5, successRate: 0.5 },
    ]);
  });

  it("has no average and no success rate without a finished run", () => {
    const lesson = buildLesson({ A: {} }, [{ runs: [["A", 0, 1000, { status: "abandoned" }]] }]);

    expect(calculateResults(lesson).courseResults).toMatchObject([
      { avgRunSec: null, successRate: null },
    ]);
  });

  it("includes an excused runner's runs", () => {
    const lesson = buildLesson({ A: {} }, [{ attendance: "excused", runs: [["A", 0, 1000]] }]);

    expect(calculateResults(lesson).courseResults).toMatchObject([{ attemptCount: 1 }]);
  });

  it("omits deleted courses", () => {
    const lesson = buildLesson({ A: { deletedAt: 1 }, B: {} }, []);

    expect(calculateResults(lesson).courseResults).toMatchObject([{ courseId: "B" }]);
  });
});

describe("activeRunCount", () => {
  it("counts runners with an active run, including one started after the cutoff", () => {
    const lesson = buildLesson({ A: {} }, [
      { runs: [["A", 0, 0, { status: "running" }]] },
      { runs: [["A", 0, 0, { status: "running", isAfterCutoff: true }]] },
      { runs: [["A", 0, 1000]] },
    ]);

    expect(calculateResults(lesson).activeRunCount).toBe(2);
  });
});
