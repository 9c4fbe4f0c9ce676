import { useWindowDimensions } from "react-native";

import { usePlatform } from "../../platform";

const MIN_REGULAR_PHONE_WIDTH = 380;
const MIN_TABLET_WIDTH = 700;
const MIN_TWO_PANE_WIDTH = 1000;
const MIN_LARGE_TEXT_SCALE = 1.3;

type Layout = {
  width: number;
  height: number;
  fontScale: number;
  isSmallPhone: boolean;
  isTablet: boolean;
  /** A tablet in landscape. */
  isTwoPane: boolean;
  isLargeText: boolean;
};

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const { useFontScale } = usePlatform();
  const fontScale = Math.min(useFontScale(), 2);
  return {
    width,
    height,
    fontScale,
    isSmallPhone: width < MIN_REGULAR_PHONE_WIDTH,
    isTablet: width >= MIN_TABLET_WIDTH,
    isTwoPane: width >= MIN_TWO_PANE_WIDTH,
    isLargeText: fontScale > MIN_LARGE_TEXT_SCALE,
  };
}
