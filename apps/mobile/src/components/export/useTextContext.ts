import { createTextContext, type TextContext } from "@waypick/reports";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { usePlatform } from "../../platform";

/** The app's language with the device's decimal separator, for the text in `@waypick/reports`. */
export function useTextContext(): TextContext {
  // react-i18next returns a new `i18n` object after each change of language.
  const { i18n } = useTranslation();
  const { deviceInfo } = usePlatform();
  return useMemo(
    () => createTextContext(i18n, deviceInfo.getLocale().decimalSeparator),
    [i18n, deviceInfo],
  );
}
