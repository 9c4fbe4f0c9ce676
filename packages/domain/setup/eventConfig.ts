import dayjs from "dayjs";

import { selectListed } from "../common";
import { DEFAULT_GRADE_MAX, type EventConfig } from "../event";

/** `today` is the device's calendar date; see `getCalendarDate`. */
type CreationContext = { now: number; today: string; createId: () => string };

export type MissingRequirement = "runners" | "courses";

/** Returns the `YYYY-MM-DD` date of `timeMs` in the device's time zone. */
export function getCalendarDate(timeMs: number): string {
  return dayjs(timeMs).format("YYYY-MM-DD");
}

export function createEventConfig(
  name: string,
  { now, today, createId }: CreationContext,
): EventConfig {
  return {
    event: {
      id: createId(),
      name,
      date: today,
      activity: "orienteering",
      status: "draft",
      sessionLimitSec: null,
      gradeMax: DEFAULT_GRADE_MAX,
      createdAt: now,
      updatedAt: now,
      sourceEventId: null,
      startedAt: null,
      closedAt: null,
    },
    runners: [],
    courses: [],
  };
}

/** Copies the listed runners and courses under new ids, with attendance and clocks reset. */
export function duplicateEventConfig(source: EventConfig, context: CreationContext): EventConfig {
  const { id: sourceEventId, name, activity, sessionLimitSec, gradeMax } = source.event;
  const { event } = createEventConfig(name, context);
  return {
    event: { ...event, activity, sessionLimitSec, gradeMax, sourceEventId },
    runners: selectListed(source.runners).map((runner, order) => ({
      ...runner,
      id: context.createId(),
      eventId: event.id,
      order,
      readySince: null,
      attendance: "present",
    })),
    courses: selectListed(source.courses).map((course, order) => ({
      ...course,
      id: context.createId(),
      eventId: event.id,
      order,
    })),
  };
}

/** Copies the courses and scoring of `template`, without its runners. */
export function createConfigFromTemplate(
  template: EventConfig,
  context: CreationContext,
): EventConfig {
  return duplicateEventConfig({ ...template, runners: [] }, context);
}

/** Returns what the event lacks before it can start. An empty array means that it is complete. */
export function getMissingRequirements(
  config: Record<MissingRequirement, readonly { deletedAt: number | null }[]>,
): MissingRequirement[] {
  return (["runners", "courses"] as const).filter(
    (requirement) => !config[requirement].some((record) => record.deletedAt === null),
  );
}
