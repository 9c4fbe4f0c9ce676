import { parseArgs } from "node:util";

import { generateEventData } from "@waypick/fakes";
import { DEFAULT_PORT } from "@waypick/socket-server";

import { startLoopbackHost } from "./loopbackHost";

function readOptions(): { port: number; joinCode: string } {
  const { port, code } = parseArgs({
    options: {
      port: { type: "string", default: String(DEFAULT_PORT) },
      code: { type: "string", default: "1234" },
    },
  }).values;
  if (!/^\d+$/.test(port) || Number(port) > 65_535) {
    throw new RangeError(`--port "${port}" is not an integer from 0 to 65535`);
  }
  if (!/^\d{4}$/.test(code)) throw new RangeError(`--code "${code}" is not four digits`);
  return { port: Number(port), joinCode: code };
}

async function main(): Promise<void> {
  const options = readOptions();
  const data = generateEventData({
    seed: 1,
    now: Date.now(),
    status: "running",
    runCount: 0,
    eventOverrides: { sessionLimitSec: null },
  });
  const { hostEvent, port } = await startLoopbackHost({ data, ...options });
  console.log(`Hosting "${data.event.name}" at 127.0.0.1:${port} with code ${options.joinCode}`);

  hostEvent.subscribeToWrites((write) => {
    for (const { run } of write.type === "runs" ? write.records : []) {
      const runner = data.runners.find(({ id }) => id === run.runnerId);
      console.log(`${runner?.displayName}: ${run.status} (lamport ${run.lamport})`);
    }
  });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
