import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconGlyph } from "./Icon";
import { Text } from "./Text";

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  leading?: ReactNode;
  /** Must hold no control when `onPress` is set, because controls cannot be nested. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasDivider?: boolean;
  isDestructive?: boolean;
};

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  hasDivider = false,
  isDestructive = false,
}: ListRowProps): ReactElement {
  const color = isDestructive ? "danger" : "foreground";
  const className = `min-h-14 flex-row items-center gap-3 py-2 ${hasDivider ? "border-border border-t" : ""}`;
  const content = (
    <>
      {icon && <Icon glyph={icon} size={22} color={color} />}
      {leading}
      <View className="flex-1">
        <Text weight="semibold" color={color}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="small" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (onPress === undefined) return <View className={className}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${className} active:opacity-60`}>
      {content}
    </Pressable>
  );
}
