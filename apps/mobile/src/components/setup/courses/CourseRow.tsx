import { type CourseDraft, formatDuration } from "@waypick/domain";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { CourseBadge } from "../../common/CourseBadge";
import { isBadgeLabel } from "../../common/courseLabel";
import { Icon } from "../../common/Icon";
import { Text } from "../../common/Text";
import { useLayout } from "../../common/useLayout";
import { MoveButtons } from "../MoveButtons";
import { ExampleRuns } from "./PenaltyExample";

type CourseRowProps = {
  course: CourseDraft;
  isFirst: boolean;
  isLast: boolean;
  isReordering: boolean;
  onEdit: () => void;
  onMove: (offset: number) => void;
};

export function CourseRow({
  course,
  isFirst,
  isLast,
  isReordering,
  onEdit,
  onMove,
}: CourseRowProps): ReactElement {
  const { t } = useTranslation(["setup", "common"]);
  const { isTablet, isLargeText } = useLayout();
  const { label, penaltyMode, penaltyPerMin } = course;
  const name = t("courses.name", { label });
  const points = t("common:pointCount", { count: course.points });
  const threshold = formatDuration(course.thresholdSec);
  const rule = t(`courses.rule.${penaltyMode}`, { threshold, penaltyPerMin });
  const isLabelLeading = isBadgeLabel(label);

  return (
    <View className={`flex-row items-center ${isFirst ? "" : "border-border border-t"}`}>
      <Pressable
        role="button"
        aria-label={`${name}, ${points}, ${rule}`}
        onPress={onEdit}
        className="flex-1 flex-row items-center gap-3 py-3 active:opacity-60"
      >
        {isLabelLeading && <CourseBadge label={label} size="large" />}
        <View className="flex-1 items-start">
          {!isLabelLeading && <CourseBadge label={label} className="mb-1 max-w-full" />}
          <Text size="heading" weight="semibold">
            {points}
          </Text>
          <Text size="small" color="secondary">
            {rule}
          </Text>
        </View>
        {isTablet && !isLargeText && (
          <View className="w-96">
            <ExampleRuns rule={course} />
          </View>
        )}
        {!isReordering && <Icon glyph={ChevronRight} />}
      </Pressable>
      {isReordering && (
        <MoveButtons name={name} isFirst={isFirst} isLast={isLast} onMove={onMove} />
      )}
    </View>
  );
}
