import { useFocusEffect } from "@react-navigation/native";
import { calculateResults, type Event, type Results } from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";
import { useCallback, useMemo, useState } from "react";

/** Follows the event only while the screen is focused, so a covered screen computes nothing. */
export function useResults({ store }: HostEvent): { event: Event; results: Results } {
  const [state, setState] = useState(store.getState);
  useFocusEffect(
    useCallback(() => {
      setState(store.getState());
      return store.subscribe(setState);
    }, [store]),
  );

  const { event, runners, courses, runs } = state;
  const results = useMemo(
    () => calculateResults({ event, runners, courses, runs }),
    [event, runners, courses, runs],
  );
  return { event, results };
}
