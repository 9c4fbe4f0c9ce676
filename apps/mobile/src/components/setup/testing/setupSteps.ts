import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { createHostRunRecord } from "@waypick/storage";

import { PHONE, setWindowSize } from "../../../testing/boardSteps";
import { flushUpdates, pressButton, renderApp } from "../../../testing/renderApp";
import { Dashboard } from "../../dashboard/Dashboard";

export const PASTE_BOX = "Paste your class list";

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function openNewEvent() {
  setWindowSize(PHONE);
  const platform = await renderApp();
  await pressButton("New event");
  await fillField("Event name", "Park");
  return platform;
}

export async function openSetup(data) {
  setWindowSize(PHONE);
  const platform = await renderApp({ events: [data] });
  await pressButton(new RegExp(`^${data.event.name}, `));
  await pressButton("Edit setup");
  return platform;
}

/** Returns "name, group" or "name, flag, group" for each row of the visible list or preview. */
export function listRunnerRows() {
  return screen
    .queryAllByLabelText(/^Edit (?!setup)/)
    .map((row) => row.props.accessibilityLabel.replace("Edit ", ""));
}

export function listRunnerNames() {
  return listRunnerRows().map((row) => row.split(",")[0]);
}

/** Commits `run` to the open event, as the host session does for a helper's upsert. */
export async function commitArrivingRun(run) {
  const { hostEvent } = screen.UNSAFE_getByType(Dashboard).props;
  await act(() => hostEvent.commitRunRecords([createHostRunRecord(run)]));
}

export async function pressColumnRole(columnTitle, roleLabel) {
  fireEvent.press(within(screen.getByLabelText(columnTitle)).getByLabelText(roleLabel));
  await flushUpdates();
}
