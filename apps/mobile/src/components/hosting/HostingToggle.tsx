import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Text } from "../common/Text";

const TRACK_WIDTH = 52;
const TRACK_PADDING = 3;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - 2 * TRACK_PADDING - THUMB_SIZE;

type HostingToggleProps = { isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch, because a system switch is under the 44-point minimum. */
export function HostingToggle({ isOn, onChange }: HostingToggleProps): ReactElement {
  const { t } = useTranslation("hosting");
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }] }),
    [isOn],
  );

  return (
    <Pressable
      role="switch"
      aria-label={t("toggle.label")}
      aria-checked={isOn}
      accessibilityHint={t("toggle.hint")}
      onPress={() => onChange(!isOn)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
    >
      <View className="flex-1">
        <Text size="heading" weight="semibold">
          {t("toggle.label")}
        </Text>
        <Text size="small" color="secondary">
          {t("toggle.hint")}
        </Text>
      </View>
      <View
        className={`flex-row rounded-full ${isOn ? "bg-accent" : "bg-control"}`}
        style={{ width: TRACK_WIDTH, padding: TRACK_PADDING }}
      >
        <Animated.View style={thumbStyle}>
          <View
            className="rounded-full bg-on-bar"
            style={{ width: THUMB_SIZE, height: THUMB_SIZE }}
          />
        </Animated.View>
      </View>
    </Pressable>
  );
}
