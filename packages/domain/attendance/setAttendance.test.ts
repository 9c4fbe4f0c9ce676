import { buildEvent, buildEventData, buildRun, buildRunner, TEST_RUNNER_ID } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { countAttendance, markRunnerPresent, setAttendance } from "./setAttendance";

describe("setAttendance", () => {
  it("marks a runner with no run absent", () => {
    expect(setAttendance(buildEventData(), TEST_RUNNER_ID, "absent", 0)).toMatchObject({
      value: { runners: [{ attendance: "absent" }] },
    });
  });

  it("refuses absent for a runner with a counted run", () => {
    const data = buildEventData({ runs: [buildRun({ finishedAt: 1000 })] });

    expect(setAttendance(data, TEST_RUNNER_ID, "absent", 0)).toMatchObject({
      refusal: { reason: "hasCountedRuns" },
    });
  });

  it("accepts absent for a runner whose only run is void", () => {
    const data = buildEventData({ runs: [buildRun({ finishedAt: 1000, status: "void" })] });

    expect(setAttendance(data, TEST_RUNNER_ID, "absent", 0).isOk).toBe(true);
  });

  it("accepts excused for a runner with a counted run", () => {
    const data = buildEventData({ runs: [buildRun({ finishedAt: 1000 })] });

    expect(setAttendance(data, TEST_RUNNER_ID, "excused", 0).isOk).toBe(true);
  });

  it.each(["absent", "excused"] as const)("refuses %s during an uncounted active run", (value) => {
    const data = buildEventData({ runs: [buildRun({ isAfterCutoff: true })] });

    expect(setAttendance(data, TEST_RUNNER_ID, value, 0)).toMatchObject({
      refusal: { reason: "hasActiveRun" },
    });
  });
});

describe("markRunnerPresent", () => {
  const runners = [buildRunner({ attendance: "absent", readySince: null })];

  it("starts the decision clock at now in a running session", () => {
    const config = markRunnerPresent(buildEventData({ runners }), TEST_RUNNER_ID, 90_000);

    expect(config.runners).toMatchObject([{ attendance: "present", readySince: 90_000 }]);
  });

  it("starts no decision clock before the session", () => {
    const event = buildEvent({ status: "ready", startedAt: null });

    const config = markRunnerPresent(buildEventData({ event, runners }), TEST_RUNNER_ID, 90_000);

    expect(config.runners).toMatchObject([{ attendance: "present", readySince: null }]);
  });

  it("keeps the decision clock of a runner who is already present", () => {
    const config = markRunnerPresent(buildEventData(), TEST_RUNNER_ID, 90_000);

    expect(config.runners).toMatchObject([{ readySince: 0 }]);
  });

  it("returns a config without runs", () => {
    expect(markRunnerPresent(buildEventData(), TEST_RUNNER_ID, 0)).not.toHaveProperty("runs");
  });
});

describe("countAttendance", () => {
  it("counts runners by attendance", () => {
    const runners = [buildRunner(), buildRunner(), buildRunner({ attendance: "excused" })];

    expect(countAttendance(runners)).toEqual({ present: 2, absent: 0, excused: 1 });
  });
});
