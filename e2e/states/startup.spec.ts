import { expect, test } from "../support/fixtures";

test("start-up while storage is slow", async ({ openApp, captureState }) => {
  const page = await openApp({ readFault: "hangs" });
  await expect(page.getByRole("progressbar", { name: "Loading…" })).toBeVisible();
  await captureState(page, "startup-loading");
});

test("start-up when storage cannot be read", async ({ openApp, captureState }) => {
  const page = await openApp({ readFault: "fails" });
  await expect(page.getByRole("button", { name: "Restart Waypick" })).toBeVisible();
  await captureState(page, "startup-failed");
});
