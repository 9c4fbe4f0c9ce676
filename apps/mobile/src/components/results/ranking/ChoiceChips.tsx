import type { ScoredRun } from "@waypick/domain";
import Clock from "lucide-react-native/icons/clock";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";

import { isBadgeLabel } from "../../common/courseLabel";
import { Icon } from "../../common/Icon";
import { Text } from "../../common/Text";
import { TONES } from "../../common/tones";
import { isWordLabel } from "../wordLabel";

const OUTCOME_STYLES = {
  withinThreshold: { ...TONES.success, icon: null },
  overThreshold: { ...TONES.danger, icon: Clock },
  abandoned: { ...TONES.neutral, icon: X },
};

/** As many chips as fit on two lines, beside the count of the rest. */
function getMaxChipCount(labels: readonly string[]): number {
  if (labels.every(isBadgeLabel)) return 10;
  return labels.every(isWordLabel) ? 5 : 3;
}

export function ChoiceChips({ scoredRuns }: { scoredRuns: readonly ScoredRun[] }): ReactElement {
  const labels = scoredRuns.map(({ course }) => course.label);
  const shownRuns = scoredRuns.slice(0, getMaxChipCount(labels));
  const hiddenRunCount = scoredRuns.length - shownRuns.length;
  return (
    <View className="flex-row flex-wrap items-center gap-1">
      {shownRuns.map(({ run, course, outcome }) => {
        const { fillClassName, color, icon } = OUTCOME_STYLES[outcome];
        return (
          <View
            key={run.id}
            className={`h-5.5 min-w-5.5 max-w-[48%] flex-row items-center justify-center gap-0.5 rounded-[6px] px-1.5 ${fillClassName}`}
          >
            <Text
              size="caption"
              weight="semibold"
              color={color}
              numberOfLines={1}
              className="shrink"
            >
              {course.label}
            </Text>
            {icon && <Icon glyph={icon} size={12} color={color} />}
          </View>
        );
      })}
      {hiddenRunCount > 0 && (
        <Text size="caption" weight="semibold" color="secondary">
          +{hiddenRunCount}
        </Text>
      )}
    </View>
  );
}
