import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { Server } from "socket.io";

export type StandInMode =
  | { type: "normal" }
  /** Delivers each event from a client after `delayMs`. */
  | { type: "delay"; delayMs: number }
  /** Discards each event from a client. The connection stays open. */
  | { type: "drop" }
  /** Closes every connection and rejects new ones. */
  | { type: "refuse" };

export type SocketIoStandIn = {
  server: Server;
  port: number;
  setMode(mode: StandInMode): void;
  close(): Promise<void>;
};

/** Starts the real `socket.io` server on a free port of 127.0.0.1, with switchable faults. */
export async function startSocketIoStandIn(): Promise<SocketIoStandIn> {
  let mode: StandInMode = { type: "normal" };
  const httpServer = createServer();
  const server = new Server(httpServer, {
    transports: ["websocket"],
    serveClient: false,
    allowRequest: (_request, respond) => respond(null, mode.type !== "refuse"),
  });
  server.on("connection", (socket) => {
    socket.use((_event, deliverEvent) => {
      if (mode.type === "delay") setTimeout(deliverEvent, mode.delayMs);
      else if (mode.type === "normal") deliverEvent();
    });
  });
  await once(httpServer.listen(0, "127.0.0.1"), "listening");

  return {
    server,
    port: (httpServer.address() as AddressInfo).port,
    setMode(nextMode) {
      mode = nextMode;
      if (mode.type !== "refuse") return;
      for (const socket of server.sockets.sockets.values()) socket.conn.close();
    },
    close: () => server.close(),
  };
}
