import type { Run } from "./runSchema";

/** Added to `lamport` by a teacher's void, abandon or correction, to outrank a stale helper. */
export const TEACHER_LAMPORT_INCREMENT = 1000;

/** `override` is a teacher's void, abandon or correction. A helper makes only the other kinds. */
export type RunChangeKind = "start" | "finish" | "undo" | "override";

/** The output of a timing command: one run's new version, and the version that it replaces. */
export type RunChange = {
  kind: RunChangeKind;
  previousRun: Run | null;
  run: Run;
};

/** The inputs that a command cannot derive from event data. `now` is in host time. */
export type CommandContext = {
  now: number;
  deviceId: string;
  createId: () => string;
};

export function createRunChange(
  kind: RunChangeKind,
  previousRun: Run,
  fields: Partial<Run>,
  { now, deviceId }: Pick<CommandContext, "now" | "deviceId">,
): RunChange {
  const lamport = previousRun.lamport + (kind === "override" ? TEACHER_LAMPORT_INCREMENT : 1);
  return {
    kind,
    previousRun,
    run: { ...previousRun, ...fields, lamport, deviceId, updatedAt: now },
  };
}
