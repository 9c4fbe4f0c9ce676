import type { RandomSource, Unsubscribe } from "@waypick/platform";
import type { ServerSocket, SocketServer } from "@waypick/socket-server";
import {
  createDeviceRepository,
  createHostingRepository,
  type StorageContext,
} from "@waypick/storage";
import { createStore } from "zustand/vanilla";

import type { HostEvent } from "../hostEvent";
import { PROTOCOL_VERSION, VERSION_MISMATCH_MESSAGE } from "../protocol/constants";
import { loadDeviceRegistry } from "./deviceRegistry";
import { createEventPublisher } from "./eventPublisher";
import type { HostSession, HostSessionState } from "./hostSessionTypes";
import { loadJoinCodeGuard } from "./joinCodeGuard";
import { createPromiseCache } from "./promiseCache";
import type { ServedEvent } from "./servedEvent";
import { serveHelperSocket } from "./serveHelperSocket";

type HostSessionOptions = StorageContext & {
  /** The `deviceId` of the teacher's device. */
  hostId: string;
  getTimeMs: () => number;
  random: RandomSource;
  /** Resolves to the event's shared instance, or to null when it is deleted or unreadable. */
  openEvent: (eventId: string) => Promise<HostEvent | null>;
};

function acceptSockets(server: SocketServer, serve: (socket: ServerSocket) => void): Unsubscribe {
  const sockets = new Set<ServerSocket>();
  let isAttached = true;

  server.use((socket, next) => {
    const isSupported = socket.handshake.auth.protocolVersion === PROTOCOL_VERSION;
    next(isSupported ? undefined : new Error(VERSION_MISMATCH_MESSAGE));
  });
  server.on("connection", (socket) => {
    if (!isAttached) {
      socket.disconnect(true);
      return;
    }
    sockets.add(socket);
    socket.on("disconnect", () => sockets.delete(socket));
    serve(socket);
  });

  return () => {
    isAttached = false;
    for (const socket of sockets) socket.disconnect(true);
  };
}

export async function createHostSession(options: HostSessionOptions): Promise<HostSession> {
  const { hostId, getTimeMs, random, openEvent } = options;
  const store = createStore<HostSessionState>(() => ({
    hostedEventId: null,
    joinCode: null,
    isCodeJoinPaused: false,
    devicesByEventId: {},
  }));

  const joinCodeGuard = await loadJoinCodeGuard({
    repository: createHostingRepository(options),
    random,
    getTimeMs,
    onChange: (state) => store.setState(state),
  });

  const deviceRegistries = createPromiseCache((eventId) =>
    loadDeviceRegistry({
      repository: createDeviceRepository(options, eventId),
      getTimeMs,
      onChange: (devices) =>
        store.setState(({ devicesByEventId }) => ({
          devicesByEventId: { ...devicesByEventId, [eventId]: devices },
        })),
    }),
  );

  const servedEvents = createPromiseCache(async (eventId): Promise<ServedEvent | null> => {
    const hostEvent = await openEvent(eventId);
    if (!hostEvent) return null;
    const devices = await deviceRegistries.get(eventId);
    const publisher = await createEventPublisher(hostEvent, devices.broadcast);
    return { hostEvent, devices, publisher };
  });

  const context = { hostId, getTimeMs, random, joinCodeGuard, getServedEvent: servedEvents.get };

  async function loadDevices(eventId: string): Promise<void> {
    await deviceRegistries.get(eventId);
  }

  return {
    store,
    loadDevices,
    attachServer: (server) => acceptSockets(server, (socket) => serveHelperSocket(socket, context)),
    stopHosting: joinCodeGuard.stopHosting,
    replaceJoinCode: joinCodeGuard.replaceJoinCode,

    async startHosting(eventId) {
      await Promise.all([joinCodeGuard.startHosting(eventId), loadDevices(eventId)]);
    },

    async removeDevice(eventId, deviceId) {
      const devices = await deviceRegistries.get(eventId);
      const isCodeKnown = joinCodeGuard.getCodeEventId() === eventId;
      await Promise.all([
        isCodeKnown && joinCodeGuard.replaceJoinCode(),
        devices.removeDevice(deviceId),
      ]);
    },

    async removeEvent(eventId) {
      const isHosted = store.getState().hostedEventId === eventId;
      await Promise.all([
        isHosted && joinCodeGuard.stopHosting(),
        servedEvents.remove(eventId)?.then((event) => event?.publisher.close()),
        deviceRegistries.remove(eventId)?.then((devices) => devices.removeAllDevices()),
      ]);
    },
  };
}
