import type { ReactElement } from "react";
import { View } from "react-native";

import { Text, type TextColor, type TextSize } from "../common/Text";

const MAX_FULL_SIZE_LENGTH = 7;
const NO_BREAK_SPACE = "\u00a0";

type TileNameProps = { name: string; color: TextColor; isMuted: boolean; isSpacious: boolean };

function getNameSize(name: string, isSpacious: boolean): TextSize {
  if (name.length > MAX_FULL_SIZE_LENGTH) return isSpacious ? "body" : "small";
  return isSpacious ? "title" : "body";
}

/** A long name is cut before its last word, which is what tells "Alexandre B." from "Alexandre M.". */
export function TileName({ name, color, isMuted, isSpacious }: TileNameProps): ReactElement {
  const textProps = {
    size: getNameSize(name, isSpacious),
    weight: isMuted ? "regular" : "semibold",
    color,
    numberOfLines: 1,
  } as const;
  const suffixIndex = name.lastIndexOf(" ");
  if (suffixIndex === -1) {
    return (
      <Text {...textProps} className="flex-1">
        {name}
      </Text>
    );
  }
  return (
    <View className="flex-1 flex-row">
      <Text {...textProps} className="shrink">
        {name.slice(0, suffixIndex)}
      </Text>
      <Text {...textProps} className="max-w-[60%] shrink-0">
        {NO_BREAK_SPACE + name.slice(suffixIndex + 1)}
      </Text>
    </View>
  );
}
