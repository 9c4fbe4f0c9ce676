import { isRankHighlighted, type RunnerResult } from "@waypick/domain";
import { MISSING_FIGURE } from "@waypick/reports";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../common/Text";
import { useLayout } from "../common/useLayout";

const TEXT_HEIGHT = 22;
const PADDING = 5;

export function RankBadge({ result }: { result: RunnerResult }): ReactElement {
  const diameter = TEXT_HEIGHT * useLayout().fontScale + 2 * PADDING;
  const isHighlighted = isRankHighlighted(result);
  return (
    <View
      className={`items-center justify-center rounded-full ${isHighlighted ? "bg-accent-bright" : "bg-transparent"}`}
      style={{ minWidth: diameter, height: diameter }}
    >
      <Text weight="semibold" color={isHighlighted ? "onAccent" : "foreground"}>
        {result.rank ?? MISSING_FIGURE}
      </Text>
    </View>
  );
}
