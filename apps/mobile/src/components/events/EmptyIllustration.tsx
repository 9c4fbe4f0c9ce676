import type { ReactElement } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { useThemeColors } from "../../theme/ThemeProvider";

const CONTOUR_PATHS = [
  "M6 92C2 44 48 8 100 6c36-1 50 12 84 10 50-3 84 22 86 58 2 40-32 54-62 72-34 20-56 22-86 26-22 3-32 12-52 10C30 178 9 130 6 92Z",
  "M42 92c-2-32 28-52 62-53 24 0 34 8 60 8 40 0 68 12 68 36 0 26-30 34-52 45-24 12-40 13-60 16-14 2-20 6-32 4-26-4-44-28-46-56Z",
  "M76 94c-1-20 18-31 40-31 14 0 22 5 38 5 26 0 44 6 44 21s-20 22-34 28c-16 7-26 9-40 10-26 2-47-10-48-33Z",
  "M104 96c0-12 10-17 22-17 10 0 16 3 24 3 10 0 16 3 16 10 0 12-22 24-40 25-14 0-22-9-22-21Z",
];

/** An orienteering map: from the start, two routes lead to the finish, one of them by a control. */
export function EmptyIllustration({ width }: { width: number }): ReactElement {
  const { foreground, borderStrong, surface, accent, onBar } = useThemeColors();
  return (
    <Svg width={width} height={(width * 188) / 276} viewBox="0 0 276 188" aria-hidden>
      {CONTOUR_PATHS.map((path) => (
        <Path key={path} d={path} fill="none" stroke={borderStrong} strokeWidth={1.5} />
      ))}
      <Rect x={101} y={30} width={30} height={30} rx={4} fill={onBar} />
      <Path d="M131 31v29h-29Z" fill={accent} />
      <G
        fill="none"
        stroke={foreground}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect x={101} y={30} width={30} height={30} rx={4} />
        <Path d="M47 133 101 66M137 50l76 29" />
        <Path d="M61 157c58 12 122 0 158-47" strokeDasharray="1 9" />
        <Path d="M34 137l15 26H19Z" fill={surface} />
        <Circle cx={236} cy={89} r={17} fill={surface} />
        <Circle cx={236} cy={89} r={10} />
      </G>
    </Svg>
  );
}
