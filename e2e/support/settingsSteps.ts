import type { Page } from "@playwright/test";

export async function openSettings(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Settings" }).click();
}

export async function pickBackupFile(page: Page, text: string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Restore a backup" }).click();
  const file = { name: "Waypick-backup.json", mimeType: "application/json" };
  await (await fileChooser).setFiles({ ...file, buffer: Buffer.from(text) });
}
