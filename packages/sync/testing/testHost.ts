import type { EventData } from "@waypick/domain";
import { buildCourse, buildEvent, buildEventData, buildRunner, createTestId } from "@waypick/fakes";
import type { RandomSource } from "@waypick/platform";
import type { SocketServer } from "@waypick/socket-server";
import { loadEventRepository, writeEvents } from "@waypick/storage";

import { createHostSession, type HostSession } from "../host";
import { createHostEvent, type HostEvent } from "../hostEvent";
import { createTestDisk, type TestDisk } from "./testDisk";

/** Sorts between the helpers `a` and `z`, so that a tie can go either way. */
export const HOST_ID = "host";
export const RUNNER_IDS = [createTestId(100), createTestId(101), createTestId(102)] as const;
export const COURSE_IDS = [createTestId(1000), createTestId(1001)] as const;
export const NEXT_EVENT_ID = createTestId(2);

export type TestHost = {
  disk: TestDisk;
  session: HostSession;
  /** The first event, which is hosted from the start. */
  event: HostEvent;
  getJoinCode(): string;
  restart(): Promise<void>;
  stop(): void;
};

function buildRunningEvent(eventId: string): EventData {
  const startedAt = Date.now();
  return buildEventData({
    event: buildEvent({ id: eventId, startedAt }),
    runners: RUNNER_IDS.map((id, order) =>
      buildRunner({ id, eventId, order, readySince: startedAt }),
    ),
    courses: COURSE_IDS.map((id, order) => buildCourse({ id, eventId, order })),
  });
}

/** Starts the production host session with two running events, and hosts the first. */
export async function startTestHost(
  createServer: () => SocketServer,
  random: RandomSource,
): Promise<TestHost> {
  const disk = createTestDisk();
  const eventId = buildEvent().id;
  const getTimeMs = () => Date.now();
  await writeEvents(disk.mount().storage, [eventId, NEXT_EVENT_ID].map(buildRunningEvent));

  async function startProcess(): Promise<Pick<TestHost, "session" | "event" | "stop">> {
    const context = disk.mount();
    const repository = await loadEventRepository(context);
    const eventsById = new Map<string, HostEvent>();
    for (const id of repository.summariesById.keys()) {
      const storedEvent = await repository.loadEvent(id);
      if (!storedEvent) throw new Error(`event ${id} is unreadable`);
      eventsById.set(id, createHostEvent({ storedEvent, deviceId: HOST_ID, getTimeMs }));
    }
    const event = eventsById.get(eventId);
    if (!event) throw new Error(`event ${eventId} is missing`);
    const openEvent = async (id: string) => eventsById.get(id) ?? null;
    const session = await createHostSession({
      ...context,
      hostId: HOST_ID,
      getTimeMs,
      random,
      openEvent,
    });
    return { session, event, stop: session.attachServer(createServer()) };
  }

  const host: TestHost = {
    disk,
    ...(await startProcess()),
    getJoinCode: () => host.session.store.getState().joinCode ?? "",
    async restart() {
      disk.mount();
      host.stop();
      Object.assign(host, await startProcess());
    },
  };
  await host.session.startHosting(eventId);
  return host;
}
