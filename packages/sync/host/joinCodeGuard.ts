import { createRefusal, createSuccess, type Result } from "@waypick/domain";
import type { RandomSource } from "@waypick/platform";
import type { StoredHosting, ValueRepository } from "@waypick/storage";

import type { HostSessionState } from "./hostSessionTypes";
import { createJoinThrottle } from "./joinThrottle";

const MAX_FAILED_JOIN_COUNT = 30;

export type CodeRefusal =
  { reason: "blocked"; retryInSec: number } | { reason: "invalidCode" | "attemptLimitExceeded" };

/** Owns the hosted event's join code and the limits on guessing it. */
export type JoinCodeGuard = {
  /** Returns the id of the event that `code` admits to. */
  verifyCode(code: string, remoteAddress: string): Result<string, CodeRefusal>;
  /** The event that the current code belongs to, whether or not it is hosted now. */
  getCodeEventId(): string | null;
  startHosting(eventId: string): Promise<void>;
  stopHosting(): Promise<void>;
  replaceJoinCode(): Promise<void>;
};

type JoinCodeGuardOptions = {
  repository: ValueRepository<StoredHosting>;
  random: RandomSource;
  getTimeMs: () => number;
  onChange: (state: Omit<HostSessionState, "devicesByEventId">) => void;
};

function createJoinCode(random: RandomSource, previousCode: string | undefined): string {
  const value = random.getRandomBytes(4).reduce((total, byte) => total * 256 + byte, 0);
  const code = String(value % 10_000).padStart(4, "0");
  return code === previousCode ? createJoinCode(random, previousCode) : code;
}

export async function loadJoinCodeGuard({
  repository,
  random,
  getTimeMs,
  onChange,
}: JoinCodeGuardOptions): Promise<JoinCodeGuard> {
  const throttle = createJoinThrottle(getTimeMs);
  let hosting = await repository.load();

  function isPaused(): boolean {
    return (hosting?.failedJoinCount ?? 0) >= MAX_FAILED_JOIN_COUNT;
  }

  function reportChange(): void {
    onChange({
      hostedEventId: hosting?.isHosting ? hosting.eventId : null,
      joinCode: hosting?.joinCode ?? null,
      isCodeJoinPaused: isPaused(),
    });
  }

  async function setHosting(newHosting: StoredHosting | null): Promise<void> {
    if (!newHosting) return;
    hosting = newHosting;
    const whenSaved = repository.save(newHosting);
    reportChange();
    await whenSaved;
  }

  function createCodeFields(): Pick<StoredHosting, "joinCode" | "failedJoinCount"> {
    return { joinCode: createJoinCode(random, hosting?.joinCode), failedJoinCount: 0 };
  }

  function findBlock(remoteAddress: string): CodeRefusal | null {
    const retryInSec = throttle.getRetryInSec(remoteAddress);
    return retryInSec > 0 ? { reason: "blocked", retryInSec } : null;
  }

  reportChange();

  return {
    verifyCode(code, remoteAddress) {
      const block = findBlock(remoteAddress);
      if (block) return createRefusal(block);
      if (isPaused()) return createRefusal({ reason: "attemptLimitExceeded" });
      if (hosting?.isHosting && code === hosting.joinCode) {
        throttle.recordSuccess(remoteAddress);
        return createSuccess(hosting.eventId);
      }
      throttle.recordFailure(remoteAddress);
      void setHosting(hosting && { ...hosting, failedJoinCount: hosting.failedJoinCount + 1 });
      return createRefusal(findBlock(remoteAddress) ?? { reason: "invalidCode" });
    },
    getCodeEventId: () => hosting?.eventId ?? null,
    startHosting(eventId) {
      const codeFields = hosting?.eventId === eventId ? hosting : createCodeFields();
      return setHosting({ ...codeFields, eventId, isHosting: true });
    },
    stopHosting: () => setHosting(hosting && { ...hosting, isHosting: false }),
    replaceJoinCode: () => setHosting(hosting && { ...hosting, ...createCodeFields() }),
  };
}
