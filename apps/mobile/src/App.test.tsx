import { act, screen } from "@testing-library/react-native";
import { createMemoryStorage } from "@waypick/fakes";

import { NativeStackView } from "./adapters/NativeStackView";
import { ANA, buildActiveRun, buildLesson, getTile, openBoard, PHONE } from "./testing/boardSteps";
import { pressButton, renderApp } from "./testing/renderApp";

describe("after an error", () => {
  beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  it("restarts from a render error with the recorded times intact", async () => {
    const StackView = jest.fn(NativeStackView);
    await openBoard(buildLesson({ runs: [buildActiveRun(ANA, 60)] }), { adapters: { StackView } });
    await pressButton("Ana, running course A");
    StackView.mockImplementation(() => {
      throw new Error("Injected render error");
    });
    await pressButton("Back");
    StackView.mockImplementation(NativeStackView);

    await pressButton("Restart Waypick");

    await pressButton(/^Timing/);
    expect(getTile("Ana")).toHaveAccessibleName("Ana, ready");
  });

  it("starts again when storage could not be read at start-up", async () => {
    const storage = createMemoryStorage();
    jest.spyOn(storage, "getAllKeys").mockRejectedValueOnce(new Error("Injected read error"));
    await renderApp({ adapters: { storage } });

    await pressButton("Restart Waypick");

    expect(screen.getByText("No events yet")).toBeOnTheScreen();
  });
});

describe("Android's back button", () => {
  it("closes only the sheet opened last", async () => {
    const platform = await openBoard(buildLesson(), { size: PHONE });
    await pressButton("Ana, ready");
    await pressButton("Help");

    act(() => platform.backButton.press());

    expect(screen.getByRole("button", { name: /^Course A,/ })).toBeOnTheScreen();
  });
});
