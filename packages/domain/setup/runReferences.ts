import { indexById } from "../common";
import type { EventData } from "../event";
import { isUndoneStart, type Run, selectCountedRuns } from "../run";
import type { CourseDraft } from "./setupDraft";

/** Counts the runs that prevent deleting the runner or course `recordId`. */
export function countReferencingRuns(runs: readonly Run[], recordId: string): number {
  return runs.filter(
    (run) => (run.runnerId === recordId || run.courseId === recordId) && !isUndoneStart(run),
  ).length;
}

function hasSameScoring(a: CourseDraft, b: CourseDraft): boolean {
  return (
    a.points === b.points &&
    a.thresholdSec === b.thresholdSec &&
    a.penaltyMode === b.penaltyMode &&
    (a.penaltyMode !== "perMinute" || a.penaltyPerMin === b.penaltyPerMin)
  );
}

/** Returns the counted runs whose course scores differently in `courseDrafts` than in `data`. */
export function selectRescoredRuns(data: EventData, courseDrafts: readonly CourseDraft[]): Run[] {
  const savedCoursesById = indexById(data.courses);
  const changedCourses = courseDrafts.filter((courseDraft) => {
    const savedCourse = savedCoursesById.get(courseDraft.id);
    return savedCourse !== undefined && !hasSameScoring(savedCourse, courseDraft);
  });
  const changedCourseIds = new Set(changedCourses.map((course) => course.id));
  return selectCountedRuns(data.runs).filter((run) => changedCourseIds.has(run.courseId));
}
