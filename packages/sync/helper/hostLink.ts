import type { JoinedEvent } from "@waypick/storage";

import type { ConnectionStatus, JoinRefusal } from "./helperTypes";
import { type HelperIdentity, type JoinedConnection, joinHost } from "./joinHost";
import type { RunReplica } from "./runReplica";
import { startUpsertSender, type UpsertSender } from "./upsertSender";

const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 2000;

/** Keeps one joined event connected to its host for as long as the link is enabled. */
type HostLink = {
  setEnabled(isEnabled: boolean): void;
  /** Does nothing while the link is disabled. */
  reconnect(): void;
  /** Enables the link, with a connection that has just joined by code. */
  adoptConnection(connection: JoinedConnection): void;
  sendQueuedUpserts(): void;
  /** Asks a connected host to forget this device. */
  sendLeave(): void;
};

type HostLinkOptions = {
  identity: HelperIdentity;
  replica: RunReplica;
  getJoinedEvent: () => JoinedEvent;
  onHostUpdate: (fields: Partial<JoinedEvent>) => void;
  onStatusChange: (status: ConnectionStatus) => void;
};

export function createHostLink(options: HostLinkOptions): HostLink {
  const { identity, replica, getJoinedEvent, onHostUpdate, onStatusChange } = options;
  let isEnabled = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let closeConnection: (() => void) | null = null;
  let leaveConnection: (() => void) | null = null;
  let sender: UpsertSender | null = null;

  function releaseConnection(): void {
    clearTimeout(retryTimer);
    sender?.stop();
    closeConnection?.();
    sender = null;
    leaveConnection = null;
    closeConnection = null;
  }

  function openConnection(): void {
    const { hostAddress, hostId, sessionToken } = getJoinedEvent();
    closeConnection = joinHost(identity, {
      hostAddress,
      credentials: { hostId, sessionToken },
      onJoined: handleJoined,
      onRefused: handleEnd,
    });
  }

  function handleEnd({ reason }: JoinRefusal): void {
    releaseConnection();
    if (reason !== "invalidToken") {
      retryTimer = setTimeout(openConnection, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
    onStatusChange(reason === "invalidToken" || reason === "versionMismatch" ? reason : "offline");
  }

  function handleJoined(connection: JoinedConnection): void {
    const { channel, config, hostId, hostAddress, sessionToken, clockOffsetMs } = connection;
    const newSender = startUpsertSender(channel, replica, () => handleEnd({ reason: "timeout" }));
    sender = newSender;
    leaveConnection = connection.leave;
    closeConnection = connection.close;
    retryDelayMs = MIN_RETRY_DELAY_MS;
    connection.setEndListener(handleEnd);

    // socket.io-client still delivers the messages that it had decoded before it was closed.
    function ignoreWhenClosed<TPayload>(listener: (payload: TPayload) => void): typeof listener {
      return (payload) => {
        if (sender === newSender) listener(payload);
      };
    }
    channel.on("run:ack", ignoreWhenClosed(newSender.handleAck));
    channel.on(
      "run:state",
      ignoreWhenClosed(({ run }) => replica.setHostRun(run)),
    );
    channel.on("config:update", ignoreWhenClosed(onHostUpdate));

    onHostUpdate({ config, hostId, hostAddress, sessionToken, clockOffsetMs });
    replica.replaceHostRuns(connection.runs);
    onStatusChange("online");
  }

  function reconnect(): void {
    releaseConnection();
    if (isEnabled) openConnection();
    onStatusChange(isEnabled ? "connecting" : "offline");
  }

  return {
    reconnect,
    setEnabled(isNowEnabled) {
      if (isEnabled === isNowEnabled) return;
      isEnabled = isNowEnabled;
      reconnect();
    },
    adoptConnection(connection) {
      releaseConnection();
      isEnabled = true;
      handleJoined(connection);
    },
    sendQueuedUpserts: () => sender?.sendQueuedUpserts(),
    sendLeave() {
      if (!leaveConnection) return;
      leaveConnection();
      closeConnection = null;
      releaseConnection();
    },
  };
}
