import { calculateResults } from "@waypick/domain";
import { buildCourse, buildEventData, buildRun, createReferenceLesson } from "@waypick/fakes";
import { createI18n } from "@waypick/i18n";

import { createTextContext } from "../text";

export const ENGLISH = createTextContext(createI18n("en"), ".");
export const FRENCH = createTextContext(createI18n("fr"), ",");

export function createReportInput(data = createReferenceLesson()) {
  return { event: data.event, results: calculateResults(data) };
}

export function findResult({ results }, displayName) {
  return results.runnerResults.find(({ runner }) => runner.displayName === displayName);
}

/** One runner with one run, on a course of 100 points in 5:00 with 10 points off per minute. */
export function createSingleRunInput(runSec, courseOverrides = {}) {
  return createReportInput(
    buildEventData({
      courses: [buildCourse(courseOverrides)],
      runs: [buildRun({ finishedAt: runSec * 1000 })],
    }),
  );
}

/** The reference lesson with `text` in every name, group and course label. */
export function createInputWithText(text) {
  const { event, runners, courses, runs } = createReferenceLesson();
  return createReportInput({
    event: { ...event, name: text },
    runners: runners.map((runner) => ({ ...runner, displayName: text, group: text })),
    courses: courses.map((course) => ({ ...course, label: `${text}${course.label}` })),
    runs,
  });
}
