import { buildCourse } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { createCourseForm, createNextCourse, parseCourseForm } from "./courseForm";
import { createEventForm, parseEventForm } from "./eventForm";
import { parsePositionForm, parseRunnerForm } from "./runnerForm";

describe("parseRunnerForm", () => {
  it("normalises the name and stores a blank group as null", () => {
    expect(parseRunnerForm({ displayName: " Ana  Silva ", group: " " }).value).toEqual({
      displayName: "Ana Silva",
      group: null,
    });
  });

  it("reports every invalid field", () => {
    expect(parseRunnerForm({ displayName: " ", group: "x".repeat(61) }).refusal).toEqual({
      displayName: "required",
      group: "tooLong",
    });
  });
});

describe("parsePositionForm", () => {
  it.each(["0", "31", ""])("refuses %j among 30 runners", (position) => {
    expect(parsePositionForm({ position }, 30).refusal).toEqual({ position: "invalid" });
  });
});

describe("parseEventForm", () => {
  const event = {
    name: "Park",
    date: "2027-01-12",
    activity: "running",
    gradeMax: 20,
    sessionLimitSec: 600_005,
  };
  const parseEdits = (edits) => parseEventForm({ ...createEventForm(event), ...edits }, event);

  it("keeps an untouched extended limit to the second", () => {
    expect(parseEdits({}).value).toEqual(event);
  });

  it.each([
    [" 45 ", 2700],
    ["", null],
  ])("reads the limit %j as %j seconds", (sessionLimitMin, expected) => {
    expect(parseEdits({ sessionLimitMin }).value.sessionLimitSec).toBe(expected);
  });

  it.each([
    [{ name: "" }, { name: "required" }],
    [{ name: "x".repeat(61) }, { name: "tooLong" }],
    [{ gradeMax: "0" }, { gradeMax: "invalid" }],
    [{ gradeMax: "7,5" }, { gradeMax: "invalid" }],
    [{ sessionLimitMin: "0" }, { sessionLimitSec: "invalid" }],
    [{ sessionLimitMin: "1441" }, { sessionLimitSec: "invalid" }],
  ])("refuses %j", (edits, expected) => {
    expect(parseEdits(edits).refusal).toEqual(expected);
  });
});

describe("parseCourseForm", () => {
  const course = buildCourse();
  const courses = [course, buildCourse({ id: "other", label: "Blue" })];
  const parseEdits = (edits) =>
    parseCourseForm({ ...createCourseForm(course), ...edits }, course.id, courses);

  it("parses typed points and threshold", () => {
    expect(parseEdits({ points: "1 000", threshold: "6,30" }).value).toMatchObject({
      points: 1000,
      thresholdSec: 390,
    });
  });

  it.each([
    [{ label: "" }, { label: "required" }],
    [{ label: "x".repeat(21) }, { label: "tooLong" }],
    [{ label: " blue" }, { label: "duplicate" }],
    [{ points: "" }, { points: "invalid" }],
    [{ points: "1001" }, { points: "invalid" }],
    [{ threshold: "0:00" }, { thresholdSec: "invalid" }],
    [{ threshold: "5.5" }, { thresholdSec: "invalid" }],
    [{ penaltyPerMin: "-1" }, { penaltyPerMin: "invalid" }],
  ])("refuses %j", (edits, expected) => {
    expect(parseEdits(edits).refusal).toEqual(expected);
  });

  it("ignores an invalid penaltyPerMin outside perMinute mode", () => {
    expect(parseEdits({ penaltyMode: "none", penaltyPerMin: "" }).isOk).toBe(true);
  });
});

describe("createNextCourse", () => {
  it("copies the rule of the last course", () => {
    const courses = [buildCourse({ points: 10 }), buildCourse({ label: "B", points: 40 })];

    expect(createNextCourse(courses, "id")).toMatchObject({ points: 40, penaltyMode: "perMinute" });
  });

  it.each([
    [[], "A"],
    [["A", "B"], "C"],
    [["Loop 9"], "Loop 10"],
    [["Parcours A"], "Parcours B"],
    [["B", "A"], "C"],
    [["RED"], "A"],
  ])("follows %j with %s", (labels, expected) => {
    const courses = labels.map((label) => buildCourse({ label }));

    expect(createNextCourse(courses, "id").label).toBe(expected);
  });
});
