import { selectOverThresholdRuns } from "@waypick/domain";
import { useEffect, useState } from "react";

import { usePlatform } from "../../platform";
import { useBoardClock, useBoardView } from "./boardContext";

const ID_SEPARATOR = " ";

/** Vibrates once for each run that passes its threshold while the board is open. */
export function ThresholdAlarm(): null {
  const { haptics } = usePlatform();
  const activeRuns = useBoardView((view) => view.activeRuns);
  // A tick value must be a primitive, so the ids travel as one string.
  const joinedRunIds = useBoardClock((now) =>
    selectOverThresholdRuns(activeRuns, now)
      .map(({ run }) => run.id)
      .join(ID_SEPARATOR),
  );
  const [alertedRunIds] = useState(() => new Set(joinedRunIds.split(ID_SEPARATOR)));

  useEffect(() => {
    const runIds = joinedRunIds.split(ID_SEPARATOR).filter(Boolean);
    if (runIds.some((runId) => !alertedRunIds.has(runId))) haptics.play("warning");
    for (const runId of runIds) alertedRunIds.add(runId);
  }, [joinedRunIds, alertedRunIds, haptics]);

  return null;
}
