import { eventConfigSchema, runSchema, selectCountedRuns } from "@waypick/domain";
import { describe, expect, it } from "vitest";

import { createLiveLesson, createReferenceLesson, createSampleTerm, generateEventData } from ".";

const now = Date.UTC(2027, 0, 12, 10);
const LARGE = { seed: 1, now, runnerCount: 200, courseCount: 12, runCount: 2000 };

describe("sample events", () => {
  const events = [
    ...createSampleTerm(now),
    createReferenceLesson(),
    generateEventData({ ...LARGE, hasLongestTexts: true }),
    generateEventData({ seed: 1, now, status: "running", activeRunCount: 5 }),
  ];

  it.each(events)("$event.name satisfies the record schemas", (data) => {
    expect(eventConfigSchema.safeParse(data).error).toBeUndefined();
    expect(data.runs.filter((run) => !runSchema.safeParse(run).success)).toEqual([]);
  });

  it("never repeats an id within the term", () => {
    const ids = createSampleTerm(now).flatMap(({ event, runners, courses, runs }) =>
      [event, ...runners, ...courses, ...runs].map((record) => record.id),
    );

    expect(new Set(ids).size).toBe(ids.length);
  });
});

describe("generateEventData", () => {
  it("returns the same data for the same options", () => {
    expect(generateEventData({ seed: 3, now })).toEqual(generateEventData({ seed: 3, now }));
  });

  it("generates runCount runs that all count", () => {
    expect(selectCountedRuns(generateEventData(LARGE).runs)).toHaveLength(2000);
  });

  it("gives 200 runners distinct names", () => {
    const names = generateEventData(LARGE).runners.map((runner) => runner.displayName);

    expect(new Set(names).size).toBe(200);
  });

  it("fills every text to its maximum length with hasLongestTexts", () => {
    const { event, runners, courses } = generateEventData({ seed: 1, now, hasLongestTexts: true });

    expect(event.name).toHaveLength(60);
    expect(new Set(runners.map((runner) => runner.displayName.length))).toEqual(new Set([60]));
    expect(courses.map((course) => course.label.length)).toEqual(Array(12).fill(20));
  });
});

describe("createLiveLesson", () => {
  it("has 18 runners out, 2 of them over the threshold", () => {
    const { runs, courses } = createLiveLesson(now);

    const overtimesMs = runs
      .filter((run) => run.status === "running")
      .map((run) => {
        const course = courses.find(({ id }) => id === run.courseId);
        return now - run.chosenAt - course.thresholdSec * 1000;
      });

    expect(overtimesMs).toHaveLength(18);
    expect(overtimesMs.filter((overtimeMs) => overtimeMs > 0)).toEqual([134_000, 41_000]);
  });
});
