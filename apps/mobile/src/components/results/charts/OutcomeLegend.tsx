import { RUN_OUTCOMES, type RunOutcome } from "@waypick/domain";
import { getOutcomeLabels } from "@waypick/reports";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useThemeColors } from "../../../theme/ThemeProvider";
import { Text } from "../../common/Text";
import { useTextContext } from "../../export/useTextContext";
import { OUTCOME_COLORS } from "./outcomeColors";

/** With `counts`, lists only the outcomes that occurred, each with its count. */
export function OutcomeLegend({ counts }: { counts?: Record<RunOutcome, number> }): ReactElement {
  const labels = getOutcomeLabels(useTextContext());
  const colors = useThemeColors();
  return (
    <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
      {RUN_OUTCOMES.filter((outcome) => counts?.[outcome] !== 0).map((outcome) => (
        <View key={outcome} className="flex-row items-center gap-1.5">
          <View
            className="h-2.5 w-2.5 rounded-full"
            style={{ backgroundColor: colors[OUTCOME_COLORS[outcome]] }}
          />
          <Text size="small" color="secondary">
            {counts ? `${labels[outcome]} (${counts[outcome]})` : labels[outcome]}
          </Text>
        </View>
      ))}
    </View>
  );
}
