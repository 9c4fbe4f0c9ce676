import { randomUUID } from "node:crypto";

import { buildEventData, buildRun } from "@waypick/fakes";
import { createHostRunRecord, hostRunRecordSchema } from "@waypick/storage";
import { expect, it } from "vitest";

import { buildUpsert } from "../testing/loopbackHost";
import { applyRunUpsert } from "./applyRunUpsert";

it("keeps a corrected run that ten helpers finished again and again under 3 KB", () => {
  const now = 1_800_000_000_000;
  const timestamps = { decisionStartAt: now, chosenAt: now, finishedAt: now, updatedAt: now };
  const run = buildRun({ ...timestamps, correctedAt: now, teamId: randomUUID(), lamport: 1002 });
  const deviceIds = Array.from({ length: 10 }, () => randomUUID());
  let record = { ...createHostRunRecord(run), originalRun: run };

  for (let index = 0; index < 100; index++) {
    const deviceId = deviceIds[index % deviceIds.length];
    const state = { ...buildEventData(), recordsByRunId: new Map([[run.id, record]]) };
    const upsert = buildUpsert({ deviceId, lamport: 2, finishedAt: now + 60_000 });
    record = applyRunUpsert(state, upsert, { hostId: "host", deviceId, clockOffsetMs: 0 }).record;
  }

  expect(record.conflicts).toHaveLength(10);
  expect(hostRunRecordSchema.safeParse(record).success).toBe(true);
  expect(JSON.stringify(record).length).toBeLessThan(3000);
});
