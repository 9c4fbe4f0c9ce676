import { createRefusal, createSuccess, type Result } from "../common";
import type { EventConfig, EventData } from "../event";
import { selectCountedRuns } from "../run";
import type { Attendance, Runner } from "../runner";

export type AttendanceRefusal = { reason: "hasActiveRun" | "hasCountedRuns" };

function updateRunner(config: EventConfig, runnerId: string, fields: Partial<Runner>): EventConfig {
  return {
    event: config.event,
    courses: config.courses,
    runners: config.runners.map((runner) =>
      runner.id === runnerId && runner.attendance !== fields.attendance
        ? { ...runner, ...fields }
        : runner,
    ),
  };
}

/** In a running session, the runner's decision clock starts at `now`. */
export function markRunnerPresent(config: EventConfig, runnerId: string, now: number): EventConfig {
  const readySince = config.event.status === "running" ? now : null;
  return updateRunner(config, runnerId, { attendance: "present", readySince });
}

/** A runner with an active run stays present, and one with a counted run cannot be absent. */
export function setAttendance(
  data: EventData,
  runnerId: string,
  attendance: Attendance,
  now: number,
): Result<EventConfig, AttendanceRefusal> {
  if (attendance === "present") return createSuccess(markRunnerPresent(data, runnerId, now));

  const runs = data.runs.filter((run) => run.runnerId === runnerId);
  if (runs.some((run) => run.status === "running")) {
    return createRefusal({ reason: "hasActiveRun" });
  }
  if (attendance === "absent" && selectCountedRuns(runs).length > 0) {
    return createRefusal({ reason: "hasCountedRuns" });
  }
  return createSuccess(updateRunner(data, runnerId, { attendance }));
}

export function countAttendance(runners: readonly Runner[]): Record<Attendance, number> {
  const counts = { present: 0, absent: 0, excused: 0 };
  for (const runner of runners) counts[runner.attendance] += 1;
  return counts;
}
