import { createRefusal, createSuccess, indexById, type Result } from "../common";
import type { Event, EventConfig, EventData, EventStatus } from "../event";
import { getMissingRequirements } from "./eventConfig";
import { countReferencingRuns } from "./runReferences";
import type { SetupDraft } from "./setupDraft";

/** The payload of `config:refused`. */
export type ConfigRefusal =
  { reason: "courseHasRuns"; courseId: string } | { reason: "runnerHasRuns"; runnerId: string };

/** `initialDraft` is the draft as setup opened it, so the two differ by the teacher's edits. */
type SetupEdit = { initialDraft: SetupDraft; draft: SetupDraft; now: number };

type OrderedRecord = { id: string; order: number; deletedAt: number | null };

function getRemovedIds({ initialDraft, draft }: SetupEdit, key: "runners" | "courses"): string[] {
  const keptIds = new Set(draft[key].map((record) => record.id));
  return initialDraft[key].map((record) => record.id).filter((id) => !keptIds.has(id));
}

/**
 * Appends the stored records that the draft lacks, and renumbers `order`. They are the ones that
 * the teacher removed, earlier soft deletions, and any that an arriving run has restored since.
 */
function mergeRecords<TRecord extends OrderedRecord>(
  draftedRecords: readonly TRecord[],
  storedRecords: readonly TRecord[],
  removedIds: readonly string[],
  softDeletedAt: number | null,
): TRecord[] {
  const draftedById = indexById(draftedRecords);
  const otherRecords = storedRecords.flatMap((record) => {
    if (draftedById.has(record.id)) return [];
    if (!removedIds.includes(record.id)) return [record];
    return softDeletedAt === null ? [] : [{ ...record, deletedAt: softDeletedAt }];
  });
  return [...draftedRecords, ...otherRecords].map((record, order) => ({ ...record, order }));
}

function getStatus({ event, runners, courses }: EventConfig): EventStatus {
  if (event.status === "running" || event.status === "closed") return event.status;
  return getMissingRequirements({ runners, courses }).length === 0 ? "ready" : "draft";
}

function mergeEvent(event: Event, { initialDraft, draft, now }: SetupEdit): Event {
  // The board can extend the limit while setup is open.
  const isLimitEdited = draft.event.sessionLimitSec !== initialDraft.event.sessionLimitSec;
  const sessionLimitSec = isLimitEdited ? draft.event.sessionLimitSec : event.sessionLimitSec;
  return { ...event, ...draft.event, sessionLimitSec, updatedAt: now };
}

/** Applies the teacher's edits to the current `data`, keeping what changed while setup was open. */
export function applySetupDraft(
  data: EventData,
  edit: SetupEdit,
): Result<EventConfig, ConfigRefusal> {
  const removedCourseIds = getRemovedIds(edit, "courses");
  const removedRunnerIds = getRemovedIds(edit, "runners");
  const hasRuns = (recordId: string): boolean => countReferencingRuns(data.runs, recordId) > 0;
  const courseId = removedCourseIds.find(hasRuns);
  if (courseId) return createRefusal({ reason: "courseHasRuns", courseId });
  const runnerId = removedRunnerIds.find(hasRuns);
  if (runnerId) return createRefusal({ reason: "runnerHasRuns", runnerId });

  const event = mergeEvent(data.event, edit);
  const commonFields = { eventId: event.id, order: 0, deletedAt: null };
  const storedRunnersById = indexById(data.runners);
  const draftedRunners = edit.draft.runners.map((runnerDraft) => ({
    attendance: "present" as const,
    readySince: event.status === "running" ? edit.now : null,
    ...storedRunnersById.get(runnerDraft.id),
    ...commonFields,
    ...runnerDraft,
  }));
  const draftedCourses = edit.draft.courses.map((course) => ({ ...commonFields, ...course }));

  // Once started, an offline helper may hold a run for a removed record, so the record is kept.
  const softDeletedAt = event.startedAt === null ? null : edit.now;
  const runners = mergeRecords(draftedRunners, data.runners, removedRunnerIds, softDeletedAt);
  const courses = mergeRecords(draftedCourses, data.courses, removedCourseIds, softDeletedAt);
  const status = getStatus({ event, runners, courses });
  return createSuccess({ event: { ...event, status }, runners, courses });
}
