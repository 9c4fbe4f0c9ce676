import { decodePacket, encodePacket, type Packet } from "engine.io-parser";

import type { EndpointLimits } from "./limits";
import type { TextChannel, TextChannelHandler } from "./webSocket/webSocketConnection";

export type EngineSessionOptions = {
  sessionId: string;
  limits: EndpointLimits;
  createHandler(channel: TextChannel): TextChannelHandler;
};

/** True for a new Engine.IO v4 session on the websocket transport. There is no polling to upgrade. */
export function isEngineTarget(requestTarget: string): boolean {
  const [path, query = ""] = requestTarget.split("?");
  const parameters = query.split("&");
  return (
    path === "/socket.io/" &&
    parameters.includes("EIO=4") &&
    parameters.includes("transport=websocket") &&
    !parameters.some((parameter) => parameter.startsWith("sid="))
  );
}

/** Runs the server side of Engine.IO v4 on `webSocket`: the open packet, pings and messages. */
export function startEngineSession(
  webSocket: TextChannel,
  { sessionId, limits, createHandler }: EngineSessionOptions,
): TextChannelHandler {
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

  function sendPacket(packet: Packet): void {
    encodePacket(packet, false, webSocket.send);
  }

  function schedulePing(): void {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(() => {
      heartbeatTimer = setTimeout(webSocket.close, limits.pingTimeoutMs);
      sendPacket({ type: "ping" });
    }, limits.pingIntervalMs);
  }

  const handler = createHandler({
    send: (data) => sendPacket({ type: "message", data }),
    close: webSocket.close,
  });
  schedulePing();
  sendPacket({
    type: "open",
    data: JSON.stringify({
      sid: sessionId,
      upgrades: [],
      pingInterval: limits.pingIntervalMs,
      pingTimeout: limits.pingTimeoutMs,
      maxPayload: limits.maxMessageBytes,
    }),
  });

  return {
    onMessage(text) {
      const packet = decodePacket(text);
      if (packet.type === "message" && typeof packet.data === "string") {
        handler.onMessage(packet.data);
      } else if (packet.type === "pong") {
        schedulePing();
      } else {
        webSocket.close();
      }
    },
    onClose() {
      clearTimeout(heartbeatTimer);
      handler.onClose();
    },
  };
}
