import type { Locator, Page } from "@playwright/test";
import { createNodeTcpServer } from "@waypick/fakes/node/nodeTcpServer";
import { encodeValue } from "@waypick/storage";

import { test as base, expect } from "./fixtures";
import { type NetworkLink, startNetworkLink } from "./networkLink";

type JoinDetails = { address: string; code: string };

type SyncFixtures = {
  /** A free port, and the storage that makes a host bind it, so that parallel tests never meet. */
  hostPort: { port: number; storageEntries: [string, string][] };
  /** A switchable route to `hostPort`. */
  link: NetworkLink;
};

export const test = base.extend<SyncFixtures>({
  hostPort: async ({ browserName: _browserName }, use) => {
    const { port, close } = await createNodeTcpServer().listen(0, () => {});
    await close();
    await use({ port, storageEntries: [["hostPort", encodeValue(port)]] });
  },
  link: async ({ hostPort }, use) => {
    const link = await startNetworkLink(hostPort.port);
    await use(link);
    link.close();
  },
});

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

/** From the dashboard. */
export async function startHosting(host: Page): Promise<JoinDetails> {
  await host.getByRole("switch", { name: "Start hosting" }).click();
  const address = host.getByTestId("host-address");
  await expect(address).toHaveText(/^127/);
  return {
    address: await address.innerText(),
    code: await host.getByTestId("join-code").innerText(),
  };
}

export async function submitJoinForm(helper: Page, { address, code }: JoinDetails): Promise<void> {
  await helper.getByRole("textbox", { name: "Host address" }).fill(address);
  await helper.getByRole("textbox", { name: "Join code" }).fill(code);
  await getButton(helper, /^(Join|Try again)$/).click();
}

/** From the events list to the helper's board. */
export async function joinSession(helper: Page, details: JoinDetails): Promise<void> {
  await getButton(helper, "Join a session").click();
  await submitJoinForm(helper, details);
  await getButton(helper, "Open timing").click();
  await expect(getButton(helper, "Synced")).toBeVisible();
}
