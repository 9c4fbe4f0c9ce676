import { formatDuration, getElapsedSec, type Run, type SharedCourse } from "@waypick/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text, type TextColor, type TextSize } from "../common/Text";
import { useBoardClock } from "./boardContext";

const PROGRESS_STEP_PERCENT = 2;

type RunClockProps = { run: Run; color: TextColor; isSpacious: boolean; hasBadge: boolean };

/** Shrinks with the length of the text, so that `10:14` and `1:02:05` still fit beside a badge. */
function getClockSize(text: string, { isSpacious, hasBadge }: RunClockProps): TextSize {
  const hasHours = text.length > "00:00".length;
  const isCrowded = hasBadge ? text.length > "0:00".length : hasHours;
  if (hasBadge && hasHours) return isSpacious ? "body" : "caption";
  if (isCrowded) return isSpacious ? "title" : "body";
  return isSpacious ? "figure" : "heading";
}

export function RunClock(props: RunClockProps): ReactElement {
  const text = formatDuration(useBoardClock((now) => getElapsedSec(props.run.chosenAt, now)));
  return (
    <Text size={getClockSize(text, props)} weight="bold" color={props.color}>
      {text}
    </Text>
  );
}

export function DecisionClock({ decisionStartAt }: { decisionStartAt: number }): ReactElement {
  const decisionSec = useBoardClock((now) => getElapsedSec(decisionStartAt, now));
  return (
    <Text size="heading" color="secondary">
      {formatDuration(decisionSec)}
    </Text>
  );
}

/** The share of the course threshold that has elapsed. */
export function RunProgress({ run, course }: { run: Run; course: SharedCourse }): ReactElement {
  const percent = useBoardClock((now) => {
    const exactPercent = (getElapsedSec(run.chosenAt, now) / course.thresholdSec) * 100;
    return Math.min(100, Math.floor(exactPercent / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT);
  });
  return (
    <View className="absolute inset-x-0 bottom-0 h-1">
      <View className="h-1 bg-running-progress" style={{ width: `${percent}%` }} />
    </View>
  );
}
