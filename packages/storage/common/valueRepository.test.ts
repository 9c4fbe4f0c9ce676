import { createMemoryStorage } from "@waypick/fakes";
import { expect, it } from "vitest";
import * as z from "zod/mini";

import { createValueRepository } from "./valueRepository";
import { createWriteQueue } from "./writeQueue";

function createCountRepository(entries: Map<string, string>) {
  const context = { storage: createMemoryStorage(entries), writeQueue: createWriteQueue() };
  return createValueRepository(context, "count", z.int());
}

it("stores a value with its formatVersion", async () => {
  const entries = new Map();

  await createCountRepository(entries).save(0);

  expect(entries.get("count")).toBe('{"formatVersion":1,"data":0}');
  expect(await createCountRepository(entries).load()).toBe(0);
});

it.each([
  ["malformed JSON", '{"formatVersion":1,"da'],
  ["data that fails the schema", '{"formatVersion":1,"data":"seven"}'],
  ["a newer formatVersion", '{"formatVersion":2,"data":7}'],
])("keeps a copy of %s when a save replaces it", async (_, text) => {
  const entries = new Map([["count", text]]);
  const repository = createCountRepository(entries);

  expect(await repository.load()).toBeNull();
  await repository.save(1);

  expect(entries.get("count.unreadable")).toBe(text);
});
