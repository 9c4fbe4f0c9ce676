import { useCallback, useMemo, useState } from "react";
import { useStore } from "zustand";

import { useRootNavigation } from "../../routes";
import type { EventEntry } from "../../stores/eventsStore";
import { useServices } from "../../stores/servicesContext";
import { useLayout } from "../common/useLayout";
import { useTickValue } from "../common/useTickValue";
import { buildEventListRows, type EventListRow } from "./eventListRows";
import { type SetOpenSwipeable, useOpenSwipeable } from "./useOpenSwipeable";

type EventSheetType = "menu" | "duplicate" | "delete";
export type OpenEventSheet = (type: EventSheetType, entry: EventEntry) => void;

type EventsScreenModel = {
  rows: EventListRow[];
  columnCount: number;
  sheet: { type: EventSheetType; entry: EventEntry } | null;
  openSheet: OpenEventSheet;
  setOpenSwipeable: SetOpenSwipeable;
  closeSheet: () => void;
  duplicateEvent: (eventId: string) => Promise<void>;
};

export function useEventsScreen(): EventsScreenModel {
  const navigation = useRootNavigation();
  const { eventsStore, getToday, getTimeMs } = useServices();
  const entriesById = useStore(eventsStore, (state) => state.entriesById);
  const today = useTickValue(getToday);
  const { isTwoPane, isLargeText } = useLayout();
  const columnCount = isTwoPane && !isLargeText ? 2 : 1;
  const [sheet, setSheet] = useState<EventsScreenModel["sheet"]>(null);

  const rows = useMemo(
    () => buildEventListRows([...entriesById.values()], { today, now: getTimeMs(), columnCount }),
    [entriesById, today, getTimeMs, columnCount],
  );
  const setOpenSwipeable = useOpenSwipeable();
  const openSheet = useCallback<OpenEventSheet>(
    (type, entry) => {
      setOpenSwipeable(null);
      setSheet({ type, entry });
    },
    [setOpenSwipeable],
  );

  async function duplicateEvent(eventId: string): Promise<void> {
    setSheet(null);
    const copyId = await eventsStore.getState().duplicateEvent(eventId);
    // With no copy the source is unreadable, which its own screen explains.
    navigation.navigate("Dashboard", { eventId: copyId ?? eventId });
  }

  return {
    rows,
    columnCount,
    sheet,
    openSheet,
    setOpenSwipeable,
    closeSheet: () => setSheet(null),
    duplicateEvent,
  };
}
