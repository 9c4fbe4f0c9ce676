import { expect, type Locator, type Page } from "@playwright/test";

/** `name` is the runner's full name. */
export function getTile(page: Page, name: string): Locator {
  return page.getByRole("button", { name: new RegExp(`^${name},`) });
}

export function getCourseOption(page: Page, courseLabel: string): Locator {
  return page.getByRole("button", { name: new RegExp(`^Course ${courseLabel},`) });
}

/** From the events list, opens the board of the one running event. */
export async function openLiveBoard(page: Page): Promise<void> {
  await page.getByRole("button", { name: /^Timing: / }).click();
}

export async function startRun(page: Page, name: string, courseLabel: string): Promise<void> {
  await getTile(page, name).click();
  await getCourseOption(page, courseLabel).click();
  await expect(getTile(page, name)).toHaveAccessibleName(/, running course/);
}

export async function finishRun(page: Page, name: string): Promise<void> {
  await getTile(page, name).click();
  await expect(getTile(page, name)).toHaveAccessibleName(/, (ready|done)$/);
}

/** Presses a session action: in the menu, or beside it on a tablet. */
export async function pressSessionAction(page: Page, name: string): Promise<void> {
  const button = page.getByRole("button", { name });
  if (!(await button.isVisible())) await page.getByRole("button", { name: "More actions" }).click();
  await button.click();
}

/** Opens Still out and Just back on a phone. A tablet always shows them. */
export async function showRunLists(page: Page): Promise<void> {
  const strip = page.getByRole("button", { name: /Show who is still out$/ });
  const list = page.getByRole("region", { name: "Still out" });
  await expect(strip.or(list)).toBeVisible();
  if (await strip.isVisible()) await strip.click();
}
