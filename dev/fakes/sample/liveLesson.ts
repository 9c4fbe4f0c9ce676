import type { Course, EventData, Run, Runner } from "@waypick/domain";

import { createSeededRandom, type SeededRandom } from "../seededRandom";
import { generateEventData } from "./generateEventData";
import { getTotalDurationSec, planRuns, type RunPlan, scheduleRuns } from "./runPlans";

const SEED = 1;
const SESSION_LIMIT_SEC = 2400;
const ELAPSED_SEC = 1640;
const ABSENT_NAMES = ["Hugo Lambert", "Priya Sharma"];
const TEAM_NAMES = ["Inès Benali", "Yanis Mansouri"];

/** The course label and the elapsed seconds of each active run. Enzo and Nina are over time. */
const ACTIVE_RUNS: Record<string, [string, number]> = {
  "Arthur Lefèvre": ["E", 278],
  "Chloé Dubois": ["B", 166],
  "Diego Ramírez": ["E", 407],
  "Emma Schneider": ["B", 196],
  "Enzo Rossi": ["E", 614],
  "Farah Haddad": ["A", 93],
  "Hana Novak": ["E", 168],
  "Inès Benali": ["C", 199],
  "Kenji Tanaka": ["E", 401],
  "Léa Bernard": ["D", 326],
  "Léa Moreau": ["A", 44],
  "Lina Chérif": ["B", 117],
  "Malik Traoré": ["B", 192],
  "Nina Petrova": ["C", 341],
  "Noah Cohen": ["A", 130],
  "Sami Virtanen": ["A", 30],
  "Sofia García": ["E", 397],
  "Yanis Mansouri": ["C", 199],
};

function planLesson(runner: Runner, courses: Course[], random: SeededRandom): RunPlan[] {
  const [label, runSec = 0] = ACTIVE_RUNS[runner.displayName] ?? [];
  const course = courses.find((candidate) => candidate.label === label);
  const activePlans = course ? [{ course, decisionSec: 14, runSec, isActive: true }] : [];
  const endedPlans = planRuns(courses, 8, random);
  while (getTotalDurationSec([...endedPlans, ...activePlans]) > ELAPSED_SEC - 60) endedPlans.pop();
  return [...endedPlans, ...activePlans];
}

/** A lesson at `now`: 30 runners, 18 out, 2 over time, 2 absent, a pair, and 12:40 left. */
export function createLiveLesson(now: number): EventData {
  const startedAt = now - ELAPSED_SEC * 1000;
  const { event, runners, courses } = generateEventData({
    seed: SEED,
    now: startedAt,
    status: "ready",
    eventOverrides: { status: "running", startedAt, sessionLimitSec: SESSION_LIMIT_SEC },
  });
  // A separate seed, so that run ids do not repeat the ids of the runners and courses.
  const random = createSeededRandom(-SEED);
  const teamId = random.createUuid();
  const runs: Run[] = [];

  for (const runner of runners) {
    if (ABSENT_NAMES.includes(runner.displayName)) {
      runner.attendance = "absent";
      continue;
    }
    const plans = planLesson(runner, courses, random);
    const idleSec = runner.displayName in ACTIVE_RUNS ? 0 : random.getInteger(3, 58);
    runner.readySince = now - (getTotalDurationSec(plans) + idleSec) * 1000;
    for (const run of scheduleRuns(runner, plans, runner.readySince, random.createUuid)) {
      const isTeamRun = run.status === "running" && TEAM_NAMES.includes(runner.displayName);
      runs.push(isTeamRun ? { ...run, teamId } : run);
    }
  }
  return { event, runners, courses, runs: runs.sort((a, b) => a.chosenAt - b.chosenAt) };
}
