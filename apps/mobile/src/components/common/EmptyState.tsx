import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Icon, type IconGlyph } from "./Icon";
import { Text } from "./Text";

type EmptyStateProps = {
  title: string;
  message: string;
  icon?: IconGlyph;
  illustration?: ReactNode;
  /** The action that leads out of this state. */
  children?: ReactNode;
};

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-5 p-6" tabIndex={0}>
      {illustration}
      {icon && (
        <View className="h-18 w-18 items-center justify-center rounded-sheet bg-accent-soft">
          <Icon glyph={icon} size={32} color="onAccent" />
        </View>
      )}
      <View className="max-w-90 gap-2">
        <Text role="heading" size="figure" weight="bold" className="text-center">
          {title}
        </Text>
        <Text color="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </ScrollView>
  );
}
