import { buildFrame, buildUpgradeRequest } from "./clientBytes";

/** Hands `endpoint` an in-memory connection whose incoming bytes the test supplies. */
export function openConnection(endpoint) {
  const dataListeners = [];
  const closeListeners = [];
  const client = {
    output: "",
    isClosed: false,
    isFlushing: true,
    send(bytes) {
      for (const listener of dataListeners) listener(bytes);
    },
    close() {
      if (client.isClosed) return;
      client.isClosed = true;
      for (const listener of closeListeners) listener();
    },
  };
  endpoint.acceptConnection({
    remoteAddress: "127.0.0.1",
    write(bytes, onFlushed) {
      client.output += Buffer.from(bytes).toString("latin1");
      if (client.isFlushing) onFlushed();
    },
    close: client.close,
    onData: (listener) => dataListeners.push(listener),
    onClose: (listener) => closeListeners.push(listener),
  });
  return client;
}

/** Opens a connection and completes the WebSocket and Socket.IO handshakes. */
export function connectSocket(endpoint) {
  const client = openConnection(endpoint);
  client.send(Buffer.concat([buildUpgradeRequest(), buildFrame("40")]));
  return client;
}
