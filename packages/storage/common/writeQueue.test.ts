import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { createWriteQueue } from "./writeQueue";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createDisk() {
  const disk = {
    isFull: true,
    names: [] as string[],
    createWrite: (name: string) => async () => {
      if (disk.isFull) throw new Error("disk is full");
      disk.names.push(name);
    },
  };
  return disk;
}

it("starts a write only after the previous one has finished", async () => {
  const queue = createWriteQueue();
  const names: string[] = [];

  void queue.enqueue(async () => {
    await new Promise((resolve) => setTimeout(resolve, 50));
    names.push("slow");
  });
  void queue.enqueue(async () => void names.push("fast"));
  await vi.advanceTimersByTimeAsync(50);

  expect(names).toEqual(["slow", "fast"]);
});

it("sets hasWriteError and leaves the write unresolved while it fails", async () => {
  const queue = createWriteQueue();
  const onSaved = vi.fn();

  void queue.enqueue(createDisk().createWrite("a")).then(onSaved);
  await vi.advanceTimersByTimeAsync(60_000);

  expect(queue.store.getState().hasWriteError).toBe(true);
  expect(onSaved).not.toHaveBeenCalled();
});

it("retries failed writes in order, then clears hasWriteError", async () => {
  const queue = createWriteQueue();
  const disk = createDisk();
  void queue.enqueue(disk.createWrite("a"));
  void queue.enqueue(disk.createWrite("b"));
  await vi.advanceTimersByTimeAsync(0);

  disk.isFull = false;
  await vi.advanceTimersByTimeAsync(2000);

  expect(disk.names).toEqual(["a", "b"]);
  expect(queue.store.getState().hasWriteError).toBe(false);
});

it("runs an enqueueFirst write ahead of a failing one", async () => {
  const queue = createWriteQueue();
  const disk = createDisk();
  void queue.enqueue(disk.createWrite("a"));
  await vi.advanceTimersByTimeAsync(0);

  await queue.enqueueFirst(async () => {
    disk.isFull = false;
  });
  await queue.waitForWrites();

  expect(disk.names).toEqual(["a"]);
});
