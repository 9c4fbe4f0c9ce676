import { buildRun, createTestId } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { isAnswerAvailable, resolveConflict, undoConflictAnswer } from "./resolveConflict";
import { selectConflicts } from "./selectConflicts";
import {
  buildClockChange,
  buildConflictSource,
  buildSupersededFinish,
} from "./testing/conflictBuilders";

const CONTEXT = { now: 500_000, deviceId: "teacher" };
const FINISHED_RUN = buildRun({ finishedAt: 298_000, lamport: 2 });

function answerFirstConflict(source, answer) {
  return resolveConflict(source, { conflict: selectConflicts(source)[0], answer }, CONTEXT);
}

describe("two finishes", () => {
  const source = buildConflictSource([FINISHED_RUN], [buildSupersededFinish(261_000)]);

  it("keep leaves the run as it is", () => {
    expect(answerFirstConflict(source, "keep")).toEqual({ run: FINISHED_RUN, conflicts: [] });
  });

  it("replace takes the other finish, as a teacher's version", () => {
    expect(answerFirstConflict(source, "replace")).toMatchObject({
      run: { finishedAt: 261_000, lamport: 1002, deviceId: "teacher" },
      conflicts: [],
    });
  });

  it("replace does not ask about a third finish that agreed with the rejected one", () => {
    const conflicts = [buildSupersededFinish(261_000), buildSupersededFinish(297_500, "c")];

    expect(
      answerFirstConflict(buildConflictSource([FINISHED_RUN], conflicts), "replace").conflicts,
    ).toEqual([]);
  });

  it("undo restores the finish and the question, in a newer version", () => {
    const { run } = answerFirstConflict(source, "replace");

    expect(undoConflictAnswer(source.recordsByRunId.get(run.id), run, CONTEXT)).toMatchObject({
      run: { finishedAt: 298_000, lamport: 2002 },
      conflicts: [buildSupersededFinish(261_000)],
    });
  });
});

describe("an overlap", () => {
  const activeRun = buildRun({ id: createTestId(10_001), chosenAt: 5000 });
  const source = buildConflictSource([FINISHED_RUN, activeRun]);

  it("keep voids the active duplicate at the kept finish, so that the decision clock holds", () => {
    expect(answerFirstConflict(source, "keep").run).toMatchObject({
      id: activeRun.id,
      status: "void",
      finishedAt: 298_000,
    });
  });

  it("replace voids the counted run", () => {
    expect(answerFirstConflict(source, "replace").run).toMatchObject({
      id: FINISHED_RUN.id,
      status: "void",
    });
  });
});

describe("a start after the cutoff", () => {
  const source = buildConflictSource([{ ...FINISHED_RUN, isAfterCutoff: true }]);

  it("replace counts it", () => {
    expect(answerFirstConflict(source, "replace").run).toMatchObject({
      status: "finished",
      isAfterCutoff: false,
    });
  });

  it("keep voids it", () => {
    expect(answerFirstConflict(source, "keep").run.status).toBe("void");
  });

  it("cannot be voided while its runner is out", () => {
    const [conflict] = selectConflicts(buildConflictSource([buildRun({ isAfterCutoff: true })]));

    expect(isAnswerAvailable(conflict, "keep")).toBe(false);
  });
});

it("replace takes a clock change out of the time", () => {
  const source = buildConflictSource([FINISHED_RUN], [buildClockChange(298_000, -60_000)]);

  expect(answerFirstConflict(source, "replace")).toMatchObject({
    run: { finishedAt: 238_000 },
    conflicts: [],
  });
});

it("asks about an overlap with a void run only once", () => {
  const voidRun = buildRun({ id: createTestId(10_001), status: "void", finishedAt: 9000 });
  const source = buildConflictSource(
    [FINISHED_RUN, voidRun],
    [{ kind: "voidRunOverlap", deviceId: "a" }],
  );

  expect(answerFirstConflict(source, "keep")).toEqual({ run: FINISHED_RUN, conflicts: [] });
});
