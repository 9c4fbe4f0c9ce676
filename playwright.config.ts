import { defineConfig } from "@playwright/test";

import { getLaunchOptions } from "./e2e/support/chromium";
import { PHONE } from "./e2e/support/device";

export default defineConfig({
  testDir: "e2e",
  outputDir: ".output/playwright",
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: getLaunchOptions(),
    viewport: PHONE,
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
