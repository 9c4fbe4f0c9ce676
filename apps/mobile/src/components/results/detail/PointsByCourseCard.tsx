import { formatDuration, type RunnerResult } from "@waypick/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../common/Card";
import { CourseBadge } from "../../common/CourseBadge";
import { Text } from "../../common/Text";
import { CardTitle } from "../CardTitle";

export function PointsByCourseCard({ result }: { result: RunnerResult }): ReactElement {
  const { t } = useTranslation("results");
  const attemptedCourses = result.pointsByCourse.filter(({ attemptCount }) => attemptCount > 0);
  return (
    <Card className="gap-2 px-4 py-3.5">
      <CardTitle>{t("detail.pointsByCourse")}</CardTitle>
      {attemptedCourses.map(({ course, attemptCount, points }) => (
        <View key={course.id} accessible className="flex-row items-center gap-2.5">
          <CourseBadge label={course.label} />
          <Text size="small" color="secondary" className="shrink-0 grow">
            {t("detail.runCount", { count: attemptCount })}
          </Text>
          <Text weight="semibold" className="shrink-0">
            {points}
          </Text>
        </View>
      ))}
      <View accessible className="flex-row items-center gap-2.5 border-border border-t pt-2">
        <Text weight="semibold" className="flex-1">
          {t("detail.total", { time: formatDuration(result.totalRunSec) })}
        </Text>
        <Text size="heading" weight="bold">
          {result.totalPoints}
        </Text>
      </View>
    </Card>
  );
}
