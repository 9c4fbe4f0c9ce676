import type { Page } from "@playwright/test";

type CourseFields = { points: string; threshold: string; penaltyPerMin?: string };

export async function openSetupTab(
  page: Page,
  name: "Runners" | "Courses" | "Scoring",
): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

/** Opens setup from the events list, and names the event. */
export async function openNewEvent(page: Page, eventName: string): Promise<void> {
  await page.getByRole("button", { name: "New event" }).click();
  await page.getByRole("textbox", { name: "Event name" }).fill(eventName);
}

export async function fillPasteBox(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox", { name: "Paste your class list" }).fill(text);
}

export async function addRunners(page: Page, text: string): Promise<void> {
  await fillPasteBox(page, text);
  await page.getByRole("button", { name: /^Add \d+ runners?$/ }).click();
}

export async function addCourse(page: Page, course: CourseFields): Promise<void> {
  await openSetupTab(page, "Courses");
  await page.getByRole("button", { name: /^Add course \S/ }).click();
  await page.getByRole("textbox", { name: "Points", exact: true }).fill(course.points);
  await page.getByRole("textbox", { name: "Threshold time" }).fill(course.threshold);
  if (course.penaltyPerMin !== undefined) {
    await page.getByRole("radio", { name: "Per minute" }).click();
    await page.getByRole("textbox", { name: "Points lost per minute" }).fill(course.penaltyPerMin);
  }
  await page.getByRole("button", { name: "Add course", exact: true }).click();
}

export async function saveSetup(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Save", exact: true }).click();
}
