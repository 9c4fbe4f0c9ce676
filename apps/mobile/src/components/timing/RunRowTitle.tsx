import type { BoardRun } from "@waypick/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { CourseBadge } from "../common/CourseBadge";
import { isBadgeLabel } from "../common/courseLabel";
import { Text } from "../common/Text";
import { useBoardView } from "./boardContext";

type RunRowTitleProps = Pick<BoardRun, "runner" | "course"> & {
  durationText?: string;
  note?: string;
};

/** The course and the runner's short name, at the start of a list row. */
export function RunRowTitle({
  runner,
  course,
  durationText,
  note,
}: RunRowTitleProps): ReactElement {
  const shortName = useBoardView((view) => view.shortNamesById.get(runner.id));
  const hasBadge = isBadgeLabel(course.label);
  const caption = [note, hasBadge ? "" : course.label].filter(Boolean).join(" · ");
  return (
    <>
      {hasBadge && <CourseBadge label={course.label} />}
      <View className="flex-1">
        <View className="flex-row items-baseline gap-1.5">
          <Text weight="medium" numberOfLines={1} className="shrink">
            {shortName}
          </Text>
          {durationText !== undefined && <Text color="secondary">{durationText}</Text>}
        </View>
        {caption !== "" && (
          <Text size="caption" color="secondary" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </View>
    </>
  );
}
