import {
  type CourseRule,
  calculatePenalty,
  countOvertimeMinutes,
  formatDuration,
} from "@waypick/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SectionLabel } from "../../common/SectionLabel";
import { Text } from "../../common/Text";
import { useLayout } from "../../common/useLayout";

const LONGEST_OVERTIME_SEC = 125;
/** On the threshold, one second over it, and a few seconds into a third minute. */
const OVERTIMES_SEC = [0, 1, LONGEST_OVERTIME_SEC];

export function ExampleRuns({ rule }: { rule: CourseRule }): ReactElement {
  const { t } = useTranslation("setup");
  const { isLargeText } = useLayout();
  return (
    <View className={`gap-2 ${isLargeText ? "flex-col" : "flex-row"}`}>
      {OVERTIMES_SEC.map((overtimeSec) => {
        const runSec = rule.thresholdSec + overtimeSec;
        const penalty = calculatePenalty(rule, runSec);
        return (
          <View
            key={overtimeSec}
            accessible
            className={`rounded-tile bg-background px-2.5 py-2 ${isLargeText ? "" : "flex-1"}`}
          >
            <Text size="caption" color="secondary">
              {t("courses.exampleRun", { time: formatDuration(runSec) })}
            </Text>
            <Text weight="semibold" color={penalty > 0 ? "danger" : "foreground"}>
              {t("courses.examplePoints", { points: rule.points - penalty })}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

export function PenaltyExample({ rule }: { rule: CourseRule }): ReactElement {
  const { t } = useTranslation("setup");
  const runSec = rule.thresholdSec + LONGEST_OVERTIME_SEC;
  return (
    <View className="gap-2">
      <SectionLabel>{t("courses.example")}</SectionLabel>
      <ExampleRuns rule={rule} />
      {rule.penaltyMode === "perMinute" && (
        <Text size="small" color="secondary">
          {t("courses.exampleArithmetic", {
            time: formatDuration(runSec),
            minutes: countOvertimeMinutes(rule.thresholdSec, runSec),
            penaltyPerMin: rule.penaltyPerMin,
          })}
        </Text>
      )}
    </View>
  );
}
