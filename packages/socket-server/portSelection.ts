import type { TcpConnection, TcpListener, TcpServer } from "@waypick/platform";

export const DEFAULT_PORT = 47800;
const CANDIDATE_PORT_COUNT = 20;

/**
 * Binds `lastPort`, so that helpers find a restarted host, or else the first free port from
 * `DEFAULT_PORT` up. Rejects when none can be bound.
 */
export async function listenOnFreePort(
  tcpServer: TcpServer,
  lastPort: number | null,
  onConnection: (connection: TcpConnection) => void,
  onFailure: () => void,
): Promise<TcpListener> {
  const portRange = Array.from(
    { length: CANDIDATE_PORT_COUNT },
    (_, index) => DEFAULT_PORT + index,
  );
  const ports = [...new Set([lastPort ?? DEFAULT_PORT, ...portRange])];
  let lastError: unknown;
  for (const port of ports) {
    try {
      return await tcpServer.listen(port, onConnection, onFailure);
    } catch (error) {
      lastError = error;
    }
  }
  throw new Error(`Could not bind any of ports ${ports.join(", ")}`, { cause: lastError });
}
