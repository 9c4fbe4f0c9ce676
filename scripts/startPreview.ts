import { DEFAULT_RELAY_PORT } from "@waypick/preview/previewOptions";
import { startRelayServer } from "@waypick/preview/relay/relayServer";

import { runExpo } from "./expoCli";

const PREVIEW_PORT = 8081;

async function startPreview(): Promise<void> {
  const relay = await startRelayServer(DEFAULT_RELAY_PORT);
  const origin = `http://localhost:${PREVIEW_PORT}`;
  console.log(`
Waypick preview. The first page load compiles the app and can take two minutes.

  ${origin}/                 A fresh install
  ${origin}/?device=sample   A term of sample events, one of them running
  ${origin}/?device=helper   Another device, with its own storage (any name works)
`);
  try {
    await runExpo("dev/preview", ["start", "--web", "--localhost", "--port", String(PREVIEW_PORT)]);
  } finally {
    await relay.close();
  }
}

void startPreview();
