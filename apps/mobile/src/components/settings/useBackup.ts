import { createFileName } from "@waypick/reports";
import {
  type BackupRefusal,
  compareNewestFirst,
  createBackupText,
  type EventSnapshot,
  type EventSummary,
} from "@waypick/storage";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices } from "../../stores/servicesContext";
import { type ShareStatus, useShareFile } from "../export/useShareFile";

type BackupModel = {
  summaries: EventSummary[];
  excludedIds: ReadonlySet<string>;
  selectedCount: number;
  refusal: BackupRefusal | null;
  shareStatus: ShareStatus;
  isWorking: boolean;
  toggleEvent(eventId: string): void;
  toggleAll(): void;
  shareBackup(): Promise<void>;
};

/** The events that can be backed up, newest first. */
export function useReadableSummaries(): EventSummary[] {
  const entriesById = useStore(useServices().eventsStore, (state) => state.entriesById);
  return useMemo(
    () =>
      [...entriesById.values()]
        .flatMap(({ summary, isUnreadable }) => (summary && !isUnreadable ? [summary] : []))
        .sort(compareNewestFirst),
    [entriesById],
  );
}

export function useBackup(): BackupModel {
  const { t } = useTranslation("settings");
  const { eventsStore, getTimeMs, getToday } = useServices();
  const { status: shareStatus, shareFile } = useShareFile();
  const summaries = useReadableSummaries();
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  const [refusal, setRefusal] = useState<BackupRefusal | null>(null);
  const [isWorking, setIsWorking] = useState(false);
  const selectedSummaries = summaries.filter((summary) => !excludedIds.has(summary.id));

  async function buildAndShare(): Promise<BackupRefusal | null> {
    const snapshots: EventSnapshot[] = [];
    for (const { id, name } of selectedSummaries) {
      const snapshot = await eventsStore.getState().readEvent(id);
      if (!snapshot) return { reason: "invalidEvent", eventName: name };
      snapshots.push(snapshot);
    }
    const result = createBackupText(snapshots, getTimeMs());
    if (!result.isOk) return result.refusal;
    const fileName = createFileName([t("backup.fileName"), getToday()], "json");
    await shareFile(() => ({ fileName, mimeType: "application/json", text: result.value }));
    return null;
  }

  return {
    summaries,
    excludedIds,
    selectedCount: selectedSummaries.length,
    refusal,
    shareStatus,
    isWorking,
    toggleEvent(eventId) {
      const newExcludedIds = new Set(excludedIds);
      if (!newExcludedIds.delete(eventId)) newExcludedIds.add(eventId);
      setExcludedIds(newExcludedIds);
    },
    toggleAll() {
      const areAllSelected = selectedSummaries.length === summaries.length;
      setExcludedIds(new Set(areAllSelected ? summaries.map((summary) => summary.id) : []));
    },
    async shareBackup() {
      setIsWorking(true);
      setRefusal(await buildAndShare());
      setIsWorking(false);
    },
  };
}
