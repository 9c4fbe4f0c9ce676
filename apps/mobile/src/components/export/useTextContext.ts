import type { TextContext } from "@waypick/reports";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { usePlatform } from "../../platform";

/** The app's language with the device's decimal separator, for the text in `@waypick/reports`. */
export function useTextContext(): TextContext {
  const { t, i18n } = useTranslation("reports");
  const { deviceInfo } = usePlatform();
  return useMemo(
    () => ({ i18n, t, decimalSeparator: deviceInfo.getLocale().decimalSeparator }),
    [i18n, t, deviceInfo],
  );
}
