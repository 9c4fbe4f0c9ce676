import type { Locator, Page } from "@playwright/test";

/** The card of an event in the events list. Its label continues with the date and the status. */
export function getEventCard(page: Page, eventName: string): Locator {
  return page.getByRole("button", { name: `${eventName}, ` }).first();
}

export async function openDashboard(page: Page, eventName: string): Promise<void> {
  await getEventCard(page, eventName).click();
}

export async function openEventMenu(page: Page, eventName: string): Promise<void> {
  await page.getByRole("button", { name: `Actions for ${eventName}` }).click();
}

export async function swipeEventCard(page: Page, eventName: string): Promise<void> {
  const card = getEventCard(page, eventName);
  await card.scrollIntoViewIfNeeded();
  const box = await card.boundingBox();
  if (!box) throw new Error(`the card of eventName ${eventName} is not visible`);
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width - 10, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 220, y, { steps: 8 });
  await page.mouse.up();
}
