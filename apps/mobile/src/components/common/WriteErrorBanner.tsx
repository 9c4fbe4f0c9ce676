import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { useServices } from "../../stores/servicesContext";
import { Banner } from "./Banner";

export function WriteErrorBanner(): ReactNode {
  const { t } = useTranslation();
  const hasWriteError = useStore(useServices().writeQueue.store, (state) => state.hasWriteError);
  if (!hasWriteError) return null;
  return (
    <View className="px-3 pt-2">
      <Banner tone="danger" title={t("writeError.title")} message={t("writeError.message")} />
    </View>
  );
}
