import { formatCalendarDate } from "@waypick/i18n";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";

import { ACTIVITY_ICONS } from "../../common/activityIcons";
import { Icon } from "../../common/Icon";
import { Text } from "../../common/Text";
import { useKeyboardVisibility } from "../../common/useKeyboardVisibility";
import { useSetupState } from "../setupStore";
import { EventNameField } from "./EventDetailsFields";

/** Opens the details sheet. It gives its room to the keyboard, as the tab bar does. */
export function EventSummary(): ReactElement {
  const { t, i18n } = useTranslation(["setup", "common"]);
  const form = useSetupState((state) => state.eventForm);
  const setSheet = useSetupState((state) => state.setSheet);
  const hasNameField = useSetupState((state) => state.isNameFieldOpen);
  const isKeyboardVisible = useKeyboardVisibility();
  const activity = t(`common:activity.${form.activity}`);
  const summary = `${formatCalendarDate(form.date, i18n)} · ${activity}`;

  function openSheet(): void {
    Keyboard.dismiss();
    setSheet({ type: "details" });
  }

  return (
    <View className="gap-2 px-4 pt-1">
      {hasNameField && <EventNameField />}
      {!isKeyboardVisible && (
        <Pressable
          role="button"
          aria-label={t("details.open", { summary: `${form.name} ${summary}`.trim() })}
          onPress={openSheet}
          className="min-h-11 flex-row items-center gap-3 rounded-card border border-border bg-surface px-4 py-2.5 active:opacity-70"
        >
          <Icon glyph={ACTIVITY_ICONS[form.activity]} size={22} />
          <View className="flex-1">
            {!hasNameField && (
              <Text size="heading" weight="semibold" numberOfLines={1}>
                {form.name}
              </Text>
            )}
            <Text size="small" color="secondary" numberOfLines={1}>
              {summary}
            </Text>
          </View>
          <Icon glyph={ChevronDown} />
        </Pressable>
      )}
    </View>
  );
}
