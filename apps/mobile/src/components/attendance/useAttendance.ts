import {
  type Attendance,
  type AttendanceRefusal,
  type Runner,
  selectListed,
  setAttendance,
} from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";
import { useCallback, useMemo, useState } from "react";
import { useStore } from "zustand";

import { usePlatform } from "../../platform";

type RunnerRefusal = AttendanceRefusal & { runnerId: string };

type AttendanceState = {
  runners: Runner[];
  isSessionRunning: boolean;
  refusal: RunnerRefusal | null;
  changeAttendance(runnerId: string, attendance: Attendance): void;
};

export function useAttendance(hostEvent: HostEvent): AttendanceState {
  const { haptics } = usePlatform();
  const allRunners = useStore(hostEvent.store, (state) => state.runners);
  const isSessionRunning = useStore(hostEvent.store, (state) => state.event.status === "running");
  const runners = useMemo(() => selectListed(allRunners), [allRunners]);
  const [refusal, setRefusal] = useState<RunnerRefusal | null>(null);

  const changeAttendance = useCallback(
    (runnerId: string, attendance: Attendance) => {
      const data = hostEvent.store.getState();
      const result = setAttendance(data, runnerId, attendance, hostEvent.getTimeMs());
      setRefusal(result.isOk ? null : { ...result.refusal, runnerId });
      if (result.isOk) void hostEvent.commitConfig(result.value).then(() => haptics.play("tap"));
      else haptics.play("warning");
    },
    [hostEvent, haptics],
  );

  return { runners, isSessionRunning, refusal, changeAttendance };
}
