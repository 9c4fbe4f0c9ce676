import assert from "node:assert/strict";
import { cp, readFile, rm } from "node:fs/promises";
import path from "node:path";

import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";

import { runExpo } from "./expoCli";

const APP_DIRECTORY = path.join(__dirname, "../apps/mobile");
const OUTPUT_DIRECTORY = path.join(__dirname, "../.output/prebuild");
const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "locales", "plugins"];

function readOutputFile(relativePath: string): Promise<string> {
  return readFile(path.join(OUTPUT_DIRECTORY, relativePath), "utf8");
}

async function checkInfoPlist(): Promise<void> {
  const infoPlist = plist.parse(await readOutputFile("ios/Waypick/Info.plist"));

  assert.match(infoPlist.NSLocalNetworkUsageDescription, /Wi-Fi/);
  assert.deepEqual(infoPlist.NSBonjourServices, ["_waypick._tcp"]);
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking, true);
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, true);
  assert.equal(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes[0], "waypick");
  assert.deepEqual(infoPlist.CFBundleLocalizations, ["en", "fr"]);
  assert.equal(infoPlist.UIUserInterfaceStyle, "Automatic");
  assert.equal(infoPlist["UISupportedInterfaceOrientations~ipad"].length, 4);
  assert.deepEqual(
    Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription")),
    ["NSLocalNetworkUsageDescription"],
  );
}

async function checkXcodeProject(): Promise<void> {
  const project = await readOutputFile("ios/Waypick.xcodeproj/project.pbxproj");
  const frenchStrings = await readOutputFile("ios/Waypick/Supporting/fr.lproj/InfoPlist.strings");

  assert.match(project, /TARGETED_DEVICE_FAMILY = "1,2"/);
  assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.waypick\.mobile/);
  assert.match(frenchStrings, /NSLocalNetworkUsageDescription = "Waypick utilise/);
}

async function checkAndroidManifest(): Promise<void> {
  const { Manifest, Scheme } = AndroidConfig;
  const manifest = await Manifest.readAndroidManifestAsync(
    path.join(OUTPUT_DIRECTORY, "android/app/src/main/AndroidManifest.xml"),
  );
  const application = Manifest.getMainApplicationOrThrow(manifest).$;
  const activity = Manifest.getMainActivityOrThrow(manifest).$;
  const listPermissions = (mergeRule: string | undefined) =>
    (manifest.manifest["uses-permission"] ?? [])
      .filter((permission) => permission.$["tools:node"] === mergeRule)
      .map((permission) => permission.$["android:name"].replace("android.permission.", ""))
      .sort();

  assert.equal(application["android:allowBackup"], "false");
  assert.equal(application["android:usesCleartextTraffic"], "true");
  assert.equal(application["android:localeConfig"], "@xml/locales_config");
  assert.equal(activity["android:screenOrientation"], undefined);
  assert.deepEqual(Scheme.getSchemesFromManifest(manifest), ["waypick"]);
  assert.deepEqual(listPermissions(undefined), [
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "CHANGE_WIFI_MULTICAST_STATE",
    "INTERNET",
    "VIBRATE",
  ]);
  assert.deepEqual(listPermissions("remove"), [
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
}

async function checkGradleProperties(): Promise<void> {
  const properties = await readOutputFile("android/gradle.properties");

  assert.match(properties, /^AsyncStorage_db_size_in_MB=512$/m);
  assert.match(properties, /^hermesEnabled=true$/m);
}

/** Prebuilds a copy, so that a developer's own `ios` and `android` directories are untouched. */
async function checkPrebuild(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(APP_DIRECTORY, input), path.join(OUTPUT_DIRECTORY, input), {
      recursive: true,
    });
  }
  await runExpo(OUTPUT_DIRECTORY, ["prebuild", "--no-install"]);

  await checkInfoPlist();
  await checkXcodeProject();
  await checkAndroidManifest();
  await checkGradleProperties();
  console.log("The generated iOS and Android projects have the expected settings.");
}

void checkPrebuild();
