import type { Run } from "@waypick/domain";
import type { KeyValueStorage } from "@waypick/platform";
import * as z from "zod/mini";

import { getKeysWithPrefix } from "./storageContext";
import { decodeValue, encodeValue } from "./versionedValue";

const RUN_PAGE_SIZE = 16;
/** A full page still accepts the remaining runs of a team that it holds, up to this size. */
const MAX_RUN_PAGE_SIZE = 20;

type RunRecord = { run: Pick<Run, "id" | "teamId"> };

/** The records of one event, split over the keys `<keyPrefix>0`, `<keyPrefix>1`, and so on. */
export type RunPages<TRecord> = {
  getRecords(): TRecord[];
  /**
   * Inserts or replaces `records` by run id in memory, and returns the write that stores their
   * pages as they are now. Pass it to the write queue at once, so that writes keep their order.
   */
  putRecords(records: readonly TRecord[]): () => Promise<void>;
};

export function createRunPages<TRecord extends RunRecord>(
  storage: KeyValueStorage,
  keyPrefix: string,
  storedPages: readonly (readonly TRecord[])[] = [],
): RunPages<TRecord> {
  const pages = [...storedPages];
  const pageIndexByRunId = new Map<string, number>();
  const pageIndexByTeamId = new Map<string, number>();

  function setPageIndex({ run }: TRecord, pageIndex: number): void {
    pageIndexByRunId.set(run.id, pageIndex);
    if (run.teamId !== null) pageIndexByTeamId.set(run.teamId, pageIndex);
  }

  function hasRoom(pageIndex: number, pageSize: number): boolean {
    return (pages[pageIndex]?.length ?? pageSize) < pageSize;
  }

  function getPageIndex({ run }: TRecord): number {
    const runPageIndex = pageIndexByRunId.get(run.id);
    if (runPageIndex !== undefined) return runPageIndex;
    const teamPageIndex = run.teamId === null ? undefined : pageIndexByTeamId.get(run.teamId);
    if (teamPageIndex !== undefined && hasRoom(teamPageIndex, MAX_RUN_PAGE_SIZE)) {
      return teamPageIndex;
    }
    return hasRoom(pages.length - 1, RUN_PAGE_SIZE) ? pages.length - 1 : pages.length;
  }

  pages.forEach((page, pageIndex) => {
    for (const record of page) setPageIndex(record, pageIndex);
  });

  return {
    getRecords: () => pages.flat(),
    putRecords(records) {
      const changedPages = new Map<number, readonly TRecord[]>();
      for (const record of records) {
        const pageIndex = getPageIndex(record);
        const oldPage = pages[pageIndex] ?? [];
        const page = pageIndexByRunId.has(record.run.id)
          ? oldPage.map((oldRecord) => (oldRecord.run.id === record.run.id ? record : oldRecord))
          : [...oldPage, record];
        pages[pageIndex] = page;
        changedPages.set(pageIndex, page);
        setPageIndex(record, pageIndex);
      }
      return async () => {
        for (const [pageIndex, page] of changedPages) {
          await storage.setItem(`${keyPrefix}${pageIndex}`, encodeValue(page));
        }
      };
    },
  };
}

/** Resolves to null when a page is invalid, or missing from the sequence. */
export async function loadRunPages<TRecord extends RunRecord>(
  storage: KeyValueStorage,
  keyPrefix: string,
  recordSchema: z.ZodMiniType<TRecord>,
): Promise<RunPages<TRecord> | null> {
  const pageCount = (await getKeysWithPrefix(storage, keyPrefix)).length;
  const keys = Array.from({ length: pageCount }, (_, pageIndex) => `${keyPrefix}${pageIndex}`);
  const textsByKey = new Map(await storage.multiGet(keys));
  const pageSchema = z.array(recordSchema);
  const pages: TRecord[][] = [];
  for (const key of keys) {
    const page = decodeValue(textsByKey.get(key) ?? null, pageSchema);
    if (!page) return null;
    pages.push(page);
  }
  return createRunPages(storage, keyPrefix, pages);
}
