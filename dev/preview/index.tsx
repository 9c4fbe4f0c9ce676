import "@expo/metro-runtime";

import { createSampleTerm } from "@waypick/fakes";
import { App } from "@waypick/mobile/src/App";
import { writeEvents } from "@waypick/storage";
import { registerRootComponent } from "expo";

import { createBrowserStorage } from "./adapters/browserStorage";
import { createPreviewPlatform } from "./createPreviewPlatform";

async function startPreview(): Promise<void> {
  const deviceName = new URLSearchParams(location.search).get("device") ?? "Tablet";
  window.previewOptions ??= {};
  const options = window.previewOptions;
  const storage = createBrowserStorage(deviceName);

  const events = deviceName === "sample" ? createSampleTerm(Date.now()) : options.events;
  if (events && (await storage.getAllKeys()).length === 0) {
    await writeEvents(storage, events);
    await storage.multiSet(options.storageEntries ?? []);
  }

  const platform = createPreviewPlatform(deviceName, storage, options);
  registerRootComponent(() => <App platform={platform} />);
}

void startPreview();
