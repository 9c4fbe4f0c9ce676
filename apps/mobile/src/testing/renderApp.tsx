import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createFakeAdapters } from "@waypick/fakes";
import { writeEvents } from "@waypick/storage";

import { App } from "../App";
import { NativeDatePicker } from "../adapters/NativeDatePicker";
import { NativeStackView } from "../adapters/NativeStackView";
import { TICK_INTERVAL_MS } from "../components/common/ticker";

/** Tuesday 12 January 2027, 10:00 local time. */
export const TEST_NOW = new Date(2027, 0, 12, 10).getTime();

/** Runs pending promises, and the timers due within `durationMs`. */
export async function flushUpdates(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on an in-memory device that holds `events`, under fake timers. */
export async function renderApp({ events = [], now = TEST_NOW, adapters = {} } = {}) {
  jest.useFakeTimers();
  const platform = {
    ...createFakeAdapters(now),
    DatePicker: NativeDatePicker,
    StackView: NativeStackView,
    useFontScale: () => 1,
    ...adapters,
  };
  if (events.length > 0) await writeEvents(platform.storage, events);
  render(<App platform={platform} />);
  await flushUpdates();
  return platform;
}

export async function pressButton(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Moves the device's clock by `durationMs`, then lets one tick run. */
export async function advanceClock(platform, durationMs) {
  platform.clock.advance(durationMs);
  await flushUpdates(TICK_INTERVAL_MS);
}
