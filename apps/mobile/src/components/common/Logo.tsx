import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { useThemeColors } from "../../theme/ThemeProvider";

export function Logo({ size }: { size: number }): ReactElement {
  const { foreground, accent, onAccent, onBar } = useThemeColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect x={25} y={2} width={14} height={6} rx={3} fill={foreground} />
      <Rect x={29.5} y={6} width={5} height={8} fill={foreground} />
      <Circle cx={32} cy={37} r={22.5} fill={onBar} />
      <Path d="M47.9 21.1A22.5 22.5 0 0 1 16.1 52.9Z" fill={accent} />
      <Circle cx={32} cy={37} r={22.5} fill="none" stroke={foreground} strokeWidth={5} />
      <Path d="M32 37 42 27" stroke={onAccent} strokeWidth={4.5} strokeLinecap="round" />
      <Circle cx={32} cy={37} r={4} fill={onAccent} />
    </Svg>
  );
}
