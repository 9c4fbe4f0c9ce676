import type { TcpConnection } from "@waypick/platform";

import type { EndpointLimits } from "../limits";
import { createByteBuffer } from "./byteBuffer";
import { CLOSE_CODE, encodeCloseFrame, encodeFrame, OPCODE } from "./frame";
import { createFrameParser } from "./frameParser";
import { readHandshake } from "./handshake";

/** One protocol layer's view of the layer below it. Both methods are no-ops once it is closed. */
export type TextChannel = {
  send(text: string): void;
  close(): void;
};

export type TextChannelHandler = {
  onMessage(text: string): void;
  /** Runs once. No message follows it. */
  onClose(): void;
};

export type WebSocketOptions = {
  limits: EndpointLimits;
  isTargetAccepted(requestTarget: string): boolean;
  /** Runs after a successful handshake. */
  createHandler(channel: TextChannel): TextChannelHandler;
};

const textEncoder = new TextEncoder();

/** Runs the server side of RFC 6455 on `connection`. */
export function serveWebSocket(connection: TcpConnection, options: WebSocketOptions): void {
  const { limits, isTargetAccepted, createHandler } = options;
  const request = createByteBuffer();
  const frameParser = createFrameParser(limits.maxMessageBytes);
  let handler: TextChannelHandler | null = null;
  let backlogBytes = 0;
  let isClosed = false;
  let closeTimer: ReturnType<typeof setTimeout> | undefined;

  function markClosed(): void {
    if (isClosed) return;
    isClosed = true;
    handler?.onClose();
  }

  function writeBytes(bytes: Uint8Array): void {
    if (isClosed) return;
    if (backlogBytes > limits.maxBacklogBytes) {
      markClosed();
      connection.close();
      return;
    }
    backlogBytes += bytes.length;
    connection.write(bytes, () => {
      backlogBytes -= bytes.length;
    });
  }

  function writeAndClose(lastBytes: Uint8Array): void {
    if (isClosed) return;
    markClosed();
    closeTimer = setTimeout(() => connection.close(), limits.closeTimeoutMs);
    connection.write(lastBytes, () => connection.close());
  }

  function handleFrames(chunk: Uint8Array): void {
    for (const message of frameParser.parseChunk(chunk)) {
      if (isClosed) return;
      if (message.type === "text") handler?.onMessage(message.text);
      else if (message.type === "ping") writeBytes(encodeFrame(OPCODE.pong, message.payload));
      else writeAndClose(encodeCloseFrame(message.closeCode));
    }
  }

  function handleHandshake(chunk: Uint8Array): void {
    request.append(chunk);
    const { maxHandshakeBytes } = limits;
    const result = readHandshake(request.getBytes(), { maxHandshakeBytes, isTargetAccepted });
    if (result.status === "incomplete") return;
    if (result.status === "refused") {
      writeAndClose(textEncoder.encode(result.response));
      return;
    }
    writeBytes(textEncoder.encode(result.response));
    handler = createHandler({
      send: (text) => writeBytes(encodeFrame(OPCODE.text, textEncoder.encode(text))),
      close: () => writeAndClose(encodeCloseFrame(CLOSE_CODE.normal)),
    });
    handleFrames(request.getBytes().subarray(result.requestLength));
  }

  connection.onData((chunk) => {
    if (isClosed) return;
    if (handler) handleFrames(chunk);
    else handleHandshake(chunk);
  });
  connection.onClose(() => {
    clearTimeout(closeTimer);
    markClosed();
  });
}
