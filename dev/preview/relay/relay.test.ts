import { once } from "node:events";
import { connect } from "node:net";

import type { TcpServer } from "@waypick/platform";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { WebSocket } from "ws";

import { decodeRelayMessage } from "./relayMessage";
import { type RelayServer, startRelayServer } from "./relayServer";
import { createRelayTcpServer } from "./relayTcpServer";

vi.stubGlobal("WebSocket", WebSocket);

let relay: RelayServer;
let tcpServer: TcpServer;

beforeEach(async () => {
  relay = await startRelayServer(0);
  tcpServer = createRelayTcpServer(relay.url);
});

afterEach(() => relay.close());

it("passes bytes in both directions, and closes after the flush", async () => {
  const { port } = await tcpServer.listen(0, (connection) =>
    connection.onData((chunk) => connection.write(chunk, connection.close)),
  );
  const client = connect(port, "127.0.0.1");

  client.write(Uint8Array.of(0, 255, 7));

  expect([...Buffer.concat(await client.toArray())]).toEqual([0, 255, 7]);
});

it("reports a client's close", async () => {
  const onClose = vi.fn();
  const { port } = await tcpServer.listen(0, (connection) => connection.onClose(onClose));

  connect(port, "127.0.0.1").end();

  await vi.waitFor(() => expect(onClose).toHaveBeenCalledTimes(1), 10_000);
});

it("rejects a port that another tab holds", async () => {
  const { port } = await tcpServer.listen(0, () => {});

  await expect(tcpServer.listen(port, () => {})).rejects.toThrow(`could not bind port ${port}`);
});

it("frees the port before close() resolves", async () => {
  const listener = await tcpServer.listen(0, () => {});

  await listener.close();

  expect((await tcpServer.listen(listener.port, () => {})).port).toBe(listener.port);
});

it("frees the port of a tab that goes away", async () => {
  const tab = new WebSocket(`${relay.url}/0`);
  tab.binaryType = "arraybuffer";
  const port = decodeRelayMessage((await once(tab, "message"))[0]).id;

  tab.terminate();

  const listener = await vi.waitFor(() => tcpServer.listen(port, () => {}), 10_000);
  expect(listener.port).toBe(port);
});

it("refuses a page that is not served from loopback", async () => {
  const tab = new WebSocket(`${relay.url}/0`, { origin: "https://example.test" });

  expect((await once(tab, "error"))[0].message).toContain("401");
});
