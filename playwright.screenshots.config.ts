import { defineConfig } from "@playwright/test";

import { PHONE, TABLET } from "./e2e/support/device";
import type { ProjectOptions } from "./e2e/support/fixtures";
import baseConfig from "./playwright.config";

const VIEWPORTS = {
  "small-phone": { width: 360, height: 740 },
  phone: PHONE,
  "tablet-portrait": { width: TABLET.height, height: TABLET.width },
  tablet: TABLET,
};

export default defineConfig<ProjectOptions>({
  ...baseConfig,
  testDir: "e2e/states",
  use: { ...baseConfig.use, screenshotDirectory: ".output/screenshots" },
  projects: [
    ...Object.entries(VIEWPORTS).flatMap(([name, viewport]) =>
      (["light", "dark"] as const).map((colorScheme) => ({
        name: `${name}-${colorScheme}`,
        use: { viewport, colorScheme },
      })),
    ),
    { name: "phone-large-text", use: { viewport: PHONE, fontScale: 2 } },
  ],
});
