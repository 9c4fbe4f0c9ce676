import { type Conflict, selectConflicts } from "@waypick/domain";
import { createSeededRandom, type SeededRandom } from "@waypick/fakes";
import { afterEach, beforeEach, vi } from "vitest";

import type { HelperClient } from "../helper";
import { createMemoryNetwork, type MemoryNetwork, type MemoryRoute } from "./memoryNetwork";
import { startTestHelper, type TestHelper } from "./testHelper";
import { startTestHost, type TestHost } from "./testHost";

export const HOST_ADDRESS = { host: "127.0.0.1", port: 47_800 };
export const LESSON_START_AT = 1_800_000_000_000;

/** Longer than a ping timeout and a retry together. */
const RECOVERY_MS = 15_000;

export type RoutedHelper = TestHelper & { route: MemoryRoute };

export type TestLesson = {
  host: TestHost;
  network: MemoryNetwork;
  random: SeededRandom;
  createHelper(deviceId: string, options?: HelperOptions): Promise<RoutedHelper>;
  /** Creates a helper and joins it by code. */
  addHelper(deviceId: string, options?: HelperOptions): Promise<RoutedHelper>;
  getConflicts(): Conflict[];
};

type HelperOptions = { clockLeadMs?: number; getLatencyMs?: () => number; address?: string };

export function installFakeTimers(): void {
  beforeEach(() => {
    vi.useFakeTimers({ now: LESSON_START_AT });
  });
  afterEach(() => {
    vi.useRealTimers();
  });
}

export async function advanceTime(durationMs: number): Promise<void> {
  await vi.advanceTimersByTimeAsync(durationMs);
}

/** Restores the helper's route, and waits until it has joined again and sent its queue. */
export async function restoreRoute(helper: RoutedHelper): Promise<void> {
  helper.route.restore();
  await advanceTime(RECOVERY_MS);
}

export async function joinByCode(
  helper: TestHelper,
  code: string,
): ReturnType<HelperClient["joinEvent"]> {
  const whenAnswered = helper.client.joinEvent(HOST_ADDRESS, code);
  await advanceTime(1000);
  return whenAnswered;
}

/** The production host and helpers over an in-memory network. Needs fake timers. */
export async function startTestLesson(seed = 1): Promise<TestLesson> {
  const network = createMemoryNetwork();
  const random = createSeededRandom(seed);
  const host = await startTestHost(network.createServer, random);

  const createHelper: TestLesson["createHelper"] = async (deviceId, options = {}) => {
    const { clockLeadMs, getLatencyMs = () => 5, address = `address-${deviceId}` } = options;
    const route = network.createRoute(address, getLatencyMs);
    const { connectSocket } = route;
    const helper = await startTestHelper({ deviceId, connectSocket, random, clockLeadMs });
    return Object.assign(helper, { route });
  };

  return {
    host,
    network,
    random,
    createHelper,
    async addHelper(deviceId, options) {
      const helper = await createHelper(deviceId, options);
      const result = await joinByCode(helper, host.getJoinCode());
      if (!result.isOk) throw new Error(`join refused: ${result.refusal.reason}`);
      return helper;
    },
    getConflicts: () => selectConflicts(host.event.store.getState()),
  };
}
