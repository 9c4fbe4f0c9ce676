import { groupBy, splitIntoChunks } from "@waypick/domain";
import { compareNewestFirst } from "@waypick/storage";

import type { EventEntry } from "../../stores/eventsStore";

const SECTIONS = ["undated", "today", "upcoming", "earlier"] as const;

/** A session that started longer ago was probably never ended, and returns to its date. */
const MAX_LIVE_DURATION_MS = 12 * 60 * 60 * 1000;

type Section = (typeof SECTIONS)[number];
type ListContext = { today: string; now: number; columnCount: number };

export type EventListRow =
  | { type: "header"; key: Section }
  | { type: "live"; key: string; entry: EventEntry }
  | { type: "events"; key: string; entries: EventEntry[] };

function isLive({ summary, isUnreadable }: EventEntry, { today, now }: ListContext): boolean {
  if (isUnreadable || summary?.status !== "running") return false;
  return summary.date === today || now - (summary.startedAt ?? 0) < MAX_LIVE_DURATION_MS;
}

function getSection(entry: EventEntry, context: ListContext): Section {
  if (!entry.summary) return "undated";
  if (entry.summary.date === context.today || isLive(entry, context)) return "today";
  return entry.summary.date > context.today ? "upcoming" : "earlier";
}

/** Live sessions come first in Today. Upcoming is soonest first, and the rest newest first. */
export function buildEventListRows(entries: EventEntry[], context: ListContext): EventListRow[] {
  const entriesBySection = groupBy(entries, (entry) => getSection(entry, context));
  const rows: EventListRow[] = [];
  for (const section of SECTIONS) {
    const sectionEntries = entriesBySection.get(section);
    if (!sectionEntries) continue;
    sectionEntries.sort((a, b) =>
      a.summary && b.summary ? compareNewestFirst(a.summary, b.summary) : 0,
    );
    if (section === "upcoming") sectionEntries.reverse();

    rows.push({ type: "header", key: section });
    const otherEntries: EventEntry[] = [];
    for (const entry of sectionEntries) {
      if (isLive(entry, context)) rows.push({ type: "live", key: entry.id, entry });
      else otherEntries.push(entry);
    }
    for (const rowEntries of splitIntoChunks(otherEntries, context.columnCount)) {
      const key = rowEntries.map((entry) => entry.id).join();
      rows.push({ type: "events", key, entries: rowEntries });
    }
  }
  return rows;
}
