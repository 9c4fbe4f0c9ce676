import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { createNodeTcpServer } from "@waypick/fakes/node/nodeTcpServer";
import type { TcpConnection } from "@waypick/platform";
import { type WebSocket, WebSocketServer } from "ws";

import { decodeRelayMessage, encodeRelayMessage } from "./relayMessage";

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export type RelayServer = {
  /** The argument for `createRelayTcpServer`. */
  url: string;
  close(): Promise<void>;
};

/**
 * Listens on TCP ports of 127.0.0.1 on behalf of browser tabs, which cannot. A tab asks for a port
 * by connecting to `<url>/<port>`, and holds it until it disconnects. Port 0 selects a free port.
 */
export async function startRelayServer(port: number): Promise<RelayServer> {
  const server = new WebSocketServer({
    host: "127.0.0.1",
    port,
    // Any website can open a WebSocket to loopback; only the preview may bind ports.
    verifyClient: ({ origin }: { origin?: string }) =>
      origin === undefined || LOOPBACK_ORIGIN_PATTERN.test(origin),
  });
  server.on("connection", (tab, request) => {
    tab.on("error", () => tab.terminate());
    relayPort(tab, Number(request.url?.slice(1))).catch(() => tab.close());
  });
  await once(server, "listening");

  return {
    url: `ws://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        for (const tab of server.clients) tab.terminate();
      }),
  };
}

async function relayPort(tab: WebSocket, port: number): Promise<void> {
  const connectionsById = new Map<number, TcpConnection>();
  let nextConnectionId = 0;
  const tabClosed = new Promise((resolve) => tab.once("close", resolve));

  const listener = await createNodeTcpServer().listen(port, (connection) => {
    const id = nextConnectionId++;
    connectionsById.set(id, connection);
    tab.send(encodeRelayMessage("accepted", id, Buffer.from(connection.remoteAddress)));
    connection.onData((chunk) => tab.send(encodeRelayMessage("data", id, chunk)));
    connection.onClose(() => {
      connectionsById.delete(id);
      tab.send(encodeRelayMessage("close", id));
    });
  });

  tab.binaryType = "arraybuffer";
  tab.on("message", (buffer: ArrayBuffer) => {
    const { type, id, payload } = decodeRelayMessage(buffer);
    const connection = connectionsById.get(id);
    if (type === "data")
      connection?.write(payload, () => tab.send(encodeRelayMessage("flushed", id)));
    else if (type === "close") connection?.close();
    // The port is released first, so that the tab can bind it again as soon as it sees the close.
    else if (type === "stop") void listener.close().then(() => tab.close());
  });
  tab.send(encodeRelayMessage("listening", listener.port));

  await tabClosed;
  await listener.close();
}
