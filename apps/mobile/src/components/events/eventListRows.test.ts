import { buildEvent, buildEventData } from "@waypick/fakes";
import { createEventSummary } from "@waypick/storage";

import { buildEventListRows } from "./eventListRows";

const HOUR_MS = 3_600_000;
const context = { today: "2027-01-12", now: 1000 * HOUR_MS, columnCount: 1 };

function buildEntry(id, eventOverrides) {
  const event = buildEvent({ id, status: "ready", ...eventOverrides });
  const summary = createEventSummary(buildEventData({ event }));
  return { id, summary, isUnreadable: false, hostEvent: null };
}

function getRowKeys(entries, contextOverrides = {}) {
  return buildEventListRows(entries, { ...context, ...contextOverrides }).map((row) => row.key);
}

it("orders upcoming events soonest first, and earlier events newest first", () => {
  const dates = ["2027-01-05", "2027-01-20", "2027-01-12", "2027-01-11", "2027-01-13"];

  expect(getRowKeys(dates.map((date) => buildEntry(date, { date })))).toEqual([
    ...["today", "2027-01-12"],
    ...["upcoming", "2027-01-13", "2027-01-20"],
    ...["earlier", "2027-01-11", "2027-01-05"],
  ]);
});

it("keeps a session that runs past midnight first in Today", () => {
  const live = { date: "2027-01-11", status: "running", startedAt: context.now - HOUR_MS };

  expect(getRowKeys([buildEntry("ready", {}), buildEntry("live", live)])).toEqual([
    "today",
    "live",
    "ready",
  ]);
});

it("lists a session that was never ended under its own date", () => {
  const stale = { date: "2027-01-05", status: "running", startedAt: context.now - 168 * HOUR_MS };

  expect(getRowKeys([buildEntry("stale", stale)])).toEqual(["earlier", "stale"]);
});

it("fills two columns row by row", () => {
  const entries = ["a", "b", "c"].map((id) => buildEntry(id, {}));

  expect(getRowKeys(entries, { columnCount: 2 })).toEqual(["today", "a,b", "c"]);
});
