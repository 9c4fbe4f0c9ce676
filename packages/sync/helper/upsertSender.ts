import { HEARTBEAT_INTERVAL_MS } from "../protocol/constants";
import type { HelperChannel } from "../protocol/messageChannel";
import type { HostMessages } from "../protocol/messageSchemas";
import type { RunReplica } from "./runReplica";

const ACK_TIMEOUT_MS = 5000;
const MAX_UNACKNOWLEDGED_COUNT = 32;

/** Sends the queue, and heartbeats that report its length, over one joined connection. */
export type UpsertSender = {
  sendQueuedUpserts(): void;
  handleAck(ack: HostMessages["run:ack"]): void;
  stop(): void;
};

export function startUpsertSender(
  channel: HelperChannel,
  replica: RunReplica,
  onAckTimeout: () => void,
): UpsertSender {
  const sentRunIdsByUpsertId = new Map<string, string>();
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  let ackTimer: ReturnType<typeof setTimeout> | undefined;
  let reportedPendingCount = 0;
  let isStopped = false;

  function sendHeartbeat(): void {
    reportedPendingCount = replica.getPendingCount();
    channel.send("heartbeat", { pendingCount: reportedPendingCount });
  }

  function sendQueuedUpserts(): void {
    if (isStopped) return;
    for (const upsert of replica.getSendableUpserts()) {
      if (sentRunIdsByUpsertId.has(upsert.upsertId)) continue;
      // One upsert per run at a time, so that a finish cannot overtake a start that was lost.
      const isRunInFlight = [...sentRunIdsByUpsertId.values()].includes(upsert.run.id);
      if (isRunInFlight || sentRunIdsByUpsertId.size >= MAX_UNACKNOWLEDGED_COUNT) break;
      sentRunIdsByUpsertId.set(upsert.upsertId, upsert.run.id);
      channel.send("run:upsert", upsert);
    }
    if (sentRunIdsByUpsertId.size > 0) ackTimer ??= setTimeout(onAckTimeout, ACK_TIMEOUT_MS);
  }

  sendHeartbeat();
  sendQueuedUpserts();

  return {
    sendQueuedUpserts,
    handleAck(ack) {
      if (!sentRunIdsByUpsertId.delete(ack.upsertId)) return;
      clearTimeout(ackTimer);
      ackTimer = undefined;
      // This goes first, because applying the last ack closes the connection of an inactive event.
      if (replica.getPendingCount() === 1 && reportedPendingCount > 0) {
        reportedPendingCount = 0;
        channel.send("heartbeat", { pendingCount: 0 });
      }
      replica.applyAck(ack);
      sendQueuedUpserts();
    },
    stop() {
      isStopped = true;
      clearInterval(heartbeatTimer);
      clearTimeout(ackTimer);
    },
  };
}
