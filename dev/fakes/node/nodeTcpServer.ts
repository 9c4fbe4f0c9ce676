import { once } from "node:events";
import { type AddressInfo, createServer, type Socket } from "node:net";

import type { TcpConnection, TcpServer } from "@waypick/platform";

/** A `TcpServer` on `node:net`, bound to 127.0.0.1. Port 0 selects a free port. */
export function createNodeTcpServer(): TcpServer {
  return {
    async listen(port, onConnection) {
      const sockets = new Set<Socket>();
      const server = createServer({ noDelay: true }, (socket) => {
        sockets.add(socket);
        socket.on("close", () => sockets.delete(socket));
        onConnection(createConnection(socket));
      });
      await once(server.listen(port, "127.0.0.1"), "listening");
      return {
        port: (server.address() as AddressInfo).port,
        close: () =>
          new Promise((resolve) => {
            server.close(() => resolve());
            for (const socket of sockets) socket.destroy();
          }),
      };
    },
  };
}

function createConnection(socket: Socket): TcpConnection {
  socket.on("error", () => socket.destroy());
  return {
    remoteAddress: socket.remoteAddress ?? "",
    write(bytes, onFlushed) {
      if (socket.writable) socket.write(bytes, () => onFlushed());
    },
    close: () => socket.destroy(),
    onData: (listener) => socket.on("data", listener),
    onClose: (listener) => socket.once("close", () => listener()),
  };
}
