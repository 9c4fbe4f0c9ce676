import type { Run, SharedCourse } from "@waypick/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { CourseBadge } from "../common/CourseBadge";
import { isBadgeLabel } from "../common/courseLabel";
import { Text } from "../common/Text";
import { RunClock, RunProgress } from "./TileClocks";
import { TILE_STYLES, type TileStatus } from "./tileStatus";

type TileRunDetailsProps = {
  run: Run;
  course: SharedCourse;
  caption: string;
  status: TileStatus;
  isSpacious: boolean;
};

/** A course label that is too long for a badge, then the partners. Empty with neither. */
export function getTileCaption(course: SharedCourse, partnerNames: string): string {
  const courseLabel = isBadgeLabel(course.label) ? "" : course.label;
  return [courseLabel, partnerNames && `+ ${partnerNames}`].filter(Boolean).join(" ");
}

/** The course, the partners and the clock of a running tile. */
export function TileRunDetails(props: TileRunDetailsProps): ReactElement {
  const { run, course, caption, status, isSpacious } = props;
  const { color } = TILE_STYLES[status];
  const isOverThreshold = status === "overThreshold";
  const hasBadge = isBadgeLabel(course.label);
  return (
    <>
      {caption !== "" && (
        // The negative margin uses the leading of the adjacent lines, so three fit a small tile.
        <Text
          size="caption"
          weight="medium"
          color={color}
          numberOfLines={1}
          className="-my-2 shrink-0"
        >
          {caption}
        </Text>
      )}
      <View className="flex-row items-center justify-between">
        <RunClock run={run} color={color} isSpacious={isSpacious} hasBadge={hasBadge} />
        {hasBadge && (
          <CourseBadge
            label={course.label}
            size={isSpacious ? "medium" : "small"}
            variant={isOverThreshold ? "onOverTime" : "onRunning"}
          />
        )}
      </View>
      {!isOverThreshold && <RunProgress run={run} course={course} />}
    </>
  );
}
