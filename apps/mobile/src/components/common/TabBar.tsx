import type { BottomTabBarProps, BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconGlyph } from "./Icon";
import { Text } from "./Text";
import { useKeyboardVisibility } from "./useKeyboardVisibility";

function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  if (useKeyboardVisibility()) return null;
  return (
    <View
      role="tablist"
      className="flex-row justify-center border-border border-t bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={options?.title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            className="max-w-40 flex-1 items-center gap-1 py-2 active:opacity-60"
          >
            {options?.tabBarIcon?.({ focused: isSelected, color: "", size: 22 })}
            <Text
              size="caption"
              weight={isSelected ? "bold" : "medium"}
              color={isSelected ? "foreground" : "secondary"}
              numberOfLines={1}
            >
              {options?.title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

/** Props for a bottom-tab navigator. Back leaves the screen instead of stepping through tabs. */
export const TAB_NAVIGATOR_PROPS = {
  backBehavior: "none",
  screenOptions: { headerShown: false },
  tabBar: (props: BottomTabBarProps): ReactElement => <TabBar {...props} />,
} as const;

export function createTabOptions(title: string, glyph: IconGlyph): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <View className={`rounded-full px-4.5 py-1 ${focused ? "bg-accent-soft" : "bg-surface"}`}>
        <Icon glyph={glyph} size={size} color={focused ? "onAccent" : "secondary"} />
      </View>
    ),
  };
}
