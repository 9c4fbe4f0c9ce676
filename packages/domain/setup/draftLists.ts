import type { RunnerDraft } from "./setupDraft";

/** Replaces the record that has the same id, or appends `record` when none does. */
export function upsertRecord<TRecord extends { id: string }>(
  records: readonly TRecord[],
  record: TRecord,
): TRecord[] {
  if (!records.some(({ id }) => id === record.id)) return [...records, record];
  return records.map((other) => (other.id === record.id ? record : other));
}

/** Moves the record `recordId` by `offset` positions, stopping at either end. */
export function moveRecord<TRecord extends { id: string }>(
  records: readonly TRecord[],
  recordId: string,
  offset: number,
): TRecord[] {
  const reordered = [...records];
  const index = records.findIndex(({ id }) => id === recordId);
  if (index >= 0) reordered.splice(Math.max(0, index + offset), 0, ...reordered.splice(index, 1));
  return reordered;
}

export function sortRunnersByName(runners: readonly RunnerDraft[], locale: string): RunnerDraft[] {
  const collator = new Intl.Collator(locale, { numeric: true });
  return [...runners].sort((a, b) => collator.compare(a.displayName, b.displayName));
}

/** Puts the record `recordId` of `initialRecords` back into `records`, at its initial index. */
export function restoreRecord<TRecord extends { id: string }>(
  records: readonly TRecord[],
  initialRecords: readonly TRecord[],
  recordId: string,
): TRecord[] {
  const index = initialRecords.findIndex(({ id }) => id === recordId);
  const restoredRecords = initialRecords.filter(({ id }) => id === recordId);
  return [...records.slice(0, index), ...restoredRecords, ...records.slice(index)];
}
