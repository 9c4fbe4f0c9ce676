import { createRefusal, createSuccess, formatDuration } from "../common";
import { courseSchema, type PenaltyMode } from "../course";
import {
  combineFields,
  type FieldResult,
  type FormResult,
  parseIntegerField,
  parseTextField,
} from "./formFields";
import { parseDuration } from "./parseDuration";
import type { CourseDraft } from "./setupDraft";

export type CourseRule = Omit<CourseDraft, "id" | "label">;

export type CourseForm = {
  label: string;
  points: string;
  threshold: string;
  penaltyMode: PenaltyMode;
  penaltyPerMin: string;
};

const FIRST_COURSE_RULE: CourseRule = {
  points: 20,
  thresholdSec: 300,
  penaltyMode: "none",
  penaltyPerMin: 5,
};
const LETTERS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];

function isLabelTaken(label: string, courses: readonly CourseDraft[]): boolean {
  return courses.some((course) => course.label.toLowerCase() === label.toLowerCase());
}

/** Increments a trailing number or lone capital: "Loop 9" gives "Loop 10", and "B" gives "C". */
function incrementLabel(label: string): string {
  return label.replace(/\d+$|(^| )([A-Y])$/, (number, space, letter) =>
    letter ? `${space}${LETTERS[LETTERS.indexOf(letter) + 1]}` : String(Number(number) + 1),
  );
}

export function getNextCourseLabel(courses: readonly CourseDraft[]): string {
  const candidates = [incrementLabel(courses.at(-1)?.label ?? ""), ...LETTERS];
  return candidates.find((label) => parseLabel(label, courses).isOk) ?? "";
}

/** Returns the course to add after `courses`: the last one's rule, under the next label. */
export function createNextCourse(courses: readonly CourseDraft[], id: string): CourseDraft {
  return { ...(courses.at(-1) ?? FIRST_COURSE_RULE), id, label: getNextCourseLabel(courses) };
}

export function createCourseForm(course: CourseDraft): CourseForm {
  return {
    label: course.label,
    points: String(course.points),
    threshold: formatDuration(course.thresholdSec),
    penaltyMode: course.penaltyMode,
    penaltyPerMin: String(course.penaltyPerMin),
  };
}

function parseLabel(text: string, otherCourses: readonly CourseDraft[]): FieldResult<string> {
  const label = parseTextField(text, courseSchema.shape.label);
  return label.isOk && isLabelTaken(label.value, otherCourses) ? createRefusal("duplicate") : label;
}

function parseRuleFields(form: CourseForm) {
  const thresholdSec = courseSchema.shape.thresholdSec.safeParse(parseDuration(form.threshold));
  const penaltyPerMin = parseIntegerField(form.penaltyPerMin, courseSchema.shape.penaltyPerMin);
  // The penalty field is hidden in the other modes, so it cannot block the form there.
  const isPenaltyIgnored = !penaltyPerMin.isOk && form.penaltyMode !== "perMinute";
  return {
    points: parseIntegerField(form.points, courseSchema.shape.points),
    thresholdSec: thresholdSec.success
      ? createSuccess(thresholdSec.data)
      : createRefusal("invalid"),
    penaltyMode: createSuccess(form.penaltyMode),
    penaltyPerMin: isPenaltyIgnored ? createSuccess(0) : penaltyPerMin,
  };
}

/** Parses the scoring fields alone, for a worked example that does not depend on the label. */
export function parseCourseRule(form: CourseForm): FormResult<CourseRule> {
  return combineFields<CourseRule>(parseRuleFields(form));
}

export function parseCourseForm(
  form: CourseForm,
  courseId: string,
  courses: readonly CourseDraft[],
): FormResult<CourseDraft> {
  const otherCourses = courses.filter((course) => course.id !== courseId);
  return combineFields<CourseDraft>({
    id: createSuccess(courseId),
    label: parseLabel(form.label, otherCourses),
    ...parseRuleFields(form),
  });
}
