import type { TcpConnection } from "@waypick/platform";

import { isEngineTarget, startEngineSession } from "./engineSession";
import { DEFAULT_LIMITS, type EndpointLimits } from "./limits";
import type { ServerSocket, SocketMiddleware, SocketServer } from "./serverTypes";
import { startSocketSession } from "./socketSession";
import { serveWebSocket } from "./webSocket/webSocketConnection";

/** Owns no port, so that one endpoint outlives the listeners that feed it connections. */
export type SocketEndpoint = SocketServer & {
  acceptConnection(connection: TcpConnection): void;
};

export function createSocketEndpoint(limitOverrides: Partial<EndpointLimits> = {}): SocketEndpoint {
  const limits = { ...DEFAULT_LIMITS, ...limitOverrides };
  const middlewares: SocketMiddleware[] = [];
  const connectionListeners: ((socket: ServerSocket) => void)[] = [];
  let openConnectionCount = 0;
  let acceptedConnectionCount = 0;

  function runMiddlewares(socket: ServerSocket, done: (error?: Error) => void, index = 0): void {
    const middleware = middlewares[index];
    if (!middleware) {
      done();
      return;
    }
    middleware(socket, (error) => (error ? done(error) : runMiddlewares(socket, done, index + 1)));
  }

  function acceptConnection(connection: TcpConnection): void {
    if (openConnectionCount >= limits.maxConnectionCount) {
      connection.close();
      return;
    }
    openConnectionCount++;
    // A counter is safe: without polling or upgrades, a session id grants access to nothing.
    const sessionId = String(++acceptedConnectionCount);
    const connectTimer = setTimeout(() => connection.close(), limits.connectTimeoutMs);
    connection.onClose(() => {
      openConnectionCount--;
      clearTimeout(connectTimer);
    });

    const socketOptions = {
      socketId: sessionId,
      remoteAddress: connection.remoteAddress,
      authorizeSocket: runMiddlewares,
      onConnection(socket: ServerSocket): void {
        clearTimeout(connectTimer);
        for (const listener of connectionListeners) listener(socket);
      },
    };
    serveWebSocket(connection, {
      limits,
      isTargetAccepted: isEngineTarget,
      createHandler: (webSocket) =>
        startEngineSession(webSocket, {
          sessionId,
          limits,
          createHandler: (channel) => startSocketSession(channel, socketOptions),
        }),
    });
  }

  return {
    acceptConnection,
    use: (middleware) => middlewares.push(middleware),
    on: (_eventName, listener) => connectionListeners.push(listener),
  };
}
