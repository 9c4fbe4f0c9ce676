import { sha1 } from "@noble/hashes/legacy.js";

// RFC 6455, section 1.3.
const ACCEPT_KEY_SUFFIX = "258EAFA5-E914-47DA-95CA-C5AB0DC85B11";
const CLIENT_KEY_PATTERN = /^[A-Za-z0-9+/]{22}==$/;
const REQUEST_LINE_PATTERN = /^GET (\S+) HTTP\/1\.1$/;
const HEAD_TERMINATOR = "\r\n\r\n";

export type HandshakeResult =
  | { status: "incomplete" }
  | { status: "refused"; response: string }
  | { status: "accepted"; response: string; requestLength: number };

export type HandshakeOptions = {
  maxHandshakeBytes: number;
  /** `requestTarget` is the request's path and query. */
  isTargetAccepted(requestTarget: string): boolean;
};

/** Reads the HTTP upgrade request at the start of `bytes`, and builds its response. */
export function readHandshake(bytes: Uint8Array, options: HandshakeOptions): HandshakeResult {
  // One character per byte, so that a string index is also a byte index.
  const text = String.fromCharCode(...bytes.subarray(0, options.maxHandshakeBytes));
  const headLength = text.indexOf(HEAD_TERMINATOR);
  if (headLength === -1) {
    return bytes.length < options.maxHandshakeBytes
      ? { status: "incomplete" }
      : createRefusal("431 Request Header Fields Too Large");
  }

  const [requestLine = "", ...headerLines] = text.slice(0, headLength).split("\r\n");
  const requestTarget = REQUEST_LINE_PATTERN.exec(requestLine)?.[1];
  const headers = new Map(headerLines.map(parseHeaderLine));
  const clientKey = headers.get("sec-websocket-key") ?? "";
  const isValid =
    requestTarget !== undefined &&
    options.isTargetAccepted(requestTarget) &&
    headers.get("upgrade")?.toLowerCase() === "websocket" &&
    headers.get("connection")?.toLowerCase().includes("upgrade") &&
    headers.get("sec-websocket-version") === "13" &&
    CLIENT_KEY_PATTERN.test(clientKey);
  if (!isValid) return createRefusal("400 Bad Request");

  return {
    status: "accepted",
    requestLength: headLength + HEAD_TERMINATOR.length,
    response: formatResponse("101 Switching Protocols", [
      "Upgrade: websocket",
      "Connection: Upgrade",
      `Sec-WebSocket-Accept: ${calculateAcceptKey(clientKey)}`,
    ]),
  };
}

function parseHeaderLine(line: string): [name: string, value: string] {
  const [name = "", ...valueParts] = line.split(":");
  return [name.toLowerCase(), valueParts.join(":").trim()];
}

function calculateAcceptKey(clientKey: string): string {
  const digest = sha1(new TextEncoder().encode(clientKey + ACCEPT_KEY_SUFFIX));
  return btoa(String.fromCharCode(...digest));
}

function createRefusal(status: string): HandshakeResult {
  return {
    status: "refused",
    response: formatResponse(status, ["Connection: close", "Content-Length: 0"]),
  };
}

function formatResponse(status: string, headerLines: string[]): string {
  return [`HTTP/1.1 ${status}`, ...headerLines].join("\r\n") + HEAD_TERMINATOR;
}
