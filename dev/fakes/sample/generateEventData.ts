import type { Event, EventData, EventStatus, Run, Runner } from "@waypick/domain";
import dayjs from "dayjs";

import { buildEvent, buildRunner } from "../builders";
import { createSeededRandom, type SeededRandom } from "../seededRandom";
import { getTotalDurationSec, planRuns, type RunPlan, scheduleRuns } from "./runPlans";
import { generateCourses } from "./sampleCourses";
import { getSampleName, padToLongestName } from "./sampleNames";

export type GenerateEventOptions = {
  /** Every id derives from it, so give each stored event its own. */
  seed: number;
  /** No timestamp is later. A closed event ends at this instant. */
  now: number;
  status?: EventStatus;
  runnerCount?: number;
  courseCount?: number;
  /** The exact number of runs, active ones included. A draft or ready event has none. */
  runCount?: number;
  /** How many runners of a running event are out at `now`. */
  activeRunCount?: number;
  /** The last runners of the list are the absent ones. */
  absentRunnerCount?: number;
  /** Dealt to the runners in turn. With none, no runner has a group. */
  groups?: string[];
  /** Shifts the names, to make another class. */
  nameOffset?: number;
  /** 60-character names, 12 courses with 20-character labels, and runs over an hour. */
  hasLongestTexts?: boolean;
  eventOverrides?: Partial<Event>;
};

const LONGEST_EVENT_NAME = "Interschool orienteering championship · Riverside Park final";
const LONGEST_GROUP = "6B European section, outdoor education option, Tuesday group";

function generateRunners(
  eventId: string,
  options: GenerateEventOptions,
  random: SeededRandom,
): Runner[] {
  const { runnerCount = 30, absentRunnerCount = 0, nameOffset = 0, hasLongestTexts } = options;
  const { groups = [hasLongestTexts ? LONGEST_GROUP : "6B"] } = options;
  return Array.from({ length: runnerCount }, (_, order) => {
    const name = getSampleName(nameOffset + order);
    return buildRunner({
      id: random.createUuid(),
      eventId,
      order,
      displayName: hasLongestTexts ? padToLongestName(name) : name,
      group: groups[order % groups.length] ?? null,
      readySince: null,
      attendance: order < runnerCount - absentRunnerCount ? "present" : "absent",
    });
  });
}

/** Deals `runCount` runs to `runnerCount` runners, and returns the share of the one at `index`. */
function getRunShare(runCount: number, runnerCount: number, index: number): number {
  return Math.floor(runCount / runnerCount) + (index < runCount % runnerCount ? 1 : 0);
}

function markLastPlanActive(plans: RunPlan[], random: SeededRandom): RunPlan[] {
  return plans.map((plan, index) => {
    if (index < plans.length - 1) return plan;
    const runSec = Math.round((plan.runSec * random.getInteger(5, 100)) / 100);
    return { course: plan.course, decisionSec: plan.decisionSec, runSec, isActive: true };
  });
}

/** Generates a believable lesson. The same options always give the same data. */
export function generateEventData(options: GenerateEventOptions): EventData {
  const { seed, now, status = "closed", hasLongestTexts = false, activeRunCount = 0 } = options;
  const { courseCount = hasLongestTexts ? 12 : 6 } = options;
  const random = createSeededRandom(seed);
  const eventId = random.createUuid();
  const courses = generateCourses(eventId, courseCount, hasLongestTexts, random);
  const runners = generateRunners(eventId, options, random);

  const hasStarted = status === "running" || status === "closed";
  const participants = runners.filter((runner) => hasStarted && runner.attendance === "present");
  const { runCount = Math.round(participants.length * 4.5) } = options;
  const timelines = participants.map((runner, index) => {
    const plans = planRuns(courses, getRunShare(runCount, participants.length, index), random);
    const isOut = status === "running" && index < activeRunCount;
    const idleSec = isOut ? 0 : random.getInteger(5, 60);
    const finalPlans = isOut ? markLastPlanActive(plans, random) : plans;
    return { runner, plans: finalPlans, durationSec: getTotalDurationSec(finalPlans) + idleSec };
  });

  const startedAt = now - Math.max(0, ...timelines.map(({ durationSec }) => durationSec)) * 1000;
  const runs: Run[] = [];
  for (const { runner, plans, durationSec } of timelines) {
    // In a running event every timeline ends at `now`, so that no clock shows a long wait.
    runner.readySince = status === "running" ? now - durationSec * 1000 : startedAt;
    runs.push(...scheduleRuns(runner, plans, runner.readySince, random.createUuid));
  }

  const event = buildEvent({
    id: eventId,
    name: hasLongestTexts ? LONGEST_EVENT_NAME : "Riverside Park · lesson 3",
    date: dayjs(now).format("YYYY-MM-DD"),
    status,
    createdAt: startedAt,
    updatedAt: now,
    startedAt: hasStarted ? startedAt : null,
    closedAt: status === "closed" ? now : null,
    ...options.eventOverrides,
  });
  return { event, runners, courses, runs: runs.sort((a, b) => a.chosenAt - b.chosenAt) };
}
