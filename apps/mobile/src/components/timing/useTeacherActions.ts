import { isPastCutoff, reopenSession, startSession } from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";
import { useMemo, useState } from "react";

import { usePlatform } from "../../platform";
import { useRootNavigation } from "../../routes";

export type TeacherSheet =
  | { type: "runEditor"; runId: string }
  | { type: "arrival"; runnerId: string }
  | { type: "extendLimit" }
  | { type: "endSession" };

export type TeacherActions = {
  openSheet(sheet: TeacherSheet): void;
  closeSheet(): void;
  openRunEditor(runId: string): void;
  openArrival(runnerId: string): void;
  openScreen(name: "Attendance" | "Conflicts" | "Results"): void;
  startTiming(): void;
  resumeTiming(): void;
};

/** `actions` keeps its identity, so opening a sheet re-renders no tile. */
export function useTeacherActions(hostEvent: HostEvent): {
  sheet: TeacherSheet | null;
  actions: TeacherActions;
} {
  const navigation = useRootNavigation();
  const { haptics } = usePlatform();
  const [sheet, setSheet] = useState<TeacherSheet | null>(null);

  const actions = useMemo(
    (): TeacherActions => ({
      openSheet: setSheet,
      closeSheet: () => setSheet(null),
      openRunEditor: (runId) => setSheet({ type: "runEditor", runId }),
      openArrival: (runnerId) => setSheet({ type: "arrival", runnerId }),
      openScreen: (name) =>
        navigation.navigate(name, { eventId: hostEvent.store.getState().event.id }),
      startTiming() {
        const result = startSession(hostEvent.store.getState(), hostEvent.getTimeMs());
        if (result.isOk) void hostEvent.commitConfig(result.value).then(() => haptics.play("tap"));
      },
      resumeTiming() {
        const now = hostEvent.getTimeMs();
        const config = reopenSession(hostEvent.store.getState(), now);
        void hostEvent.commitConfig(config);
        if (isPastCutoff(config.event, now)) setSheet({ type: "extendLimit" });
      },
    }),
    [hostEvent, navigation, haptics],
  );
  return { sheet, actions };
}
