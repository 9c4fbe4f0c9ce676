import type { Page } from "@playwright/test";
import { CLOCK_OFFSET_KEY, type PreviewOptions } from "@waypick/preview/previewOptions";

import type { PreviewServer } from "./previewServer";

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

export type SafeAreaInsets = { top: number; bottom: number };

/** The status bar and home indicator of a phone with a notch. */
export const PHONE_INSETS = { top: 47, bottom: 34 };

export type DeviceOptions = PreviewOptions & {
  deviceName?: string;
  fontScale?: number;
  insets?: SafeAreaInsets;
};

export async function loadPreview(
  page: Page,
  server: PreviewServer,
  { deviceName = "Tablet", fontScale = 1, insets, ...options }: DeviceOptions = {},
): Promise<void> {
  const previewOptions = JSON.stringify({ relayUrl: server.relayUrl, ...options });
  await page.addInitScript(`window.previewOptions = JSON.parse(${JSON.stringify(previewOptions)})`);

  const cdp = await page.context().newCDPSession(page);
  await cdp.send("Page.setFontSizes", { fontSizes: { standard: 16 * fontScale } });
  if (insets) await cdp.send("Emulation.setSafeAreaInsetsOverride", { insets });

  // The dev server's hot reload would restart the app in the middle of a test.
  if (process.env.PREVIEW_URL) await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await page.goto(`${server.url}/?device=${encodeURIComponent(deviceName)}`);
}

/** Moves the device's clocks forward. The offset survives a reload. */
export async function advanceClock(page: Page, durationMs: number): Promise<void> {
  await page.evaluate(
    ({ key, deltaMs }) =>
      localStorage.setItem(key, String(Number(localStorage.getItem(key)) + deltaMs)),
    { key: CLOCK_OFFSET_KEY, deltaMs: durationMs },
  );
}

export async function setFaults(page: Page, faults: PreviewOptions): Promise<void> {
  await page.evaluate(
    (changes) => void Object.assign(window.previewOptions ?? {}, changes),
    faults,
  );
}
