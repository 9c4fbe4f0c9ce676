import {
  buildEvent,
  buildEventData,
  buildRun,
  TEST_COURSE_ID,
  TEST_RUNNER_ID,
} from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { addMissedRun } from "./addMissedRun";
import { listMissedRunSlots } from "./missedRunSlots";

const now = 1_000_000;

describe("listMissedRunSlots", () => {
  function listStarts(dataOverrides, runSec) {
    const slots = listMissedRunSlots(buildEventData(dataOverrides), TEST_RUNNER_ID, runSec, now);
    return slots.map((slot) => slot.chosenAt);
  }

  it("ends the run at now for a runner who is ready", () => {
    expect(listStarts({}, 100)).toEqual([900_000]);
  });

  it("ends the run at closedAt in a closed session", () => {
    const event = buildEvent({ status: "closed", closedAt: 500_000 });

    expect(listStarts({ event }, 100)).toEqual([400_000]);
  });

  it("ends the run at a limit that has passed, so that it is not late", () => {
    expect(listStarts({ event: buildEvent({ sessionLimitSec: 600 }) }, 100)).toEqual([500_000]);
  });

  it("centres the run in the gap before an active run", () => {
    expect(listStarts({ runs: [buildRun({ chosenAt: 300_000 })] }, 100)).toEqual([100_000]);
  });

  it("lists each gap that is long enough, latest first", () => {
    const runs = [
      buildRun({ id: "first", chosenAt: 200_000, finishedAt: 400_000 }),
      buildRun({ id: "second", chosenAt: 450_000, finishedAt: 700_000 }),
    ];

    expect(listStarts({ runs }, 100)).toEqual([900_000, 50_000]);
  });

  it("ends the run at startedAt when the session is shorter than the run", () => {
    expect(listStarts({ event: buildEvent({ startedAt: 950_000 }) }, 100)).toEqual([850_000]);
  });
});

describe("addMissedRun", () => {
  const context = { now, deviceId: "teacher", createId: () => "added" };
  const missedRun = {
    runnerId: TEST_RUNNER_ID,
    courseId: TEST_COURSE_ID,
    outcome: "finished",
    runSec: 100,
    chosenAt: 500_000,
  };

  it("adds a corrected run with no measured decision", () => {
    expect(addMissedRun(buildEventData(), missedRun, context).value).toMatchObject([
      {
        kind: "override",
        previousRun: null,
        run: { status: "finished", finishedAt: 600_000, decisionStartAt: null, correctedAt: now },
      },
    ]);
  });

  it("adds an active run for a runner whose start was missed", () => {
    const result = addMissedRun(buildEventData(), { ...missedRun, outcome: "running" }, context);

    expect(result.value).toMatchObject([{ run: { status: "running", finishedAt: null } }]);
  });

  it("names the counted run that it would overlap", () => {
    const overlappingRun = buildRun({ chosenAt: 550_000 });

    const result = addMissedRun(buildEventData({ runs: [overlappingRun] }), missedRun, context);

    expect(result.refusal).toEqual({ reason: "overlap", overlappingRun });
  });

  it("refuses a finish after now", () => {
    const result = addMissedRun(buildEventData(), { ...missedRun, runSec: 501 }, context);

    expect(result.refusal).toEqual({ reason: "futureTime" });
  });

  it("refuses a session that has not started", () => {
    const data = buildEventData({ event: buildEvent({ status: "ready", startedAt: null }) });

    expect(addMissedRun(data, missedRun, context).refusal).toEqual({ reason: "sessionNotRunning" });
  });
});
