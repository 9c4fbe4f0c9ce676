import type { Run } from "@waypick/domain";

/** The greater `lamport` is newer, and the greater `deviceId` wins a tie. */
export function isNewerVersion(a: Run, b: Run): boolean {
  return a.lamport === b.lamport ? a.deviceId > b.deviceId : a.lamport > b.lamport;
}
