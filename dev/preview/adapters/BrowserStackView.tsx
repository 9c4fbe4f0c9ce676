import type { StackViewProps } from "@waypick/mobile/src/platform";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

/** Covered screens stay mounted and keep their layout, as they do in the native stack. */
export function BrowserStackView({ screens }: StackViewProps): ReactElement {
  return (
    <View style={styles.stack}>
      {screens.map(({ key, content }, index) => (
        <div key={key} style={index === screens.length - 1 ? VISIBLE_STYLE : COVERED_STYLE}>
          {content}
        </div>
      ))}
    </View>
  );
}

const VISIBLE_STYLE = {
  position: "absolute",
  inset: 0,
  display: "flex",
  overflow: "clip",
} as const;
const COVERED_STYLE = { ...VISIBLE_STYLE, visibility: "hidden" } as const;

const styles = StyleSheet.create({ stack: { flex: 1 } });
