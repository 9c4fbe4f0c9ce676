import { type Course, formatDuration } from "@waypick/domain";
import { describePenaltyRule } from "@waypick/reports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../common/Card";
import { CourseBadge } from "../common/CourseBadge";
import { Text } from "../common/Text";
import { useTextContext } from "../export/useTextContext";

export function CourseSummaryCard({ courses }: { courses: readonly Course[] }): ReactNode {
  const { t } = useTranslation(["dashboard", "common"]);
  const textContext = useTextContext();
  if (courses.length === 0) return null;
  return (
    <Card className="px-4 pt-4 pb-1">
      <Text role="heading" size="heading" weight="semibold" className="pb-1">
        {t("courses.title")}
      </Text>
      {courses.map((course, index) => (
        <View
          key={course.id}
          accessible
          className={`flex-row flex-wrap items-center gap-x-3 gap-y-1 py-2.5 ${index > 0 ? "border-border border-t" : ""}`}
        >
          <CourseBadge label={course.label} />
          <View className="grow basis-52">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text weight="semibold">{t("common:pointCount", { count: course.points })}</Text>
              <Text weight="medium">
                {t("courses.threshold", { duration: formatDuration(course.thresholdSec) })}
              </Text>
            </View>
            <Text size="small" color="secondary">
              {describePenaltyRule(course, textContext)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
