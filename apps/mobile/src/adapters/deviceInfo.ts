import type { DeviceInfo } from "@waypick/platform";
import Constants from "expo-constants";
import { getLocales } from "expo-localization";

export const deviceInfo: DeviceInfo = {
  appVersion: Constants.expoConfig?.version ?? "",
  defaultDeviceName: Constants.deviceName ?? null,
  getLocale() {
    const locales = getLocales();
    return {
      languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
      decimalSeparator: locales[0].decimalSeparator === "," ? "," : ".",
    };
  },
};
