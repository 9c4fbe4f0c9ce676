import type { EventConfig } from "../event";
import { isUndoneStart, type Run } from "../run";
import type { Runner } from "../runner";

function restoreRunner(runner: Runner, run: Run): Runner {
  if (runner.attendance !== "absent") return { ...runner, deletedAt: null };
  const readySince = run.decisionStartAt ?? run.chosenAt;
  return { ...runner, deletedAt: null, attendance: "present", readySince };
}

/**
 * Returns the configuration with the course and runner of `run` listed again, and an absent
 * runner present. Returns null when nothing needs restoring.
 */
export function restoreRunReferences(config: EventConfig, run: Run): EventConfig | null {
  if (isUndoneStart(run)) return null;
  const deletedCourse = config.courses.find(
    (course) => course.id === run.courseId && course.deletedAt !== null,
  );
  const missingRunner = config.runners.find(
    (runner) =>
      runner.id === run.runnerId &&
      (runner.deletedAt !== null || (runner.attendance === "absent" && run.status !== "void")),
  );
  if (!deletedCourse && !missingRunner) return null;

  return {
    event: config.event,
    runners: config.runners.map((runner) =>
      runner === missingRunner ? restoreRunner(runner, run) : runner,
    ),
    courses: config.courses.map((course) =>
      course === deletedCourse ? { ...course, deletedAt: null } : course,
    ),
  };
}
