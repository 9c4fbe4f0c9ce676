import { screen } from "@testing-library/react-native";

import { advanceClock, pressButton, renderApp, TEST_NOW } from "../../testing/renderApp";
import { createConflictStorage } from "./testing/conflictLesson";

async function openConflicts(storage) {
  const adapters = { storage: storage ?? (await createConflictStorage(TEST_NOW)) };
  const platform = await renderApp({ adapters });
  await pressButton(/^Timing: /);
  await pressButton(/to check/i);
  return platform;
}

it("asks each question in plain words, naming the tablet", async () => {
  await openConflicts();

  expect(screen.getByText("Two tablets stopped Leo: 4:58 and 4:21.")).toBeVisible();
  expect(screen.getByText("Blue tablet stopped Mia at 3:52. You voided this run.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Ana: Use C · 5:10" })).toBeVisible();
  expect(screen.getByRole("button", { name: "Omar: Use 5:00" })).toBeVisible();
});

it("keeps an answer across a restart", async () => {
  const { storage } = await openConflicts();

  await pressButton("Leo: Use 4:21");
  screen.unmount();
  await openConflicts(storage);

  expect(screen.queryByText(/Two tablets stopped Leo/)).toBeNull();
  expect(screen.getByRole("button", { name: "Mia: Keep void" })).toBeVisible();
});

it("asks again after Undo", async () => {
  await openConflicts();
  await pressButton("Ana: Keep B · 3:15");

  await pressButton("Undo");

  expect(screen.getByRole("button", { name: "Ana: Use C · 5:10" })).toBeVisible();
});

it("ignores a double tap that lands on the next question", async () => {
  const platform = await openConflicts();

  await pressButton("Leo: Keep 4:58");
  await pressButton("Ana: Keep B · 3:15");
  expect(screen.getByText(/Ana has two runs/)).toBeVisible();

  await advanceClock(platform, 400);
  await pressButton("Ana: Keep B · 3:15");
  expect(screen.queryByText(/Ana has two runs/)).toBeNull();
});

it("does not offer to void a late start whose runner is still out", async () => {
  await openConflicts();

  expect(screen.getAllByRole("button", { name: /^Kenji: / })).toHaveLength(1);
});
