/**
 * One WebSocket carries one listening port and all of its TCP connections. A message is a type
 * byte, a 32-bit id, then a payload.
 *
 * | Type      | From  | `id`         | `payload`      |
 * |-----------|-------|--------------|----------------|
 * | listening | relay | bound port   |                |
 * | accepted  | relay | connection   | remote address |
 * | data      | both  | connection   | raw bytes      |
 * | flushed   | relay | connection   |                |
 * | close     | both  | connection   |                |
 * | stop      | tab   | 0            |                |
 */
const MESSAGE_TYPES = ["listening", "accepted", "data", "flushed", "close", "stop"] as const;
const HEADER_BYTES = 5;

export type RelayMessageType = (typeof MESSAGE_TYPES)[number];

export type RelayMessage = {
  type: RelayMessageType | undefined;
  id: number;
  payload: Uint8Array;
};

export function encodeRelayMessage(
  type: RelayMessageType,
  id: number,
  payload: Uint8Array = new Uint8Array(),
): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(HEADER_BYTES + payload.length);
  const view = new DataView(bytes.buffer);
  view.setUint8(0, MESSAGE_TYPES.indexOf(type));
  view.setUint32(1, id);
  bytes.set(payload, HEADER_BYTES);
  return bytes;
}

export function decodeRelayMessage(buffer: ArrayBuffer): RelayMessage {
  const view = new DataView(buffer);
  return {
    type: MESSAGE_TYPES[view.getUint8(0)],
    id: view.getUint32(1),
    payload: new Uint8Array(buffer, HEADER_BYTES),
  };
}
