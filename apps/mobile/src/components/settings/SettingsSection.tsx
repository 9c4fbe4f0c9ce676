import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { SectionLabel } from "../common/SectionLabel";

type SettingsSectionProps = { label: string; children: ReactNode };

export function SettingsSection({ label, children }: SettingsSectionProps): ReactElement {
  return (
    <View className="gap-2">
      <SectionLabel>{label}</SectionLabel>
      {children}
    </View>
  );
}
