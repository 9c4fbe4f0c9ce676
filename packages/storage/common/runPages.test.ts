import { buildRun, createFaultyStorage, createMemoryStorage, createTestId } from "@waypick/fakes";
import { expect, it } from "vitest";

import { createHostRunRecord, hostRunRecordSchema } from "../hostRunRecord";
import { createRunPages, loadRunPages } from "./runPages";

const TEAM_ID = createTestId(7);

function buildRecords(firstIndex: number, count: number, teamId: string | null = null) {
  return Array.from({ length: count }, (_, offset) =>
    createHostRunRecord(buildRun({ id: createTestId(firstIndex + offset), teamId })),
  );
}

async function createPages(recordCount: number) {
  const storage = createFaultyStorage(createMemoryStorage());
  const pages = createRunPages(storage, "runs/");
  await pages.putRecords(buildRecords(0, recordCount))();
  storage.writes.length = 0;
  return { storage, pages, getWrittenKeys: () => storage.writes.map((write) => write.key) };
}

it("loads the records of more than ten pages in their order", async () => {
  const { storage } = await createPages(200);

  const pages = await loadRunPages(storage, "runs/", hostRunRecordSchema);

  expect(pages?.getRecords()).toEqual(buildRecords(0, 200));
});

it("rewrites only the page that holds a changed run", async () => {
  const { pages, getWrittenKeys } = await createPages(200);

  await pages.putRecords(buildRecords(20, 1))();

  expect(getWrittenKeys()).toEqual(["runs/1"]);
  expect(pages.getRecords()).toHaveLength(200);
});

it("stores a team in one write when its page has one free slot", async () => {
  const { pages, getWrittenKeys } = await createPages(15);

  await pages.putRecords(buildRecords(100, 4, TEAM_ID))();

  expect(getWrittenKeys()).toEqual(["runs/0"]);
});

it("puts a partner that arrives after a restart on the team's page", async () => {
  const { storage, pages, getWrittenKeys } = await createPages(15);
  await pages.putRecords([...buildRecords(100, 1, TEAM_ID), ...buildRecords(200, 5)])();
  const reloadedPages = await loadRunPages(storage, "runs/", hostRunRecordSchema);

  await reloadedPages?.putRecords(buildRecords(101, 1, TEAM_ID))();

  expect(getWrittenKeys()).toEqual(["runs/0", "runs/1", "runs/0"]);
});

it("limits the page size when too many runs share a teamId", async () => {
  const { pages, getWrittenKeys } = await createPages(0);

  await pages.putRecords(buildRecords(100, 41, TEAM_ID))();

  expect(getWrittenKeys()).toEqual(["runs/0", "runs/1", "runs/2"]);
});

it("resolves to null when a page is missing from the sequence", async () => {
  const { storage } = await createPages(40);
  await storage.multiRemove(["runs/1"]);

  expect(await loadRunPages(storage, "runs/", hostRunRecordSchema)).toBeNull();
});
