import type { EventData } from "@waypick/domain";
import { createSampleTerm } from "@waypick/fakes";
import { createBackupText, createEventSnapshot } from "@waypick/storage";

import { expect, test } from "../support/fixtures";
import { openSettings, pickBackupFile } from "../support/settingsSteps";

function buildBackupText(events: EventData[]): string {
  const result = createBackupText(events.map(createEventSnapshot), Date.now());
  if (!result.isOk) throw new Error(`createBackupText refused: ${result.refusal.reason}`);
  return result.value;
}

test("settings", async ({ openApp, captureState }) => {
  const events = createSampleTerm(Date.now());
  const backupEvents = events.map((data, index) =>
    index === 3 ? { ...data, event: { ...data.event, gradeMax: 100 } } : data,
  );
  const page = await openApp({ events: events.slice(0, 5) });
  await openSettings(page);
  await captureState(page, "settings");

  await page.getByRole("button", { name: "Back up events" }).click();
  await captureState(page, "settings-backup");
  await page.getByRole("button", { name: "Close" }).click();

  await pickBackupFile(page, buildBackupText(backupEvents));
  await expect(page.getByText("As a copy").first()).toBeVisible();
  await captureState(page, "settings-restore-preview");

  await page.getByRole("button", { name: "Add 3 events" }).click();
  await page.getByText("3 events restored.").scrollIntoViewIfNeeded();
  await captureState(page, "settings-restored");

  await page.getByLabel("Device name").fill("");
  await pickBackupFile(page, "Ana;6B");
  await page.getByText("Nothing was restored").scrollIntoViewIfNeeded();
  await captureState(page, "settings-bad-input");

  await page.getByRole("button", { name: "Help" }).click();
  await captureState(page, "settings-help");
});

test("settings: French", async ({ openApp, captureState }) => {
  const page = await openApp({ events: createSampleTerm(Date.now()) });
  await openSettings(page);

  await page.getByRole("radio", { name: "Français" }).click();
  await captureState(page, "settings-french");

  await page.getByRole("button", { name: "Retour" }).click();
  await captureState(page, "events-french");
});
