import { type CourseResult, formatDuration, RUN_OUTCOMES } from "@waypick/domain";
import {
  describeCourseFlag,
  describePenaltyRule,
  formatPercent,
  MISSING_FIGURE,
} from "@waypick/reports";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useThemeColors } from "../../../theme/ThemeProvider";
import { Banner } from "../../common/Banner";
import { Card } from "../../common/Card";
import { Stat } from "../../common/Stat";
import { Text } from "../../common/Text";
import { useTextContext } from "../../export/useTextContext";
import { CourseSummary } from "../CourseSummary";
import { OutcomeLegend } from "../charts/OutcomeLegend";
import { OUTCOME_COLORS } from "../charts/outcomeColors";

function OutcomeBar({ counts }: { counts: CourseResult["outcomeCounts"] }): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
      {RUN_OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => (
        <View
          key={outcome}
          style={{ flex: counts[outcome], backgroundColor: colors[OUTCOME_COLORS[outcome]] }}
        />
      ))}
    </View>
  );
}

export function CourseCard({ result }: { result: CourseResult }): ReactElement {
  const { t } = useTranslation(["results", "common"]);
  const textContext = useTextContext();
  const { course, attemptCount, outcomeCounts, avgRunSec, courseDifficultyFlag } = result;

  return (
    <Card className="grow gap-3 p-4">
      <CourseSummary label={course.label} size="large">
        <Text weight="semibold">
          {t("courses.terms", {
            points: t("common:pointCount", { count: course.points }),
            threshold: formatDuration(course.thresholdSec),
          })}
        </Text>
        <Text size="small" color="secondary">
          {describePenaltyRule(course, textContext)}
        </Text>
      </CourseSummary>

      {attemptCount === 0 ? (
        <Text color="secondary">{t("courses.noAttempts")}</Text>
      ) : (
        <>
          <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
            <Stat
              value={String(attemptCount)}
              label={t("courses.attempts", { count: attemptCount })}
            />
            <Stat
              value={avgRunSec === null ? MISSING_FIGURE : formatDuration(avgRunSec)}
              label={t("courses.avgTime")}
            />
            <Stat
              value={formatPercent(result.successRate, textContext.decimalSeparator)}
              label={t("courses.successRate")}
            />
          </View>
          <View className="gap-2">
            <OutcomeBar counts={outcomeCounts} />
            <OutcomeLegend counts={outcomeCounts} />
          </View>
        </>
      )}

      {courseDifficultyFlag && (
        <Banner tone="warning" message={describeCourseFlag(courseDifficultyFlag, textContext)} />
      )}
    </Card>
  );
}
