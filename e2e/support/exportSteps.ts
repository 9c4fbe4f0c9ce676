import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";
import Papa from "papaparse";

import { printPageTexts } from "./pdf";

/** From Results. */
export async function openExport(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Export" }).click();
}

/** From Export, downloads a CSV and returns its rows by header. */
export async function exportCsv(
  page: Page,
  format: "One row per runner" | "One row per run",
): Promise<Record<string, string>[]> {
  await page.getByRole("radio", { name: `${format} · CSV` }).click();
  const downloadPromise = page.waitForEvent("download");
  await page.getByRole("button", { name: "Share CSV" }).click();
  const text = await readFile(await (await downloadPromise).path(), "utf8");
  return Papa.parse<Record<string, string>>(text, { header: true }).data;
}

/** Presses a button that shares a PDF, then prints the HTML that the preview opens in a new tab. */
export async function exportPdfText(page: Page, buttonName: string): Promise<string> {
  const popupPromise = page.waitForEvent("popup");
  await page.getByRole("button", { name: buttonName }).click();
  const popup = await popupPromise;
  await popup.getByRole("heading", { level: 1 }).waitFor();
  const pageTexts = await printPageTexts(popup);
  await popup.close();
  return pageTexts.join(" ");
}
