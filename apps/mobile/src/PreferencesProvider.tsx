import { createI18n, resolveLanguage } from "@waypick/i18n";
import type { Settings } from "@waypick/storage";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";

import { usePlatform } from "./platform";
import { ThemeProvider } from "./theme/ThemeProvider";

type PreferencesProviderProps = Pick<Settings, "language" | "appearance"> & { children: ReactNode };

export function PreferencesProvider({
  language,
  appearance,
  children,
}: PreferencesProviderProps): ReactElement {
  const { deviceInfo } = usePlatform();
  const resolvedLanguage = resolveLanguage(language, deviceInfo.getLocale().languageCodes);
  const [i18n] = useState(() => createI18n(resolvedLanguage));

  useEffect(() => {
    if (i18n.language !== resolvedLanguage) void i18n.changeLanguage(resolvedLanguage);
  }, [i18n, resolvedLanguage]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
