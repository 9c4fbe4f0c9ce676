import { buildCourse, buildEvent, buildEventData, buildRunner, createTestId } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { eventConfigSchema } from "../event";
import {
  createConfigFromTemplate,
  createEventConfig,
  duplicateEventConfig,
  getCalendarDate,
  getMissingRequirements,
} from "./eventConfig";

function createContext() {
  let idIndex = 500;
  return { now: 9000, today: "2027-01-19", createId: () => createTestId(idIndex++) };
}

describe("getCalendarDate", () => {
  it.each([0, 23])("returns the local date at hour %d", (hour) => {
    expect(getCalendarDate(new Date(2027, 0, 12, hour, 30).getTime())).toBe("2027-01-12");
  });
});

describe("createEventConfig", () => {
  it("creates a valid draft dated today and graded out of 20", () => {
    const { event } = eventConfigSchema.parse(createEventConfig("Park", createContext()));

    expect(event).toMatchObject({ status: "draft", date: "2027-01-19", gradeMax: 20 });
  });
});

describe("duplicateEventConfig", () => {
  it("creates an unstarted draft dated today that refers to its source", () => {
    const source = buildEventData({ event: buildEvent({ status: "closed", closedAt: 5000 }) });

    expect(duplicateEventConfig(source, createContext()).event).toMatchObject({
      status: "draft",
      date: "2027-01-19",
      sourceEventId: source.event.id,
      startedAt: null,
      closedAt: null,
    });
  });

  it("resets attendance and decision clocks", () => {
    const source = buildEventData({ runners: [buildRunner({ attendance: "absent" })] });

    expect(duplicateEventConfig(source, createContext()).runners).toMatchObject([
      { displayName: "Ana", attendance: "present", readySince: null },
    ]);
  });

  it("gives every record a new id under the new event", () => {
    const copy = duplicateEventConfig(buildEventData(), createContext());

    expect([...copy.runners, ...copy.courses]).toMatchObject([
      { id: createTestId(501), eventId: createTestId(500) },
      { id: createTestId(502), eventId: createTestId(500) },
    ]);
  });

  it("omits soft-deleted records", () => {
    const source = buildEventData({
      runners: [buildRunner({ deletedAt: 1 })],
      courses: [buildCourse({ deletedAt: 1 })],
    });

    expect(duplicateEventConfig(source, createContext())).toMatchObject({
      runners: [],
      courses: [],
    });
  });
});

describe("createConfigFromTemplate", () => {
  it("keeps the courses and scoring and drops the runners", () => {
    const template = buildEventData({ event: buildEvent({ gradeMax: 6, sessionLimitSec: 2400 }) });

    expect(createConfigFromTemplate(template, createContext())).toMatchObject({
      event: { gradeMax: 6, sessionLimitSec: 2400 },
      runners: [],
      courses: [{ label: "A", points: 100 }],
    });
  });
});

describe("getMissingRequirements", () => {
  it("returns nothing with one runner and one course", () => {
    expect(getMissingRequirements(buildEventData())).toEqual([]);
  });

  it("does not count soft-deleted records", () => {
    const config = { runners: [buildRunner({ deletedAt: 1 })], courses: [] };

    expect(getMissingRequirements(config)).toEqual(["runners", "courses"]);
  });
});
