import type { TcpConnection, TcpServer } from "@waypick/platform";

import { decodeRelayMessage, encodeRelayMessage, type RelayMessageType } from "./relayMessage";

type RelayedConnection = {
  dataListeners: ((chunk: Uint8Array) => void)[];
  closeListeners: (() => void)[];
  flushCallbacks: (() => void)[];
};

/** A `TcpServer` for a browser tab. The relay at `relayUrl` does the listening. */
export function createRelayTcpServer(relayUrl: string): TcpServer {
  return {
    listen(port, onConnection) {
      const relay = new WebSocket(`${relayUrl}/${port}`);
      relay.binaryType = "arraybuffer";
      const relayClosed = new Promise((resolve) => relay.addEventListener("close", resolve));
      const connectionsById = new Map<number, RelayedConnection>();

      function sendMessage(type: RelayMessageType, id: number, payload?: Uint8Array): void {
        if (relay.readyState === WebSocket.OPEN) relay.send(encodeRelayMessage(type, id, payload));
      }

      function removeConnection(id: number): void {
        const closeListeners = connectionsById.get(id)?.closeListeners ?? [];
        connectionsById.delete(id);
        for (const listener of closeListeners) listener();
      }

      function addConnection(id: number, remoteAddress: string): TcpConnection {
        const state: RelayedConnection = {
          dataListeners: [],
          closeListeners: [],
          flushCallbacks: [],
        };
        connectionsById.set(id, state);
        return {
          remoteAddress,
          write(bytes, onFlushed) {
            state.flushCallbacks.push(onFlushed);
            sendMessage("data", id, bytes);
          },
          close: () => sendMessage("close", id),
          onData: (listener) => state.dataListeners.push(listener),
          onClose: (listener) => state.closeListeners.push(listener),
        };
      }

      async function closeListener(): Promise<void> {
        sendMessage("stop", 0);
        await relayClosed;
      }

      return new Promise((resolve, reject) => {
        relay.addEventListener("message", (event) => {
          const { type, id, payload } = decodeRelayMessage(event.data);
          const connection = connectionsById.get(id);
          switch (type) {
            case "listening":
              return resolve({ port: id, close: closeListener });
            case "accepted":
              return onConnection(addConnection(id, new TextDecoder().decode(payload)));
            case "flushed":
              return connection?.flushCallbacks.shift()?.();
            case "close":
              return removeConnection(id);
            case "data":
              for (const listener of connection?.dataListeners ?? []) listener(payload);
          }
        });
        relay.addEventListener("close", () => {
          reject(new Error(`The relay at ${relayUrl} could not bind port ${port}`));
          for (const id of connectionsById.keys()) removeConnection(id);
        });
      });
    },
  };
}
