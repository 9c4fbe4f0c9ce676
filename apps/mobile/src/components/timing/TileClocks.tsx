import { formatDuration, getElapsedSec, type Run, type SharedCourse } from "@waypick/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text, type TextColor, type TextSize } from "../common/Text";
import { useBoardClock } from "./boardContext";

const PROGRESS_STEP_PERCENT = 2;

/** By the length of the text, so that `10:14` and `1:02:05` still fit beside the course badge. */
function getClockSize(text: string, isSpacious: boolean): TextSize {
  if (text.length > "00:00".length) return isSpacious ? "body" : "caption";
  if (text.length > "0:00".length) return isSpacious ? "title" : "body";
  return isSpacious ? "figure" : "heading";
}

type RunClockProps = { run: Run; color: TextColor; isSpacious: boolean };

export function RunClock({ run, color, isSpacious }: RunClockProps): ReactElement {
  const text = formatDuration(useBoardClock((now) => getElapsedSec(run.chosenAt, now)));
  return (
    <Text size={getClockSize(text, isSpacious)} weight="bold" color={color}>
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
