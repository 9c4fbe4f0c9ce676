import type { ExpoConfig } from "expo/config";

import englishStrings from "./locales/en.json";
import { version } from "./package.json";

const APPLICATION_ID = "app.waypick.mobile";

const config: ExpoConfig = {
  name: "Waypick",
  slug: "waypick",
  version,
  scheme: "waypick",
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: "./locales/en.json", fr: "./locales/fr.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    icon: { light: "./assets/icon.png", dark: "./assets/icon-dark.png" },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...englishStrings.ios,
      NSBonjourServices: ["_waypick._tcp"],
      CFBundleAllowMixedLocalizations: true,
      // Keeps runners' names out of iCloud backups.
      RCTAsyncStorageExcludeFromBackup: true,
      // iPhone only. The top-level `orientation` would also lock Android tablets.
      UISupportedInterfaceOrientations: ["UIInterfaceOrientationPortrait"],
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: "#fde68a",
    },
    // Keeps runners' names out of Google's backup.
    allowBackup: false,
    // At target SDK 36, declaring ACCESS_LOCAL_NETWORK would remove its implicit grant.
    permissions: ["ACCESS_NETWORK_STATE", "ACCESS_WIFI_STATE", "CHANGE_WIFI_MULTICAST_STATE"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    // Helpers reach the host over ws://, which a release build otherwise refuses.
    ["expo-build-properties", { android: { usesCleartextTraffic: true } }],
    ["expo-localization", { supportedLocales: ["en", "fr"] }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 144,
        backgroundColor: "#f5f5f4",
        dark: { image: "./assets/splash-icon-dark.png", backgroundColor: "#0c0a09" },
      },
    ],
    ["./plugins/withAsyncStorageSize.ts", { sizeMb: 512 }],
  ],
};

export default config;
