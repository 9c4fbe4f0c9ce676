import type { ServerSocket } from "@waypick/socket-server";

import { createHostChannel } from "../protocol/messageChannel";
import type { HelperMessages } from "../protocol/messageSchemas";
import { type AdmissionContext, type AdmissionRefusal, admitHelper } from "./admitHelper";
import type { DeviceConnection } from "./deviceRegistry";
import { commitRunUpsert, type ServedEvent } from "./servedEvent";

const JOIN_TIMEOUT_MS = 10_000;

type SocketState =
  | { phase: "connected" | "joining" | "closed" }
  | { phase: "joined"; event: ServedEvent; deviceId: string; clockOffsetMs: number };

/** Handles one socket from its connection to its end. It gets no event data before `joined`. */
export function serveHelperSocket(
  socket: ServerSocket,
  context: AdmissionContext & { getTimeMs: () => number },
): void {
  const { hostId, getTimeMs } = context;
  const channel = createHostChannel(socket, rejectInvalidMessage);
  const connection: DeviceConnection = { send: channel.send, close: closeSocket };
  const joinTimer = setTimeout(closeSocket, JOIN_TIMEOUT_MS);
  let state: SocketState = { phase: "connected" };

  function releaseSocket(): void {
    clearTimeout(joinTimer);
    if (state.phase === "joined") state.event.devices.removeConnection(state.deviceId, connection);
    state = { phase: "closed" };
  }

  function closeSocket(): void {
    releaseSocket();
    socket.disconnect(true);
  }

  function rejectInvalidMessage(): void {
    channel.send("refused", { reason: "invalidMessage" });
    closeSocket();
  }

  function sendRefusal(refusal: AdmissionRefusal): void {
    if (refusal.reason === "blocked") channel.send("blocked", { retryInSec: refusal.retryInSec });
    else channel.send("refused", { reason: refusal.reason });
  }

  async function handleJoin(join: HelperMessages["join"]): Promise<void> {
    state = { phase: "joining" };
    const admission = await admitHelper(context, join, socket.handshake.address);
    if (state.phase !== "joining") return;
    if (!admission.isOk) {
      state = { phase: "connected" };
      sendRefusal(admission.refusal);
      return;
    }

    const { event, sessionToken } = admission.value;
    const { publisher, devices } = event;
    clearTimeout(joinTimer);
    state = { phase: "joined", event, deviceId: join.deviceId, clockOffsetMs: join.clockOffsetMs };
    devices.addConnection(join.deviceId, join.deviceName, connection);
    channel.send("joined", {
      config: publisher.getConfig(),
      runs: publisher.getRuns(),
      sessionToken,
    });
  }

  socket.on("disconnect", releaseSocket);

  channel.on("time:request", ({ sentAt }) => {
    channel.send("time:response", { sentAt, hostSentAt: getTimeMs(), hostId });
  });

  channel.on("join", (join) => {
    // A failed storage read closes the connection, and the helper tries again.
    if (state.phase === "connected") handleJoin(join).catch(closeSocket);
    else rejectInvalidMessage();
  });

  channel.on("run:upsert", async (upsert) => {
    if (state.phase !== "joined") return rejectInvalidMessage();
    const { event, deviceId, clockOffsetMs } = state;
    const ack = await commitRunUpsert(event, upsert, { hostId, deviceId, clockOffsetMs });
    channel.send("run:ack", ack);
  });

  channel.on("leave", () => {
    if (state.phase === "joined") void state.event.devices.removeDevice(state.deviceId);
    else rejectInvalidMessage();
  });

  channel.on("heartbeat", ({ pendingCount }) => {
    if (state.phase === "joined") state.event.devices.recordHeartbeat(state.deviceId, pendingCount);
    else rejectInvalidMessage();
  });
}
