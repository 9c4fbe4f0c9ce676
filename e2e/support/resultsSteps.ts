import type { Locator, Page } from "@playwright/test";

import { openDashboard } from "./eventsSteps";

/** From the events list. */
export async function openResults(page: Page, eventName: string): Promise<void> {
  await openDashboard(page, eventName);
  await page.getByRole("button", { name: /^(Results|Résultats)$/ }).click();
}

export function getRankingRow(page: Page, runnerName: string): Locator {
  return page.getByRole("button", { name: `${runnerName}, ` });
}
