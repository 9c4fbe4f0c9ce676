import { generateEventData } from "@waypick/fakes";

import { setFaults } from "../support/device";
import { openExport } from "../support/exportSteps";
import { expect, test } from "../support/fixtures";
import { openResults } from "../support/resultsSteps";

async function openExportOf(openApp, data) {
  const page = await openApp({ events: [data] });
  await openResults(page, data.event.name);
  await openExport(page);
  await expect(page.getByRole("button", { name: "Share PDF" })).toBeVisible();
  return page;
}

test("export of a closed lesson", async ({ openApp, captureState }) => {
  const page = await openExportOf(openApp, generateEventData({ seed: 4, now: Date.now() }));
  await captureState(page, "export-pdf");

  await page.getByRole("button", { name: "Help" }).click();
  await captureState(page, "export-help");
  await page.getByRole("button", { name: "Close" }).last().click();

  await page.getByRole("radio", { name: "One row per runner" }).click();
  await captureState(page, "export-csv");

  const shareButton = page.getByRole("button", { name: "Share CSV" });
  await setFaults(page, { sharingFault: "fails" });
  await shareButton.click();
  await expect(page.getByRole("alert")).toContainText("could not be shared");
  await captureState(page, "export-failed");

  await setFaults(page, { sharingFault: "unavailable" });
  await shareButton.click();
  await expect(page.getByRole("alert")).toContainText("not available");
  await captureState(page, "export-unavailable");

  await setFaults(page, { sharingFault: "hangs" });
  await shareButton.click();
  await expect(page.getByRole("button", { name: "Preparing CSV…" })).toBeDisabled();
  await captureState(page, "export-working");
});

test("provisional export with the longest texts", async ({ openApp, captureState }) => {
  const data = generateEventData({
    seed: 4,
    now: Date.now(),
    status: "running",
    activeRunCount: 3,
    hasLongestTexts: true,
  });
  const page = await openExportOf(openApp, data);
  await captureState(page, "export-provisional");

  await page.getByRole("radio", { name: "One row per run · CSV" }).click();
  await page.getByText("rows in the file").scrollIntoViewIfNeeded();
  await captureState(page, "export-runs-longest");
});
