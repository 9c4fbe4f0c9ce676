import { formatDuration, type SharedCourse } from "@waypick/domain";
import Check from "lucide-react-native/icons/check";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Chip } from "../common/Chip";
import { CourseBadge } from "../common/CourseBadge";
import { isBadgeLabel } from "../common/courseLabel";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";

type CourseOptionProps = {
  course: SharedCourse;
  isFinished: boolean;
  isDense: boolean;
  onPress: () => void;
};

export function CourseOption(props: CourseOptionProps): ReactElement {
  const { course, isFinished, isDense, onPress } = props;
  const { t } = useTranslation("timing");
  const label = t(isFinished ? "choice.finishedCourseLabel" : "choice.courseLabel", {
    course: course.label,
    points: course.points,
    threshold: formatDuration(course.thresholdSec),
  });
  const isSpacious = !isDense && isBadgeLabel(course.label);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`grow justify-evenly rounded-card border border-border-strong bg-surface active:bg-selected ${isDense ? "min-h-12 px-2 py-1" : "min-h-20 p-2.5"}`}
    >
      {isSpacious ? <SpaciousContent {...props} /> : <CompactContent {...props} />}
    </Pressable>
  );
}

function SpaciousContent({ course, isFinished }: CourseOptionProps): ReactElement {
  const { t } = useTranslation("timing");
  return (
    <>
      <View className="flex-row items-center justify-between gap-1">
        <CourseBadge label={course.label} size="large" />
        <Text size="figure" weight="bold">
          {course.points}
          <Text size="small" color="secondary">
            {` ${t("choice.pointsUnit")}`}
          </Text>
        </Text>
      </View>
      <View className="mt-2 min-h-6.5 flex-row items-center gap-1">
        <Icon glyph={Timer} size={15} color="secondary" />
        <Text color="secondary" className="grow">
          {formatDuration(course.thresholdSec)}
        </Text>
        {isFinished && <Chip icon={Check} label={t("choice.finished")} />}
      </View>
    </>
  );
}

function CompactContent({ course, isFinished, isDense }: CourseOptionProps): ReactElement {
  const { t } = useTranslation("timing");
  const points = `${course.points} ${t("choice.pointsUnit")}`;
  const threshold = formatDuration(course.thresholdSec);
  const hasBadge = isBadgeLabel(course.label);
  const denseTitleSize = hasBadge ? "body" : "small";
  return (
    <View className="flex-row items-center gap-2">
      {hasBadge && <CourseBadge label={course.label} size="large" />}
      <View className="flex-1">
        <Text size={isDense ? denseTitleSize : "title"} weight="semibold">
          {hasBadge ? points : course.label}
        </Text>
        <View className="flex-row items-center justify-between">
          <Text size="small" color="secondary" className="shrink">
            {hasBadge ? threshold : `${points} · ${threshold}`}
          </Text>
          {isFinished && <Icon glyph={Check} size={16} />}
        </View>
      </View>
    </View>
  );
}
