// The frame layout is in RFC 6455, section 5.2.
export const OPCODE = {
  continuation: 0x0,
  text: 0x1,
  binary: 0x2,
  close: 0x8,
  ping: 0x9,
  pong: 0xa,
};

export const CLOSE_CODE = {
  normal: 1000,
  protocolError: 1002,
  unsupportedData: 1003,
  invalidUtf8: 1007,
  messageTooBig: 1009,
};

const FIN_BIT = 0x80;
const RESERVED_BITS = 0x70;
const OPCODE_BITS = 0x0f;
const MASK_BIT = 0x80;
const LENGTH_BITS = 0x7f;
const LENGTH_IS_16_BITS = 126;
const LENGTH_IS_64_BITS = 127;
const MASK_KEY_BYTES = 4;

export type FrameHeader = {
  isFinal: boolean;
  hasReservedBits: boolean;
  isMasked: boolean;
  opcode: number;
  /** Includes the mask key. */
  headerLength: number;
  payloadLength: number;
};

/** Returns null until `bytes` holds the whole length field. */
export function readFrameHeader(bytes: Uint8Array): FrameHeader | null {
  const firstByte = bytes[0];
  const secondByte = bytes[1];
  if (firstByte === undefined || secondByte === undefined) return null;

  const lengthCode = secondByte & LENGTH_BITS;
  const lengthEndIndex = 2 + getExtendedLengthByteCount(lengthCode);
  if (bytes.length < lengthEndIndex) return null;

  const isMasked = (secondByte & MASK_BIT) !== 0;
  return {
    isFinal: (firstByte & FIN_BIT) !== 0,
    hasReservedBits: (firstByte & RESERVED_BITS) !== 0,
    isMasked,
    opcode: firstByte & OPCODE_BITS,
    headerLength: lengthEndIndex + (isMasked ? MASK_KEY_BYTES : 0),
    payloadLength:
      lengthCode < LENGTH_IS_16_BITS
        ? lengthCode
        : bytes.subarray(2, lengthEndIndex).reduce((length, byte) => length * 256 + byte, 0),
  };
}

/** Unmasks in place the payload of the masked frame at the start of `bytes`, and returns it. */
export function unmaskPayload(bytes: Uint8Array, header: FrameHeader): Uint8Array {
  const maskKeyIndex = header.headerLength - MASK_KEY_BYTES;
  const payload = bytes.subarray(header.headerLength, header.headerLength + header.payloadLength);
  for (let index = 0; index < payload.length; index++) {
    payload[index] = (payload[index] ?? 0) ^ (bytes[maskKeyIndex + (index % MASK_KEY_BYTES)] ?? 0);
  }
  return payload;
}

/** Encodes one final, unmasked frame, as a server sends it. */
export function encodeFrame(opcode: number, payload: Uint8Array): Uint8Array {
  const lengthCode = getLengthCode(payload.length);
  const headerLength = 2 + getExtendedLengthByteCount(lengthCode);
  const frame = new Uint8Array(headerLength + payload.length);
  frame[0] = FIN_BIT | opcode;
  frame[1] = lengthCode;
  let remainingLength = payload.length;
  for (let index = headerLength - 1; index >= 2; index--) {
    frame[index] = remainingLength & 0xff;
    remainingLength >>>= 8;
  }
  frame.set(payload, headerLength);
  return frame;
}

export function encodeCloseFrame(closeCode: number): Uint8Array {
  return encodeFrame(OPCODE.close, Uint8Array.of(closeCode >> 8, closeCode & 0xff));
}

function getLengthCode(payloadLength: number): number {
  if (payloadLength < LENGTH_IS_16_BITS) return payloadLength;
  return payloadLength <= 0xffff ? LENGTH_IS_16_BITS : LENGTH_IS_64_BITS;
}

function getExtendedLengthByteCount(lengthCode: number): number {
  if (lengthCode < LENGTH_IS_16_BITS) return 0;
  return lengthCode === LENGTH_IS_16_BITS ? 2 : 8;
}
