import { APPEARANCE_SETTINGS, LANGUAGE_SETTINGS } from "@waypick/storage";
import Moon from "lucide-react-native/icons/moon";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices } from "../../stores/servicesContext";
import { SegmentedControl } from "../common/SegmentedControl";
import { SettingsSection } from "./SettingsSection";

const APPEARANCE_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export function PreferenceSections(): ReactElement {
  const { t } = useTranslation("settings");
  const { appearance, language, updateSettings } = useStore(useServices().settingsStore);
  return (
    <>
      <SettingsSection label={t("appearance.label")}>
        <SegmentedControl
          label={t("appearance.label")}
          options={APPEARANCE_SETTINGS.map((value) => ({
            value,
            label: t(`appearance.${value}`),
            icon: APPEARANCE_ICONS[value],
          }))}
          value={appearance}
          onChange={(value) => updateSettings({ appearance: value })}
        />
      </SettingsSection>
      <SettingsSection label={t("language.label")}>
        <SegmentedControl
          label={t("language.label")}
          options={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`language.${value}`) }))}
          value={language}
          onChange={(value) => updateSettings({ language: value })}
        />
      </SettingsSection>
    </>
  );
}
