import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

/** A loopback TCP proxy between one helper and the host. It stands for that helper's Wi-Fi. */
export type NetworkLink = {
  address: string;
  /** `down` closes every connection and each new one. `silent` keeps them open and passes nothing. */
  setState(state: "up" | "down" | "silent"): void;
  close(): void;
};

export async function startNetworkLink(hostPort: number): Promise<NetworkLink> {
  const helperSockets = new Set<Socket>();
  let state = "up";

  function forwardData(source: Socket, target: Socket): void {
    source.on("data", (chunk) => state === "up" && target.write(chunk));
    source.on("error", () => source.destroy());
    source.on("close", () => target.end());
  }

  function closeConnections(): void {
    for (const socket of helperSockets) socket.destroy();
    helperSockets.clear();
  }

  const server = createServer({ noDelay: true }, (helperSocket) => {
    if (state === "down") return helperSocket.destroy();
    helperSockets.add(helperSocket);
    const hostSocket = connect({ host: "127.0.0.1", port: hostPort, noDelay: true });
    forwardData(helperSocket, hostSocket);
    forwardData(hostSocket, helperSocket);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    address: `127.0.0.1:${(server.address() as AddressInfo).port}`,
    setState(nextState) {
      state = nextState;
      if (state === "down") closeConnections();
    },
    close() {
      server.close();
      closeConnections();
    },
  };
}
