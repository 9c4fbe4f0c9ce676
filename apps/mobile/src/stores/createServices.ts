import { getCalendarDate } from "@waypick/domain";
import type { Adapters } from "@waypick/platform";
import {
  createClockCorrectionRepository,
  createDeviceIdRepository,
  createSettingsRepository,
  createWriteQueue,
  loadEventRepository,
  type StorageContext,
  type WriteQueue,
} from "@waypick/storage";
import { loadCorrectedClock } from "@waypick/sync";

import { createSyncServices, type SyncServices } from "./createSyncServices";
import { createEventsStore, type EventsStore } from "./eventsStore";
import { loadSettingsStore, type SettingsStore } from "./settingsStore";

/** What a device needs with no network. */
export type LocalServices = {
  deviceId: string;
  createId: () => string;
  /** Integer epoch milliseconds that do not jump when the device's clock is set. */
  getTimeMs: () => number;
  /** The device's calendar date, `YYYY-MM-DD`. */
  getToday: () => string;
  writeQueue: WriteQueue;
  settingsStore: SettingsStore;
  eventsStore: EventsStore;
};

export type Services = LocalServices & SyncServices;

async function loadDeviceId(context: StorageContext, createId: () => string): Promise<string> {
  const repository = createDeviceIdRepository(context);
  const storedDeviceId = await repository.load();
  if (storedDeviceId !== null) return storedDeviceId;
  const deviceId = createId();
  void repository.save(deviceId);
  return deviceId;
}

export async function createServices(adapters: Adapters): Promise<Services> {
  const { storage, clock, lifecycle, random, deviceInfo } = adapters;
  const writeQueue = createWriteQueue();
  const context = { storage, writeQueue };
  const createId = (): string => random.createUuid();
  const getToday = (): string => getCalendarDate(clock.getWallTimeMs());
  const correctionRepository = createClockCorrectionRepository(context);

  const [deviceId, { getTimeMs }, repository] = await Promise.all([
    loadDeviceId(context, createId),
    loadCorrectedClock({ clock, lifecycle, correctionRepository }),
    loadEventRepository(context),
  ]);
  const settingsStore = await loadSettingsStore(
    createSettingsRepository(context),
    deviceInfo.defaultDeviceName?.trim() || `Waypick ${deviceId.slice(-4).toUpperCase()}`,
  );
  const eventsStore = createEventsStore({ repository, deviceId, createId, getTimeMs, getToday });

  const localServices = {
    deviceId,
    createId,
    getTimeMs,
    getToday,
    writeQueue,
    settingsStore,
    eventsStore,
  };
  return { ...localServices, ...(await createSyncServices(adapters, localServices)) };
}
