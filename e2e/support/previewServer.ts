import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { startRelayServer } from "@waypick/preview/relay/relayServer";
import sirv from "sirv";

export const PREVIEW_EXPORT_DIRECTORY = "dev/preview/.output/export";

export type PreviewServer = { url: string; relayUrl: string; close(): Promise<void> };

/**
 * Serves the preview's static export, and a TCP relay, on free loopback ports.
 * `PREVIEW_URL` points at a running `npm run dev` instead of the export.
 */
export async function startPreviewServer(): Promise<PreviewServer> {
  const relay = await startRelayServer(0);
  const server = createServer(sirv(PREVIEW_EXPORT_DIRECTORY, { dev: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: process.env.PREVIEW_URL ?? `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    relayUrl: relay.url,
    async close() {
      server.close();
      server.closeAllConnections();
      await relay.close();
    },
  };
}
