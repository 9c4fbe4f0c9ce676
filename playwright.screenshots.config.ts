import { defineConfig } from "@playwright/test";

import { PHONE, TABLET } from "./e2e/support/device";
import type { ProjectOptions } from "./e2e/support/fixtures";
import baseConfig from "./playwright.config";

const FLAT_SCREEN_INSETS = { top: 24, bottom: 20 };

const DEVICES = {
  "small-phone": { viewport: { width: 360, height: 740 }, insets: FLAT_SCREEN_INSETS },
  phone: { viewport: PHONE },
  "tablet-portrait": {
    viewport: { width: TABLET.height, height: TABLET.width },
    insets: FLAT_SCREEN_INSETS,
  },
  tablet: { viewport: TABLET, insets: FLAT_SCREEN_INSETS },
};

export default defineConfig<ProjectOptions>({
  ...baseConfig,
  testDir: "e2e/states",
  use: { ...baseConfig.use, screenshotDirectory: ".output/screenshots" },
  projects: [
    ...Object.entries(DEVICES).flatMap(([name, device]) =>
      (["light", "dark"] as const).map((colorScheme) => ({
        name: `${name}-${colorScheme}`,
        use: { ...device, colorScheme },
      })),
    ),
    { name: "phone-large-text", use: { viewport: PHONE, fontScale: 2 } },
  ],
});
