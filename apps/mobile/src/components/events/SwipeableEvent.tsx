import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import type { EventEntry } from "../../stores/eventsStore";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import type { OpenEventSheet } from "./useEventsScreen";
import type { SetOpenSwipeable } from "./useOpenSwipeable";

const ACTIONS = [
  { type: "duplicate", icon: Copy, labelKey: "menu.duplicate", className: "bg-bar" },
  { type: "delete", icon: Trash, labelKey: "common:actions.delete", className: "bg-over-time" },
] as const;

type SwipeableEventProps = {
  entry: EventEntry;
  openSheet: OpenEventSheet;
  setOpenSwipeable: SetOpenSwipeable;
  children: ReactNode;
};

/** The swipe is a shortcut, hidden from screen readers: the event's menu has the same actions. */
export function SwipeableEvent({
  entry,
  openSheet,
  setOpenSwipeable,
  children,
}: SwipeableEventProps): ReactElement {
  const { t } = useTranslation(["events", "common"]);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const actions = ACTIONS.filter(({ type }) => type === "delete" || !entry.isUnreadable);

  const renderActions = (): ReactElement => (
    <View aria-hidden className="flex-row gap-1.5 pl-2">
      {actions.map(({ type, icon, labelKey, className }) => (
        <Pressable
          key={type}
          tabIndex={-1}
          onPress={() => openSheet(type, entry)}
          className={`min-w-20 items-center justify-center gap-1 rounded-card px-2 active:opacity-70 ${className}`}
        >
          <Icon glyph={icon} color="onBar" />
          <Text size="caption" weight="semibold" color="onBar" maxFontSizeMultiplier={1.3}>
            {t(labelKey)}
          </Text>
        </Pressable>
      ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.fill}
      childrenContainerStyle={styles.fill}
      renderRightActions={renderActions}
      onSwipeableWillOpen={() => setOpenSwipeable(swipeableRef.current)}
    >
      {children}
    </Swipeable>
  );
}

// Cards that share a row take the height of the tallest.
const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
