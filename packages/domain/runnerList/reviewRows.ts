import { groupBy } from "../common";
import { MAX_GROUP_LENGTH, MAX_RUNNER_COUNT, MAX_RUNNER_NAME_LENGTH } from "../runner";
import type { RunnerRow } from "./parseRunnerList";
import { foldText } from "./text";

type RowFlag = "nameTooLong" | "groupTooLong" | "alreadyListed" | "duplicate" | "unusualName";

/** `key` depends on the row's content, so that it survives typing on other lines. */
export type ReviewedRow = RunnerRow & { key: string; flag: RowFlag | null };

/** The teacher's changes in the preview, by row key. A null value removes the row. */
export type RowEdits = ReadonlyMap<string, RunnerRow | null>;

export type RowReview = {
  rows: ReviewedRow[];
  alreadyListedKeys: string[];
  tooLongRows: ReviewedRow[];
  /** How far the listed runners and `rows` together exceed MAX_RUNNER_COUNT. */
  excessCount: number;
};

/** A letter and a digit or separator, as in "Ana 6B", "28 pupils" or an e-mail address. */
const UNUSUAL_NAME = /^(?=.*\p{L}).*[\d@;:|]/u;

function getIdentity({ displayName, group }: RunnerRow): string {
  return foldText(`${displayName}\n${group ?? ""}`);
}

function getLengthFlag({ displayName, group }: RunnerRow): RowFlag | null {
  if (displayName.length > MAX_RUNNER_NAME_LENGTH) return "nameTooLong";
  return group !== null && group.length > MAX_GROUP_LENGTH ? "groupTooLong" : null;
}

/** Applies `edits` to the parsed rows, and flags each against the others and `listedRunners`. */
export function reviewRows(
  parsedRows: readonly RunnerRow[],
  listedRunners: readonly RunnerRow[],
  edits: RowEdits,
): RowReview {
  const listedByIdentity = groupBy(listedRunners, getIdentity);
  const occurrenceCounts = new Map<string, number>();
  const seenIdentities = new Set(listedByIdentity.keys());
  const rows: ReviewedRow[] = [];

  for (const parsedRow of parsedRows) {
    const parsedIdentity = getIdentity(parsedRow);
    const occurrenceIndex = occurrenceCounts.get(parsedIdentity) ?? 0;
    occurrenceCounts.set(parsedIdentity, occurrenceIndex + 1);
    const key = `${parsedIdentity}\n${occurrenceIndex}`;
    const editedRow = edits.get(key);
    if (editedRow === null) continue;

    const row = editedRow ?? parsedRow;
    const identity = editedRow ? getIdentity(editedRow) : parsedIdentity;
    // Each listed runner accounts for one pasted row, so that a new namesake is not skipped.
    const isListed = occurrenceIndex < (listedByIdentity.get(identity)?.length ?? 0);
    const duplicateFlag = seenIdentities.has(identity) ? "duplicate" : null;
    seenIdentities.add(identity);
    const nameFlag = UNUSUAL_NAME.test(row.displayName) ? "unusualName" : null;
    const flag = getLengthFlag(row) ?? (isListed ? "alreadyListed" : duplicateFlag) ?? nameFlag;
    rows.push({ displayName: row.displayName, group: row.group, key, flag });
  }

  return {
    rows,
    alreadyListedKeys: rows.filter((row) => row.flag === "alreadyListed").map((row) => row.key),
    tooLongRows: rows.filter(getLengthFlag),
    excessCount: Math.max(0, listedRunners.length + rows.length - MAX_RUNNER_COUNT),
  };
}
