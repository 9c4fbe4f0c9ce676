import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { CourseBadge } from "../common/CourseBadge";
import { isBadgeLabel } from "../common/courseLabel";
import { useLayout } from "../common/useLayout";
import { isWordLabel } from "./wordLabel";

type CourseSummaryProps = { label: string; size?: "medium" | "large"; children: ReactNode };

/** A course's badge with lines of text: beside it for a short label, below it for a long one. */
export function CourseSummary({ label, size, children }: CourseSummaryProps): ReactElement {
  const { isLargeText } = useLayout();
  if (isLargeText ? isBadgeLabel(label) : isWordLabel(label)) {
    return (
      <View className="max-w-full flex-row items-center gap-2.5">
        <CourseBadge label={label} size={size} className="shrink-0" />
        <View className="shrink">{children}</View>
      </View>
    );
  }
  return (
    <View className="max-w-full items-start gap-1">
      <CourseBadge label={label} className="max-w-full" />
      <View className="max-w-full">{children}</View>
    </View>
  );
}
