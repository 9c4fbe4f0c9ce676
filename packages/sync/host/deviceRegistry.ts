import { indexById } from "@waypick/domain";
import type { StoredDevice, ValueRepository } from "@waypick/storage";

import { HEARTBEAT_INTERVAL_MS } from "../protocol/constants";
import type { HostChannel } from "../protocol/messageChannel";
import type { HelperDevice } from "./hostSessionTypes";

const HEARTBEAT_TIMEOUT_MS = 3.5 * HEARTBEAT_INTERVAL_MS;

export type DeviceConnection = { send: HostChannel["send"]; close(): void };

/** The helpers of one event: their tokens, their connections and their heartbeats. */
export type DeviceRegistry = {
  /** Replaces the token of a device that has one. Resolves once the token is in storage. */
  addDevice(device: Pick<StoredDevice, "id" | "name" | "sessionToken">): Promise<void>;
  isTokenValid(deviceId: string, sessionToken: string): boolean;
  /** Closes the device's earlier connection, which can be dead without having timed out yet. */
  addConnection(deviceId: string, deviceName: string, connection: DeviceConnection): void;
  removeConnection(deviceId: string, connection: DeviceConnection): void;
  recordHeartbeat(deviceId: string, pendingCount: number): void;
  broadcast: HostChannel["send"];
  removeDevice(deviceId: string): Promise<void>;
  removeAllDevices(): Promise<void>;
};

type DeviceRegistryOptions = {
  repository: ValueRepository<StoredDevice[]>;
  getTimeMs: () => number;
  onChange: (devices: HelperDevice[]) => void;
};

export async function loadDeviceRegistry({
  repository,
  getTimeMs,
  onChange,
}: DeviceRegistryOptions): Promise<DeviceRegistry> {
  const devicesById = indexById((await repository.load()) ?? []);
  const connectionsById = new Map<string, DeviceConnection>();
  const heartbeatTimersById = new Map<string, ReturnType<typeof setTimeout>>();

  function reportChange(): void {
    onChange(
      Array.from(devicesById.values(), ({ id, name, lastSeenAt, pendingCount }) => ({
        id,
        name,
        lastSeenAt,
        pendingCount,
        isHeartbeatExpired: !heartbeatTimersById.has(id),
      })),
    );
  }

  function saveDevices(): Promise<void> {
    return repository.save([...devicesById.values()]);
  }

  function expireHeartbeat(deviceId: string): void {
    clearTimeout(heartbeatTimersById.get(deviceId));
    heartbeatTimersById.delete(deviceId);
    reportChange();
  }

  function markSeen(deviceId: string, fields: Partial<StoredDevice>): void {
    const device = devicesById.get(deviceId);
    if (!device) return;
    const seenDevice = { ...device, ...fields, lastSeenAt: getTimeMs() };
    devicesById.set(deviceId, seenDevice);
    clearTimeout(heartbeatTimersById.get(deviceId));
    heartbeatTimersById.set(
      deviceId,
      setTimeout(() => expireHeartbeat(deviceId), HEARTBEAT_TIMEOUT_MS),
    );
    reportChange();
    // `lastSeenAt` alone is saved on disconnection, not with every heartbeat.
    if (seenDevice.name !== device.name || seenDevice.pendingCount !== device.pendingCount) {
      void saveDevices();
    }
  }

  function revokeToken(deviceId: string): void {
    const connection = connectionsById.get(deviceId);
    devicesById.delete(deviceId);
    connectionsById.delete(deviceId);
    expireHeartbeat(deviceId);
    connection?.send("refused", { reason: "invalidToken" });
    connection?.close();
  }

  reportChange();

  return {
    addDevice(device) {
      const pendingCount = devicesById.get(device.id)?.pendingCount ?? 0;
      devicesById.set(device.id, { ...device, pendingCount, lastSeenAt: getTimeMs() });
      return saveDevices();
    },
    isTokenValid: (deviceId, sessionToken) =>
      devicesById.get(deviceId)?.sessionToken === sessionToken,
    addConnection(deviceId, name, connection) {
      const earlierConnection = connectionsById.get(deviceId);
      connectionsById.set(deviceId, connection);
      earlierConnection?.close();
      markSeen(deviceId, { name });
    },
    removeConnection(deviceId, connection) {
      if (connectionsById.get(deviceId) !== connection) return;
      connectionsById.delete(deviceId);
      expireHeartbeat(deviceId);
      void saveDevices();
    },
    recordHeartbeat: (deviceId, pendingCount) => markSeen(deviceId, { pendingCount }),
    broadcast(name, payload) {
      for (const connection of connectionsById.values()) connection.send(name, payload);
    },
    removeDevice(deviceId) {
      revokeToken(deviceId);
      return saveDevices();
    },
    removeAllDevices() {
      for (const deviceId of [...devicesById.keys()]) revokeToken(deviceId);
      return repository.remove();
    },
  };
}
