export const TIME_SAMPLE_COUNT = 5;

/** `sentAt` and `receivedAt` are in the helper's time, and `hostSentAt` in the host's. */
export type TimeSample = { sentAt: number; hostSentAt: number; receivedAt: number };

/** Host time minus helper time, from the sample with the shortest round trip. */
export function calculateClockOffsetMs(samples: readonly TimeSample[]): number {
  const { sentAt, hostSentAt, receivedAt } = samples.reduce((best, sample) =>
    sample.receivedAt - sample.sentAt < best.receivedAt - best.sentAt ? sample : best,
  );
  return Math.round(hostSentAt - (sentAt + receivedAt) / 2);
}
