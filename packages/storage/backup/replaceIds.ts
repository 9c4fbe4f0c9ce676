import type { Run } from "@waypick/domain";

import type { BackupEvent } from "./backupSchema";

function mapIds({ config, records }: BackupEvent, mapId: (id: string) => string): BackupEvent {
  const eventId = mapId(config.event.id);
  const mapRun = (run: Run): Run => ({
    ...run,
    id: mapId(run.id),
    eventId,
    runnerId: mapId(run.runnerId),
    courseId: mapId(run.courseId),
    teamId: run.teamId && mapId(run.teamId),
  });
  return {
    config: {
      event: { ...config.event, id: eventId },
      runners: config.runners.map((runner) => ({ ...runner, id: mapId(runner.id), eventId })),
      courses: config.courses.map((course) => ({ ...course, id: mapId(course.id), eventId })),
    },
    records: records.map(({ run, originalRun, conflicts }) => ({
      run: mapRun(run),
      originalRun: originalRun && mapRun(originalRun),
      conflicts,
    })),
  };
}

/**
 * Replaces every id of `event` with one from `createId`. The new ids sort as the old ones did,
 * because `selectCountedRuns` breaks ties by id.
 */
export function replaceIds(event: BackupEvent, createId: () => string): BackupEvent {
  const oldIds = new Set<string>();
  mapIds(event, (id) => {
    oldIds.add(id);
    return id;
  });
  const newIds = Array.from(oldIds, () => createId()).sort();
  const newIdsByOldId = new Map([...oldIds].sort().map((oldId, index) => [oldId, newIds[index]]));
  return mapIds(event, (id) => newIdsByOldId.get(id) ?? id);
}
