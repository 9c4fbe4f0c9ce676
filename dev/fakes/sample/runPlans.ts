import type { AbandonReason, Course, Run, Runner } from "@waypick/domain";

import { buildRun } from "../builders";
import type { SeededRandom } from "../seededRandom";

/** A run as durations, before it has timestamps. */
export type RunPlan = {
  course: Course;
  decisionSec: number;
  /** The elapsed time so far when `isActive`. */
  runSec: number;
  isActive?: boolean;
  abandonReason?: AbandonReason;
};

/** Plans one runner's runs: a harder course after a success, an easier one after a failure. */
export function planRuns(courses: Course[], runCount: number, random: SeededRandom): RunPlan[] {
  const lastIndex = courses.length - 1;
  const abilityIndex = random.getInteger(Math.min(2, lastIndex), lastIndex);
  let courseIndex = random.getInteger(0, Math.floor(lastIndex / 2));

  return Array.from({ length: runCount }, () => {
    const course = courses[courseIndex];
    if (!course) throw new RangeError(`runCount ${runCount} requires at least one course`);

    const isTooHard = courseIndex > abilityIndex || random.getInteger(1, 12) === 1;
    const thresholdPercent = isTooHard ? random.getInteger(96, 135) : random.getInteger(68, 99);
    const runSec = Math.round((course.thresholdSec * thresholdPercent) / 100);
    const plan: RunPlan = { course, decisionSec: random.getInteger(5, 35), runSec };
    if (isTooHard && random.getInteger(1, 6) === 1) {
      plan.abandonReason = random.getInteger(0, 1) === 0 ? "retired" : "mispunch";
    }

    const hasFailed = runSec > course.thresholdSec || plan.abandonReason !== undefined;
    const step = hasFailed ? -1 : Math.min(1, random.getInteger(0, 4));
    courseIndex = Math.max(0, Math.min(lastIndex, courseIndex + step));
    return plan;
  });
}

export function getTotalDurationSec(plans: RunPlan[]): number {
  return plans.reduce((totalSec, plan) => totalSec + plan.decisionSec + plan.runSec, 0);
}

/** Lays `plans` end to end from `startAt`. */
export function scheduleRuns(
  runner: Runner,
  plans: RunPlan[],
  startAt: number,
  createId: () => string,
): Run[] {
  let endAt = startAt;
  return plans.map(({ course, decisionSec, runSec, isActive, abandonReason }) => {
    const decisionStartAt = endAt;
    const chosenAt = decisionStartAt + decisionSec * 1000;
    endAt = chosenAt + runSec * 1000;
    return buildRun({
      id: createId(),
      eventId: runner.eventId,
      runnerId: runner.id,
      courseId: course.id,
      decisionStartAt,
      chosenAt,
      updatedAt: chosenAt,
      ...(!isActive && { finishedAt: endAt, updatedAt: endAt, lamport: 2 }),
      ...(abandonReason && { status: "abandoned", abandonReason }),
    });
  });
}
