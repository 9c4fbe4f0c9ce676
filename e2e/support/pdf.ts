import type { Page } from "@playwright/test";
import { extractText } from "unpdf";

/** Prints `page` with Chromium, and returns the text of each PDF page on one line. */
export async function printPageTexts(page: Page, scale = 1): Promise<string[]> {
  const pdf = await page.pdf({ preferCSSPageSize: true, scale });
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, " "));
}
