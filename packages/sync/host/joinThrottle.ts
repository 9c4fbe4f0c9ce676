const MAX_FAILURE_COUNT_PER_ADDRESS = 5;
const BLOCK_DURATION_MS = 60_000;

type AddressState = { failureCount: number; blockedUntil: number };

/** Counts wrong codes by remote address, because a client chooses its own `deviceId`. */
type JoinThrottle = {
  /** Returns 0 when `address` is not blocked. */
  getRetryInSec(address: string): number;
  recordFailure(address: string): void;
  recordSuccess(address: string): void;
};

export function createJoinThrottle(getTimeMs: () => number): JoinThrottle {
  const statesByAddress = new Map<string, AddressState>();
  return {
    getRetryInSec(address) {
      const remainingMs = (statesByAddress.get(address)?.blockedUntil ?? 0) - getTimeMs();
      // The clock can be set back while the app is in the background.
      if (remainingMs > BLOCK_DURATION_MS) return 0;
      return Math.max(0, Math.ceil(remainingMs / 1000));
    },
    recordFailure(address) {
      const failureCount = (statesByAddress.get(address)?.failureCount ?? 0) + 1;
      statesByAddress.set(
        address,
        failureCount < MAX_FAILURE_COUNT_PER_ADDRESS
          ? { failureCount, blockedUntil: 0 }
          : { failureCount: 0, blockedUntil: getTimeMs() + BLOCK_DURATION_MS },
      );
    },
    recordSuccess(address) {
      statesByAddress.delete(address);
    },
  };
}
