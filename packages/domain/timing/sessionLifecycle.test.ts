import { buildEvent, buildEventData, buildRun, buildRunner } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { endSession, extendSessionLimit, reopenSession, startSession } from "./sessionLifecycle";
import { createContext, getValue } from "./testing/timingFixtures";

describe("startSession", () => {
  const event = buildEvent({ status: "draft", startedAt: null });

  it("starts a complete draft", () => {
    expect(getValue(startSession(buildEventData({ event }), 9000)).event).toMatchObject({
      status: "running",
      startedAt: 9000,
    });
  });

  it("starts the decision clocks of present runners only", () => {
    const runners = [
      buildRunner({ readySince: null }),
      buildRunner({ readySince: null, attendance: "absent" }),
    ];

    const config = getValue(startSession(buildEventData({ event, runners }), 9000));

    expect(config.runners.map((runner) => runner.readySince)).toEqual([9000, null]);
  });

  it.each([
    ["incompleteSetup", { event, courses: [] }],
    ["incompleteSetup", { event, runners: [] }],
    ["alreadyStarted", {}],
  ])("refuses with %s", (reason, overrides) => {
    expect(startSession(buildEventData(overrides), 9000)).toMatchObject({ refusal: { reason } });
  });
});

describe("endSession", () => {
  const runs = [buildRun({ id: "a", runnerId: "ana" }), buildRun({ id: "b", runnerId: "leo" })];

  it("refuses while an active run has no ending", () => {
    const endings = new Map([["a", "finished"]]);

    expect(endSession(buildEventData({ runs }), endings, createContext(9000))).toEqual({
      isOk: false,
      refusal: { reason: "endingMissing", runIds: ["b"] },
    });
  });

  it("ends each active run as decided and closes the event", () => {
    const endings = new Map([
      ["a", "finished"],
      ["b", "retired"],
    ]);

    expect(
      getValue(endSession(buildEventData({ runs }), endings, createContext(9000))),
    ).toMatchObject({
      config: { event: { status: "closed", closedAt: 9000 } },
      changes: [{ run: { status: "finished" } }, { run: { status: "abandoned" } }],
    });
  });
});

describe("reopenSession", () => {
  it("clears closedAt and restarts the decision clocks", () => {
    const event = buildEvent({ status: "closed", closedAt: 5000 });

    expect(reopenSession(buildEventData({ event }), 9000)).toMatchObject({
      event: { status: "running", closedAt: null, startedAt: 0 },
      runners: [{ readySince: 9000 }],
    });
  });
});

describe("extendSessionLimit", () => {
  const config = buildEventData({ event: buildEvent({ sessionLimitSec: 600 }) });

  it("adds to a limit that has not passed", () => {
    expect(extendSessionLimit(config, 300, 100_000).event.sessionLimitSec).toBe(900);
  });

  it("counts from the next whole minute when the limit has passed", () => {
    expect(extendSessionLimit(config, 300, 1_230_000).event.sessionLimitSec).toBe(1560);
  });
});
