import {
  type NavigationProp,
  type RouteProp,
  type StackActionHelpers,
  useNavigation,
} from "@react-navigation/native";

type EventParams = { eventId: string };

export type RootParamList = {
  Events: undefined;
  /** `eventId` edits an event. `templateEventId` starts a new one with that event's courses. */
  Setup: { eventId?: string; templateEventId?: string };
  Dashboard: EventParams;
  Attendance: EventParams;
  Timing: EventParams;
  Conflicts: EventParams;
  Results: EventParams;
  RunnerDetail: EventParams & { runnerId: string };
  Export: EventParams;
  Settings: undefined;
  Join: { address?: string; code?: string; eventId?: string };
  HelperSummary: EventParams;
  HelperTiming: EventParams;
};

export type ScreenProps<TName extends keyof RootParamList> = {
  route: RouteProp<RootParamList, TName>;
};

type RootNavigation = NavigationProp<RootParamList> & StackActionHelpers<RootParamList>;

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
