import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { type ReactElement, useCallback, useMemo } from "react";

import { AttendanceScreen } from "../components/attendance/AttendanceScreen";
import { TickProvider } from "../components/common/useTickValue";
import { ConflictsScreen } from "../components/conflicts/ConflictsScreen";
import { DashboardScreen } from "../components/dashboard/DashboardScreen";
import { EventsScreen } from "../components/events/EventsScreen";
import { ExportScreen } from "../components/export/ExportScreen";
import { HelperSummaryScreen } from "../components/join/HelperSummaryScreen";
import { HelperTimingScreen } from "../components/join/HelperTimingScreen";
import { JoinScreen } from "../components/join/JoinScreen";
import { useJoinLinks } from "../components/join/useJoinLinks";
import { ResultsScreen } from "../components/results/ResultsScreen";
import { RunnerDetailScreen } from "../components/results/RunnerDetailScreen";
import { SettingsScreen } from "../components/settings/SettingsScreen";
import { SetupScreen } from "../components/setup/SetupScreen";
import { TimingScreen } from "../components/timing/TimingScreen";
import type { RootParamList } from "../routes";
import { useThemeColors } from "../theme/ThemeProvider";
import { RootStack } from "./RootStack";

/** An edge swipe would discard a setup draft, or leave the board when a tile was meant. */
const NO_SWIPE_BACK = { isSwipeBackEnabled: false };

export function RootNavigator(): ReactElement {
  const { background } = useThemeColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  const navigationRef = useNavigationContainerRef<RootParamList>();
  useJoinLinks(useCallback((link) => navigationRef.navigate("Join", link), [navigationRef]));

  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <RootStack.Navigator screenLayout={({ children }) => <TickProvider>{children}</TickProvider>}>
        <RootStack.Screen name="Events" component={EventsScreen} />
        <RootStack.Screen name="Setup" component={SetupScreen} options={NO_SWIPE_BACK} />
        <RootStack.Screen name="Dashboard" component={DashboardScreen} />
        <RootStack.Screen name="Attendance" component={AttendanceScreen} />
        <RootStack.Screen name="Timing" component={TimingScreen} options={NO_SWIPE_BACK} />
        <RootStack.Screen name="Conflicts" component={ConflictsScreen} />
        <RootStack.Screen name="Results" component={ResultsScreen} />
        <RootStack.Screen name="RunnerDetail" component={RunnerDetailScreen} />
        <RootStack.Screen name="Export" component={ExportScreen} />
        <RootStack.Screen name="Settings" component={SettingsScreen} />
        <RootStack.Screen name="Join" component={JoinScreen} />
        <RootStack.Screen name="HelperSummary" component={HelperSummaryScreen} />
        <RootStack.Screen
          name="HelperTiming"
          component={HelperTimingScreen}
          options={NO_SWIPE_BACK}
        />
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
