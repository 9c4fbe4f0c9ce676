import { selectListed } from "../common";
import type { Course } from "../course";
import type { Event, EventConfig } from "../event";
import type { Runner } from "../runner";

export type EventDraft = Pick<Event, "name" | "date" | "activity" | "gradeMax" | "sessionLimitSec">;
export type RunnerDraft = Pick<Runner, "id" | "displayName" | "group">;
export type CourseDraft = Omit<Course, "eventId" | "order" | "deletedAt">;

/** Only the fields that setup edits. A record's position in its array is its `order`. */
export type SetupDraft = {
  event: EventDraft;
  runners: readonly RunnerDraft[];
  courses: readonly CourseDraft[];
};

export function createSetupDraft({ event, runners, courses }: EventConfig): SetupDraft {
  const { name, date, activity, gradeMax, sessionLimitSec } = event;
  return {
    event: { name, date, activity, gradeMax, sessionLimitSec },
    runners: selectListed(runners).map(({ id, displayName, group }) => ({
      id,
      displayName,
      group,
    })),
    courses: selectListed(courses).map(({ eventId, order, deletedAt, ...course }) => course),
  };
}
