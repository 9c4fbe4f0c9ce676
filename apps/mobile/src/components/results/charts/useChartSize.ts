import type { ChartSize } from "@waypick/reports";
import { useMemo, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import tokens from "../../../theme/tokens.json";
import { useLayout } from "../../common/useLayout";

/** A chart's width on a common phone, used until the first layout. */
const INITIAL_WIDTH = 324;

/** Pass `onLayout` to the view whose width, less `horizontalInset`, the chart fills. */
export function useChartSize(horizontalInset = 0): {
  size: ChartSize;
  onLayout(event: LayoutChangeEvent): void;
} {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const [baseFontSize = 0] = tokens.textSizes.small;
  // SVG text ignores the system's font scale.
  const fontSize = baseFontSize * useLayout().fontScale;

  return {
    size: useMemo(() => ({ width, fontSize }), [width, fontSize]),
    onLayout({ nativeEvent: { layout } }) {
      // A hidden tab can report a width of 0.
      if (layout.width > 0) setWidth(layout.width - horizontalInset);
    },
  };
}
