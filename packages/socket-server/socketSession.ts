import { Decoder, Encoder, type Packet, PacketType } from "socket.io-parser";

import type { ServerSocket, SocketMiddleware } from "./serverTypes";
import type { TextChannel, TextChannelHandler } from "./webSocket/webSocketConnection";

const MAIN_NAMESPACE = "/";

export type SocketSessionOptions = {
  socketId: string;
  remoteAddress: string;
  authorizeSocket: SocketMiddleware;
  onConnection(socket: ServerSocket): void;
};

const encoder = new Encoder();

/**
 * Runs the server side of Socket.IO v5 on `channel`: one socket, in the main namespace, with JSON
 * events. Any other packet closes the channel.
 */
export function startSocketSession(
  channel: TextChannel,
  { socketId, remoteAddress, authorizeSocket, onConnection }: SocketSessionOptions,
): TextChannelHandler {
  const listenersByEventName = new Map<string, ((payload: unknown) => void)[]>();
  let status: "opened" | "authorizing" | "connected" | "closed" = "opened";

  function sendPacket(type: PacketType, data?: unknown, nsp = MAIN_NAMESPACE): void {
    for (const text of encoder.encode({ type, nsp, data })) channel.send(text);
  }

  function dispatchEvent(eventName: string, payload: unknown): void {
    for (const listener of listenersByEventName.get(eventName) ?? []) listener(payload);
  }

  function refuseConnection(message: string, nsp: string): void {
    sendPacket(PacketType.CONNECT_ERROR, { message }, nsp);
    channel.close();
  }

  function connectSocket(auth: Record<string, unknown>): void {
    const socket: ServerSocket = {
      id: socketId,
      handshake: { address: remoteAddress, auth },
      on(eventName, listener) {
        const listeners = listenersByEventName.get(eventName) ?? [];
        listenersByEventName.set(eventName, [...listeners, listener]);
      },
      emit: (eventName, payload) => sendPacket(PacketType.EVENT, [eventName, payload]),
      disconnect() {
        sendPacket(PacketType.DISCONNECT);
        channel.close();
      },
    };
    status = "authorizing";
    authorizeSocket(socket, (error) => {
      if (status !== "authorizing") return;
      if (error) return refuseConnection(error.message, MAIN_NAMESPACE);
      sendPacket(PacketType.CONNECT, { sid: socketId });
      status = "connected";
      onConnection(socket);
    });
  }

  return {
    onMessage(text) {
      const packet = decodeTextPacket(text);
      const isMainNamespace = packet?.nsp === MAIN_NAMESPACE;
      if (packet?.type === PacketType.EVENT && isMainNamespace && status === "connected") {
        dispatchEvent(packet.data[0], packet.data[1]);
      } else if (packet?.type === PacketType.CONNECT && status === "opened") {
        if (isMainNamespace) connectSocket(packet.data ?? {});
        else refuseConnection("Invalid namespace", packet.nsp);
      } else {
        channel.close();
      }
    },
    onClose() {
      const wasConnected = status === "connected";
      status = "closed";
      if (wasConnected) dispatchEvent("disconnect", "transport close");
    },
  };
}

/** Returns null for a malformed packet, and for one that announces binary attachments. */
function decodeTextPacket(text: string): Packet | null {
  let packet: Packet | null = null;
  const decoder = new Decoder().on("decoded", (decodedPacket) => {
    packet = decodedPacket;
  });
  try {
    decoder.add(text);
  } catch {
    return null;
  }
  return packet;
}
