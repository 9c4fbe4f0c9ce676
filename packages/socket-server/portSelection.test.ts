import { expect, it } from "vitest";

import { listenOnFreePort } from "./portSelection";

function createTcpServer(isPortBusy) {
  return {
    async listen(port) {
      if (isPortBusy(port)) throw new Error("bind failed");
      return { port };
    },
  };
}

it.each([
  ["the default port at first", null, [], 47800],
  ["the last bound port before the default", 47805, [], 47805],
  ["the default port when the last one is busy", 47805, [47805], 47800],
  ["the next port while ports are busy", null, [47800, 47801], 47802],
])("binds %s", async (_description, lastPort, busyPorts, expectedPort) => {
  const tcpServer = createTcpServer((port) => busyPorts.includes(port));

  expect((await listenOnFreePort(tcpServer, lastPort, () => {})).port).toBe(expectedPort);
});

it("rejects when every port is busy", async () => {
  const tcpServer = createTcpServer(() => true);

  await expect(listenOnFreePort(tcpServer, null, () => {})).rejects.toThrow("47800, 47801");
});
