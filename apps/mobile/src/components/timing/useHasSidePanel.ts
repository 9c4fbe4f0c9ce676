import { useLayout } from "../common/useLayout";

const MIN_SIDE_PANEL_WINDOW_HEIGHT = 560;

/** False for a phone in landscape, which is as wide as a tablet but too short for the panel. */
export function useHasSidePanel(): boolean {
  const { isTablet, height } = useLayout();
  return isTablet && height >= MIN_SIDE_PANEL_WINDOW_HEIGHT;
}
