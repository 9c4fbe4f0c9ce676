import {
  buildCourse,
  buildEvent,
  buildEventData,
  buildRun,
  buildRunner,
  createTestId,
  TEST_COURSE_ID,
  TEST_RUNNER_ID,
} from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { applySetupDraft } from "./applySetupDraft";
import { selectRescoredRuns } from "./runReferences";
import { createSetupDraft } from "./setupDraft";

const NOW = 9000;
const LEO = { id: createTestId(101), displayName: "Leo", group: null };
const started = buildEventData();
const unstarted = buildEventData({ event: buildEvent({ status: "draft", startedAt: null }) });

/** Opens setup on `initialData`, makes `edits`, and saves onto `currentData`. */
function saveEdits(initialData, edits, currentData = initialData) {
  const initialDraft = createSetupDraft(initialData);
  const draft = { ...initialDraft, ...edits, event: { ...initialDraft.event, ...edits.event } };
  return applySetupDraft(currentData, { initialDraft, draft, now: NOW });
}

describe("applySetupDraft", () => {
  it("makes a complete draft ready", () => {
    expect(saveEdits(unstarted, {}).value.event.status).toBe("ready");
  });

  it("saves an incomplete setup as a draft", () => {
    expect(saveEdits(unstarted, { courses: [] }).value.event.status).toBe("draft");
  });

  it("numbers order by position in the draft", () => {
    const runners = [LEO, ...createSetupDraft(unstarted).runners];

    expect(saveEdits(unstarted, { runners }).value.runners).toMatchObject([
      { displayName: "Leo", order: 0 },
      { displayName: "Ana", order: 1 },
    ]);
  });

  it("makes a runner added mid-session ready at the save", () => {
    expect(saveEdits(started, { runners: [LEO] }).value.runners[0].readySince).toBe(NOW);
  });

  it("starts no decision clock before the session", () => {
    expect(saveEdits(unstarted, { runners: [LEO] }).value.runners[0].readySince).toBeNull();
  });

  it("drops a removed runner before the start", () => {
    expect(saveEdits(unstarted, { runners: [] }).value.runners).toEqual([]);
  });

  it("soft-deletes removed records once started", () => {
    expect(saveEdits(started, { runners: [], courses: [] }).value).toMatchObject({
      runners: [{ deletedAt: NOW }],
      courses: [{ deletedAt: NOW }],
    });
  });

  it("allows deleting a course whose only run is an undone start", () => {
    const data = buildEventData({ runs: [buildRun({ status: "void" })] });

    expect(saveEdits(data, { courses: [] }).isOk).toBe(true);
  });

  describe("when the event changed while setup was open", () => {
    const withRun = buildEventData({ runs: [buildRun()] });
    const withExtendedLimit = buildEventData({ event: buildEvent({ sessionLimitSec: 3000 }) });

    it("refuses to delete a course that has gained a run", () => {
      expect(saveEdits(started, { courses: [] }, withRun).refusal).toEqual({
        reason: "courseHasRuns",
        courseId: TEST_COURSE_ID,
      });
    });

    it("refuses to delete a runner who has gained a run", () => {
      expect(saveEdits(started, { runners: [] }, withRun).refusal).toEqual({
        reason: "runnerHasRuns",
        runnerId: TEST_RUNNER_ID,
      });
    });

    it("keeps the status and startedAt", () => {
      expect(saveEdits(unstarted, {}, started).value.event).toMatchObject({
        status: "running",
        startedAt: 0,
      });
    });

    it("keeps attendance and readySince of a renamed runner", () => {
      const runner = buildRunner({ attendance: "excused", readySince: 42 });
      const runners = [{ id: TEST_RUNNER_ID, displayName: "Anna", group: null }];

      const result = saveEdits(started, { runners }, buildEventData({ runners: [runner] }));

      expect(result.value.runners).toEqual([{ ...runner, displayName: "Anna" }]);
    });

    it("keeps an extended limit", () => {
      expect(saveEdits(started, {}, withExtendedLimit).value.event.sessionLimitSec).toBe(3000);
    });

    it("prefers a limit that the teacher edited in setup", () => {
      const result = saveEdits(started, { event: { sessionLimitSec: 600 } }, withExtendedLimit);

      expect(result.value.event.sessionLimitSec).toBe(600);
    });

    it("keeps a course that an arriving run restored", () => {
      const initialData = buildEventData({ courses: [buildCourse({ deletedAt: 1 })] });

      expect(saveEdits(initialData, {}, withRun).value.courses).toEqual([buildCourse()]);
    });
  });
});

describe("selectRescoredRuns", () => {
  const data = buildEventData({ runs: [buildRun({ finishedAt: 1000 })] });

  it.each([{ points: 50 }, { thresholdSec: 60 }, { penaltyMode: "none" }, { penaltyPerMin: 5 }])(
    "returns the runs of a course edited with %j",
    (edit) => {
      expect(selectRescoredRuns(data, [buildCourse(edit)])).toEqual(data.runs);
    },
  );

  it("returns nothing for a renamed course", () => {
    expect(selectRescoredRuns(data, [buildCourse({ label: "Blue" })])).toEqual([]);
  });
});
