import { type ByteBuffer, createByteBuffer } from "./byteBuffer";
import { CLOSE_CODE, type FrameHeader, OPCODE, readFrameHeader, unmaskPayload } from "./frame";

const MAX_CONTROL_PAYLOAD_BYTES = 125;

export type WebSocketMessage =
  | { type: "text"; text: string }
  | { type: "ping"; payload: Uint8Array }
  /** The client's close frame, or a protocol violation. No message follows it. */
  | { type: "close"; closeCode: number };

export type FrameParser = {
  /** Returns the messages that `chunk` completes. Never throws. */
  parseChunk(chunk: Uint8Array): WebSocketMessage[];
};

/** Parses a client's RFC 6455 frames. Binary messages and extensions are unsupported. */
export function createFrameParser(maxMessageBytes: number): FrameParser {
  const textDecoder = new TextDecoder("utf-8", { fatal: true, ignoreBOM: true });
  const input = createByteBuffer();
  let fragments: ByteBuffer | null = null;
  let isClosed = false;

  function getViolationCloseCode(header: FrameHeader): number | null {
    if (header.hasReservedBits || !header.isMasked) return CLOSE_CODE.protocolError;
    switch (header.opcode) {
      case OPCODE.close:
      case OPCODE.ping:
      case OPCODE.pong: {
        const isValid = header.isFinal && header.payloadLength <= MAX_CONTROL_PAYLOAD_BYTES;
        return isValid ? null : CLOSE_CODE.protocolError;
      }
      case OPCODE.text:
      case OPCODE.continuation: {
        const expectedOpcode = fragments ? OPCODE.continuation : OPCODE.text;
        if (header.opcode !== expectedOpcode) return CLOSE_CODE.protocolError;
        const messageLength = (fragments?.getBytes().length ?? 0) + header.payloadLength;
        return messageLength > maxMessageBytes ? CLOSE_CODE.messageTooBig : null;
      }
      case OPCODE.binary:
        return CLOSE_CODE.unsupportedData;
      default:
        return CLOSE_CODE.protocolError;
    }
  }

  function decodeText(payload: Uint8Array): WebSocketMessage {
    try {
      return { type: "text", text: textDecoder.decode(payload) };
    } catch {
      return { type: "close", closeCode: CLOSE_CODE.invalidUtf8 };
    }
  }

  function readMessage(header: FrameHeader, payload: Uint8Array): WebSocketMessage | null {
    if (header.opcode === OPCODE.close) return { type: "close", closeCode: CLOSE_CODE.normal };
    if (header.opcode === OPCODE.ping) return { type: "ping", payload };
    if (header.opcode === OPCODE.pong) return null;
    if (header.isFinal && !fragments) return decodeText(payload);

    fragments ??= createByteBuffer();
    fragments.append(payload);
    if (!header.isFinal) return null;
    const message = decodeText(fragments.getBytes());
    fragments = null;
    return message;
  }

  return {
    parseChunk(chunk) {
      if (isClosed) return [];
      input.append(chunk);
      const messages: WebSocketMessage[] = [];
      while (!isClosed) {
        const bytes = input.getBytes();
        const header = readFrameHeader(bytes);
        if (!header) break;

        // Judged on the header alone, so that an oversized payload is never buffered.
        const closeCode = getViolationCloseCode(header);
        const frameLength = header.headerLength + header.payloadLength;
        if (closeCode === null && bytes.length < frameLength) break;

        const message: WebSocketMessage | null =
          closeCode === null
            ? readMessage(header, unmaskPayload(bytes, header))
            : { type: "close", closeCode };
        input.consume(frameLength);
        if (message) messages.push(message);
        isClosed = message?.type === "close";
      }
      return messages;
    },
  };
}
