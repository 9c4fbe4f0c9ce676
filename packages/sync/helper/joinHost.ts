import { VERSION_MISMATCH_MESSAGE } from "../protocol/constants";
import { createHelperChannel, type HelperChannel } from "../protocol/messageChannel";
import type { HostMessages } from "../protocol/messageSchemas";
import { calculateClockOffsetMs, TIME_SAMPLE_COUNT, type TimeSample } from "./clockOffset";
import type { ConnectSocket } from "./connectSocketIo";
import type { HostAddress, JoinRefusal } from "./helperTypes";

const JOIN_TIMEOUT_MS = 5000;
const LEAVE_TIMEOUT_MS = 1000;

export type HelperIdentity = {
  deviceId: string;
  getDeviceName: () => string;
  /** The helper's own time. */
  getTimeMs: () => number;
  connectSocket: ConnectSocket;
};

export type JoinedConnection = HostMessages["joined"] & {
  hostId: string;
  hostAddress: HostAddress;
  clockOffsetMs: number;
  channel: HelperChannel;
  /** Sets the listener that runs once when the connection ends, unless `close` ended it. */
  setEndListener(listener: (refusal: JoinRefusal) => void): void;
  /** Asks the host to forget this device. The connection then closes by itself. */
  leave(): void;
  close(): void;
};

type JoinRequest = {
  hostAddress: HostAddress;
  credentials: { code: string } | { sessionToken: string; hostId: string };
  /** Runs before any later message is delivered, which a promise could not guarantee. */
  onJoined: (connection: JoinedConnection) => void;
  onRefused: (refusal: JoinRefusal) => void;
};

/** Connects, measures the clock offset and joins. The returned function closes the connection. */
export function joinHost(
  { deviceId, getDeviceName, getTimeMs, connectSocket }: HelperIdentity,
  { hostAddress, credentials, onJoined, onRefused }: JoinRequest,
): () => void {
  const socket = connectSocket(hostAddress);
  const channel = createHelperChannel(socket, () => endConnection({ reason: "invalidMessage" }));
  let timer = setTimeout(() => endConnection({ reason: "timeout" }), JOIN_TIMEOUT_MS);
  const samples: TimeSample[] = [];
  let isJoined = false;
  let onEnd: JoinRequest["onRefused"] | null = onRefused;

  function closeSocket(): void {
    onEnd = null;
    clearTimeout(timer);
    socket.disconnect();
  }

  function endConnection(refusal: JoinRefusal): void {
    const listener = onEnd;
    if (!listener) return;
    closeSocket();
    listener(refusal);
  }

  // The host closes first, because socket.io drops an event that arrives with the disconnection.
  function sendLeave(): void {
    channel.send("leave", {});
    onEnd = () => {};
    timer = setTimeout(closeSocket, LEAVE_TIMEOUT_MS);
  }

  function requestTime(): void {
    channel.send("time:request", { sentAt: getTimeMs() });
  }

  function sendJoin(hostId: string): void {
    const clockOffsetMs = calculateClockOffsetMs(samples);
    channel.on("joined", (joined) => {
      if (isJoined || onEnd === null) return;
      isJoined = true;
      clearTimeout(timer);
      const setEndListener: JoinedConnection["setEndListener"] = (listener) => {
        onEnd = listener;
      };
      onJoined({
        ...joined,
        hostId,
        hostAddress,
        clockOffsetMs,
        channel,
        setEndListener,
        leave: sendLeave,
        close: closeSocket,
      });
    });
    channel.send("join", {
      code: "code" in credentials ? credentials.code : null,
      sessionToken: "code" in credentials ? null : credentials.sessionToken,
      deviceName: getDeviceName(),
      clockOffsetMs,
      deviceId,
    });
  }

  socket.on("connect", requestTime);
  socket.on("disconnect", () => endConnection({ reason: "unreachable" }));
  socket.on("connect_error", (error) => {
    const isMismatch = error instanceof Error && error.message === VERSION_MISMATCH_MESSAGE;
    endConnection({ reason: isMismatch ? "versionMismatch" : "unreachable" });
  });
  channel.on("refused", endConnection);
  channel.on("blocked", ({ retryInSec }) => endConnection({ reason: "blocked", retryInSec }));

  channel.on("time:response", ({ sentAt, hostSentAt, hostId }) => {
    // Another teacher's device can take over the address. It must not see or refuse the token.
    if ("hostId" in credentials && credentials.hostId !== hostId) {
      endConnection({ reason: "unreachable" });
      return;
    }
    samples.push({ sentAt, hostSentAt, receivedAt: getTimeMs() });
    if (samples.length < TIME_SAMPLE_COUNT) requestTime();
    if (samples.length === TIME_SAMPLE_COUNT) sendJoin(hostId);
  });

  return closeSocket;
}
