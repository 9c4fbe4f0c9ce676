import { useWindowDimensions } from "react-native";

import { usePlatform } from "../../platform";

const MIN_REGULAR_PHONE_WIDTH = 380;
const MIN_TABLET_WIDTH = 700;
const MIN_TABLET_HEIGHT = 520;
const MIN_TWO_PANE_WIDTH = 1000;
const MIN_LARGE_TEXT_SCALE = 1.3;

type Layout = {
  width: number;
  height: number;
  fontScale: number;
  isSmallPhone: boolean;
  /** As wide as a tablet, but too short for its layouts. */
  isPhoneLandscape: boolean;
  isTablet: boolean;
  /** A tablet in landscape. */
  isTwoPane: boolean;
  isLargeText: boolean;
};

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const { useFontScale } = usePlatform();
  const fontScale = Math.min(useFontScale(), 2);
  const isTablet = width >= MIN_TABLET_WIDTH && height >= MIN_TABLET_HEIGHT;
  return {
    width,
    height,
    fontScale,
    isSmallPhone: width < MIN_REGULAR_PHONE_WIDTH,
    isPhoneLandscape: width > height && height < MIN_TABLET_HEIGHT,
    isTablet,
    isTwoPane: isTablet && width >= MIN_TWO_PANE_WIDTH,
    isLargeText: fontScale > MIN_LARGE_TEXT_SCALE,
  };
}
