import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Logo } from "../common/Logo";

/** Continues the splash screen until storage is read. It has no text, so it needs no font. */
export function LoadingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      className="flex-1 items-center justify-center"
    >
      <Logo size={96} />
    </View>
  );
}
