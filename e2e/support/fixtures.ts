import { test as base, expect, type Page } from "@playwright/test";
import axe from "axe-core";

import { type DeviceOptions, loadPreview, PHONE_INSETS, type SafeAreaInsets } from "./device";
import { type PreviewServer, startPreviewServer } from "./previewServer";

export type ProjectOptions = {
  fontScale: number;
  insets: SafeAreaInsets;
  /** Where `captureState` writes. When null it runs the accessibility audit instead. */
  screenshotDirectory: string | null;
};

type TestFixtures = ProjectOptions & {
  /** Loads the app in the test's own page. */
  openApp: (options?: DeviceOptions) => Promise<Page>;
  /** Loads the app in a new browser context, as a further device. */
  openDevice: (options?: DeviceOptions) => Promise<Page>;
  captureState: (page: Page, stateName: string) => Promise<void>;
};

const SETTLE_TIME_MS = 350;

/** axe omits clipped text, so it misreads the label of a control that a list's edge cuts. */
const LABEL_RULE_ID = "label-content-name-mismatch";

async function hasLabelViolationInView(page: Page, selector: string): Promise<boolean> {
  await page.locator(selector).evaluate((element) => element.scrollIntoView({ block: "nearest" }));
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify(selector)}, { runOnly: ["${LABEL_RULE_ID}"] })`,
  );
  return violations.length > 0;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate("'axe' in window"))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ resultTypes: ['violations'] })",
  );
  const descriptions: string[] = [];
  for (const { id, impact, nodes } of violations) {
    if (impact !== "serious" && impact !== "critical") continue;
    for (const { target, html } of nodes) {
      if (id === LABEL_RULE_ID && !(await hasLabelViolationInView(page, String(target)))) continue;
      descriptions.push(`${id}: ${html.slice(0, 240)}`);
    }
  }
  return descriptions;
}

export const test = base.extend<TestFixtures, { previewServer: PreviewServer }>({
  fontScale: [1, { option: true }],
  insets: [PHONE_INSETS, { option: true }],
  screenshotDirectory: [null, { option: true }],

  previewServer: [
    // Playwright requires a destructuring pattern as a fixture's first parameter.
    async ({ browserName: _browserName }, use) => {
      const server = await startPreviewServer();
      await use(server);
      await server.close();
    },
    { scope: "worker" },
  ],

  openApp: async ({ page, previewServer, fontScale, insets }, use) => {
    await use(async (options) => {
      await loadPreview(page, previewServer, { fontScale, insets, ...options });
      return page;
    });
  },

  openDevice: async ({ browser, previewServer, fontScale, insets }, use) => {
    const pages: Page[] = [];
    await use(async (options) => {
      const page = await browser.newPage();
      pages.push(page);
      await loadPreview(page, previewServer, { fontScale, insets, ...options });
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },

  captureState: async ({ screenshotDirectory }, use, testInfo) => {
    await use(async (page, stateName) => {
      if (screenshotDirectory === null) {
        expect.soft(await findSeriousViolations(page), stateName).toEqual([]);
        return;
      }
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({
        path: `${screenshotDirectory}/${testInfo.project.name}/${stateName}.png`,
      });
    });
  },
});

export { expect };
