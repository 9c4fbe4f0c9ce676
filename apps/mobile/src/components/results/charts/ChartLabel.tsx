import type { ChartText } from "@waypick/reports";
import type { ReactElement } from "react";
import { Text as SvgText } from "react-native-svg";

import { type ColorName, useThemeColors } from "../../../theme/ThemeProvider";
import tokens from "../../../theme/tokens.json";

type ChartLabelProps = {
  label: ChartText;
  fontSize: number;
  weight?: keyof typeof tokens.fonts;
  color?: ColorName;
};

export function ChartLabel({
  label,
  fontSize,
  weight = "regular",
  color = "foreground",
}: ChartLabelProps): ReactElement {
  return (
    <SvgText
      x={label.x}
      y={label.y}
      textAnchor={label.anchor}
      fontFamily={tokens.fonts[weight]}
      fontSize={fontSize}
      fill={useThemeColors()[color]}
    >
      {label.text}
    </SvgText>
  );
}
