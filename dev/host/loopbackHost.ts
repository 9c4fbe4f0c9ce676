import { randomBytes, randomUUID } from "node:crypto";

import type { EventData } from "@waypick/domain";
import { createMemoryStorage } from "@waypick/fakes";
import { createNodeTcpServer } from "@waypick/fakes/node/nodeTcpServer";
import { createSocketEndpoint } from "@waypick/socket-server";
import {
  createEventSnapshot,
  createHostingRepository,
  createWriteQueue,
  loadEventRepository,
} from "@waypick/storage";
import {
  createHostEvent,
  createHostSession,
  type HostEvent,
  type HostSession,
} from "@waypick/sync";

type LoopbackHostOptions = {
  data: EventData;
  /** 0 selects a free port. */
  port: number;
  joinCode: string;
};

export type LoopbackHost = {
  hostEvent: HostEvent;
  session: HostSession;
  port: number;
  close(): Promise<void>;
};

/** Hosts `data` with the production host session and endpoint, in memory, on 127.0.0.1. */
export async function startLoopbackHost({
  data,
  port,
  joinCode,
}: LoopbackHostOptions): Promise<LoopbackHost> {
  const context = { storage: createMemoryStorage(), writeQueue: createWriteQueue() };
  const hostId = randomUUID();
  const eventId = data.event.id;

  const repository = await loadEventRepository(context);
  const { storedEvent } = repository.createEvent(createEventSnapshot(data));
  const hostEvent = createHostEvent({ storedEvent, deviceId: hostId, getTimeMs: Date.now });
  // The session resumes stored hosting, which gives it a fixed code without a production option.
  await createHostingRepository(context).save({
    eventId,
    isHosting: true,
    joinCode,
    failedJoinCount: 0,
  });

  const session = await createHostSession({
    ...context,
    hostId,
    getTimeMs: Date.now,
    random: { createUuid: randomUUID, getRandomBytes: randomBytes },
    openEvent: async (id) => (id === eventId ? hostEvent : null),
  });
  const endpoint = createSocketEndpoint();
  session.attachServer(endpoint);
  return {
    hostEvent,
    session,
    ...(await createNodeTcpServer().listen(port, endpoint.acceptConnection)),
  };
}
