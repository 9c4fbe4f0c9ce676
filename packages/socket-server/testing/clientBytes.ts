import { Sender } from "ws";

export function buildUpgradeRequest({
  requestLine = "GET /socket.io/?EIO=4&transport=websocket HTTP/1.1",
  headers = {},
} = {}) {
  const headerLines = Object.entries({
    Host: "127.0.0.1",
    Upgrade: "websocket",
    Connection: "Upgrade",
    "Sec-WebSocket-Key": "dGhlIHNhbXBsZSBub25jZQ==",
    "Sec-WebSocket-Version": "13",
    ...headers,
  }).map(([name, value]) => `${name}: ${value}\r\n`);
  return Buffer.from(`${requestLine}\r\n${headerLines.join("")}\r\n`);
}

/** Encodes a client's frame with the `ws` package, an implementation independent of ours. */
export function buildFrame(payload, overrides = {}) {
  const options = { fin: true, opcode: 1, mask: true, readOnly: true, ...overrides };
  return Buffer.concat(Sender.frame(Buffer.from(payload), options));
}

/** Splits `bytes` into chunks whose sizes cycle through `chunkSizes`. */
export function splitBytes(bytes, chunkSizes) {
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += chunks.at(-1).length) {
    chunks.push(bytes.subarray(offset, offset + chunkSizes[chunks.length % chunkSizes.length]));
  }
  return chunks;
}
