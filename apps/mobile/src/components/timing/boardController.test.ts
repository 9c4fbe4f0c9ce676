import { indexById } from "@waypick/domain";
import { buildEventData, buildRun, TEST_RUNNER_ID } from "@waypick/fakes";
import { createStore } from "zustand/vanilla";

import { createBoardController } from "./boardController";

/** A helper's board: it has no `onPressAbsentRunner`. */
function createHelperBoard(data) {
  const store = createStore(() => data);
  const session = {
    store,
    deviceId: "helper",
    getTimeMs: () => 60_000,
    async commitRunChanges(changes) {
      const runsById = indexById([...store.getState().runs, ...changes.map(({ run }) => run)]);
      store.setState({ runs: [...runsById.values()] });
    },
  };
  const haptics = { play: jest.fn() };
  return { store, board: createBoardController({ session, visibleRunnerIds: null, haptics }) };
}

describe("createBoardController", () => {
  it("leaves a run alone when Undo follows another device's change to it", () => {
    const { store, board } = createHelperBoard(buildEventData({ runs: [buildRun()] }));
    board.pressRunner(TEST_RUNNER_ID);
    store.setState({ runs: [buildRun({ status: "void", finishedAt: 60_000, lamport: 1002 })] });

    board.undoLastAction();

    expect(store.getState().runs).toMatchObject([{ status: "void" }]);
    expect(board.uiStore.getState().notice).toMatchObject({ reason: "runChanged" });
  });

  it("tells a helper that an absent runner cannot start", () => {
    const data = buildEventData();
    const runners = [{ ...data.runners[0], attendance: "absent" }];
    const { board } = createHelperBoard({ ...data, runners });

    board.pressRunner(TEST_RUNNER_ID);

    expect(board.uiStore.getState()).toMatchObject({
      decidingRunnerId: null,
      notice: { reason: "runnerNotPresent" },
    });
  });
});
