import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { encode } from "uqr";

import tokens from "../../theme/tokens.json";

// Cameras expect dark modules on a light ground, in both themes.
const { surface, foreground } = tokens.colors.light;

type QrCodeProps = { text: string; label: string; size: number };

export function QrCode({ text, label, size }: QrCodeProps): ReactElement {
  const { moduleCount, path } = useMemo(() => {
    const { data } = encode(text, { border: 2 });
    const squares = data.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")),
    );
    return { moduleCount: data.length, path: squares.join("") };
  }, [text]);

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Rect width={moduleCount} height={moduleCount} rx={1.5} fill={surface} />
        <Path d={path} fill={foreground} />
      </Svg>
    </View>
  );
}
