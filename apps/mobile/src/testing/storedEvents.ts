import { createWriteQueue, loadEventRepository } from "@waypick/storage";

/** Reads every event from the device's storage, as a restart would. */
export async function readStoredEvents({ storage }) {
  const repository = await loadEventRepository({ storage, writeQueue: createWriteQueue() });
  const snapshots = await Promise.all(
    [...repository.summariesById.keys()].map(repository.loadEvent),
  );
  return snapshots.map(({ config, records }) => ({
    ...config,
    runs: records.map(({ run }) => run),
  }));
}
