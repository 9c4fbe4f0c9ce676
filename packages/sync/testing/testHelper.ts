import { createFakeLifecycle, TEST_EVENT_ID } from "@waypick/fakes";
import type { RandomSource } from "@waypick/platform";

import {
  type ConnectSocket,
  createHelperClient,
  type HelperClient,
  type HelperSession,
} from "../helper";
import { createTestDisk, type TestDisk } from "./testDisk";

export type TestHelper = {
  disk: TestDisk;
  client: HelperClient;
  /** The session of the first event. Throws when that event is not joined. */
  readonly session: HelperSession;
  /** Changes the clock as a user does: with the app in the background. */
  shiftClock(shiftMs: number): void;
  restart(): Promise<void>;
};

type TestHelperOptions = {
  deviceId: string;
  connectSocket: ConnectSocket;
  random: RandomSource;
  /** How far this device's clock is ahead of the host's. */
  clockLeadMs?: number;
};

export async function startTestHelper(options: TestHelperOptions): Promise<TestHelper> {
  const disk = createTestDisk();
  const lifecycle = createFakeLifecycle();
  let { clockLeadMs = 0 } = options;

  const startProcess = () =>
    createHelperClient({
      ...options,
      ...disk.mount(),
      lifecycle,
      getDeviceName: () => `Tablet ${options.deviceId}`,
      getTimeMs: () => Date.now() + clockLeadMs,
    });

  const helper: TestHelper = {
    disk,
    client: await startProcess(),
    get session() {
      const { sessions } = helper.client.store.getState();
      const session = sessions.find(({ eventId }) => eventId === TEST_EVENT_ID);
      if (!session) throw new Error(`device ${options.deviceId} has not joined ${TEST_EVENT_ID}`);
      return session;
    },
    shiftClock(shiftMs) {
      lifecycle.setForeground(false);
      clockLeadMs += shiftMs;
      lifecycle.setForeground(true);
    },
    async restart() {
      helper.client.close();
      helper.client = await startProcess();
    },
  };
  return helper;
}
