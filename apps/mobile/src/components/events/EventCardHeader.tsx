import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import FileExclamationPoint from "lucide-react-native/icons/file-exclamation-point";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RectButton } from "react-native-gesture-handler";

import { useRootNavigation } from "../../routes";
import type { EventEntry } from "../../stores/eventsStore";
import { useThemeColors } from "../../theme/ThemeProvider";
import { ACTIVITY_ICONS } from "../common/activityIcons";
import { Chip } from "../common/Chip";
import { EventStatusChip } from "../common/EventStatusChip";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { useLayout } from "../common/useLayout";
import type { OpenEventSheet } from "./useEventsScreen";
import { useEventText } from "./useEventText";

type EventCardHeaderProps = { entry: EventEntry; isLive?: boolean; openSheet: OpenEventSheet };

/** An event's name, date and status as one button, beside its menu button. */
export function EventCardHeader({
  entry,
  isLive = false,
  openSheet,
}: EventCardHeaderProps): ReactElement {
  const { t } = useTranslation(["events", "common"]);
  const navigation = useRootNavigation();
  const colors = useThemeColors();
  const { isLargeText, isSmallPhone } = useLayout();
  const { name, details } = useEventText(entry.summary);
  const summary = entry.isUnreadable ? null : entry.summary;
  const statusText = summary ? t(`common:eventStatus.${summary.status}`) : t("unreadable.status");
  const hasIcon = !isLive && !isLargeText && !isSmallPhone;
  const color = isLive ? "onAccent" : "foreground";

  return (
    <View className="flex-row items-center">
      {/* A Pressable would also fire at the end of a swipe. RectButton takes no aria-* props. */}
      <RectButton
        accessible
        accessibilityRole="button"
        accessibilityLabel={`${name}, ${details}, ${statusText}`}
        underlayColor={colors[color]}
        style={styles.button}
        onPress={() => navigation.navigate("Dashboard", { eventId: entry.id })}
      >
        <View className={`min-h-18 flex-row items-center gap-3 py-3 ${hasIcon ? "pl-3" : "pl-4"}`}>
          {hasIcon && (
            <View className="h-11 w-11 items-center justify-center rounded-tile bg-background">
              <Icon glyph={summary ? ACTIVITY_ICONS[summary.activity] : FileExclamationPoint} />
            </View>
          )}
          <View
            className={`flex-1 gap-1.5 ${isLargeText ? "items-start" : "flex-row items-center"}`}
          >
            <View className={isLargeText ? "self-stretch" : "flex-1"}>
              <Text size={isLive ? "heading" : "body"} weight="semibold" color={color}>
                {name}
              </Text>
              <Text size="small" color={isLive ? "onAccent" : "secondary"}>
                {details}
              </Text>
            </View>
            {summary ? (
              <EventStatusChip status={summary.status} />
            ) : (
              <Chip tone="danger" label={statusText} />
            )}
          </View>
        </View>
      </RectButton>
      <IconButton
        icon={EllipsisVertical}
        iconSize={20}
        color={isLive ? "onAccent" : "secondary"}
        label={t("menu.open", { name })}
        onPress={() => openSheet("menu", entry)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
