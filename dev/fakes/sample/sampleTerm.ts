import type { EventData } from "@waypick/domain";
import dayjs from "dayjs";

import { generateEventData } from "./generateEventData";
import { createLiveLesson } from "./liveLesson";

const CLASS_6B = { runnerCount: 30, groups: ["6B"] };
const CLASS_5A = { runnerCount: 28, groups: ["5A"], nameOffset: 30 };
const CLASS_4C = { runnerCount: 24, groups: ["4C"], nameOffset: 78 };

/** A teacher's term. The first event is running at `now`; then one ready, one draft, four closed. */
export function createSampleTerm(now: number): EventData[] {
  const subtractDays = (dayCount: number): number => dayjs(now).subtract(dayCount, "day").valueOf();
  return [
    createLiveLesson(now),
    generateEventData({
      ...CLASS_5A,
      seed: 2,
      now,
      status: "ready",
      eventOverrides: { name: "Riverside Park · 5A", sessionLimitSec: 2400 },
    }),
    generateEventData({
      ...CLASS_4C,
      seed: 3,
      now,
      status: "draft",
      courseCount: 0,
      eventOverrides: {
        name: "Quarry loops · 4C",
        activity: "mountainBike",
        date: dayjs(now).add(3, "day").format("YYYY-MM-DD"),
      },
    }),
    generateEventData({
      ...CLASS_6B,
      seed: 4,
      now: subtractDays(7),
      absentRunnerCount: 2,
      eventOverrides: { name: "School grounds · 6B", sessionLimitSec: 2400 },
    }),
    generateEventData({
      ...CLASS_5A,
      seed: 5,
      now: subtractDays(11),
      courseCount: 4,
      eventOverrides: { name: "Cross-country · 5A", activity: "running" },
    }),
    generateEventData({
      ...CLASS_6B,
      seed: 6,
      now: subtractDays(14),
      courseCount: 5,
      absentRunnerCount: 1,
      eventOverrides: { name: "First maps · 6B" },
    }),
    generateEventData({
      seed: 7,
      now: subtractDays(35),
      runnerCount: 58,
      groups: ["6B", "5A"],
      courseCount: 8,
      eventOverrides: { name: "Forest challenge · 6B and 5A", gradeMax: 100 },
    }),
  ];
}
