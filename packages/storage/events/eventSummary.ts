import { type EventConfig, eventSchema, selectListed } from "@waypick/domain";
import * as z from "zod/mini";

/** What the events list shows. Derived from the event's config. */
export const eventSummarySchema = z.extend(
  z.pick(eventSchema, {
    id: true,
    name: true,
    date: true,
    activity: true,
    status: true,
    createdAt: true,
    startedAt: true,
  }),
  { runnerCount: z.number() },
);

export type EventSummary = z.infer<typeof eventSummarySchema>;

export function createEventSummary({ event, runners }: EventConfig): EventSummary {
  const { id, name, date, activity, status, createdAt, startedAt } = event;
  const runnerCount = selectListed(runners).length;
  return { id, name, date, activity, status, createdAt, startedAt, runnerCount };
}

export function areSummariesEqual(a: EventSummary, b: EventSummary): boolean {
  return (Object.keys(a) as (keyof EventSummary)[]).every((field) => a[field] === b[field]);
}

export function compareNewestFirst(a: EventSummary, b: EventSummary): number {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  return b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1);
}
