import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePlatform } from "../../platform";
import { Card } from "../common/Card";
import { FormScrollView } from "../common/FormScrollView";
import { Icon } from "../common/Icon";
import { Logo } from "../common/Logo";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { Text } from "../common/Text";
import { useLayout } from "../common/useLayout";
import { BackupSection } from "./BackupSection";
import { DeviceNameField } from "./DeviceNameField";
import { PreferenceSections } from "./PreferenceSections";
import { SettingsSection } from "./SettingsSection";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const { deviceInfo } = usePlatform();
  const { isTablet, isTwoPane } = useLayout();
  const columnClassName = isTwoPane ? "flex-1 gap-5" : "gap-5";

  return (
    <Screen>
      <ScreenHeader title={t("title")} help={t("help", { returnObjects: true })} />
      <FormScrollView contentClassName={`gap-6 pt-2 pb-6 ${isTablet ? "px-6" : "px-4"}`}>
        <View className={isTwoPane ? "flex-row gap-8" : "gap-5"}>
          <View className={columnClassName}>
            <DeviceNameField />
            <PreferenceSections />
          </View>
          <View className={columnClassName}>
            <BackupSection />
            <SettingsSection label={t("privacy.label")}>
              <Card className="flex-row gap-3 p-4">
                <Icon glyph={ShieldCheck} size={22} color="success" />
                <View className="flex-1 gap-1">
                  <Text weight="semibold">{t("privacy.title")}</Text>
                  <Text size="small" color="secondary">
                    {t("privacy.body")}
                  </Text>
                </View>
              </Card>
            </SettingsSection>
          </View>
        </View>
        <View className="flex-row items-center justify-center gap-2">
          <Logo size={22} />
          <Text size="small" weight="medium" color="secondary">
            {t("version", { version: deviceInfo.appVersion })}
          </Text>
        </View>
      </FormScrollView>
    </Screen>
  );
}
