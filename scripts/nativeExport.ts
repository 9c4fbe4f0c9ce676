import { readFile } from "node:fs/promises";
import path from "node:path";

import { runExpo } from "./expoCli";

const APP_DIRECTORY = path.join(__dirname, "../apps/mobile");
const OUTPUT_DIRECTORY = path.join(__dirname, "../.output/native");

export type NativeBundle = { platform: string; bundlePath: string };

type ExportMetadata = { fileMetadata: Record<string, { bundle: string }> };

/** Exports the iOS and Android bundles, each with its source map at `<bundlePath>.map`. */
export async function exportNativeBundles(): Promise<NativeBundle[]> {
  const platformArguments = ["--platform", "ios", "--platform", "android"];
  await runExpo(APP_DIRECTORY, [
    "export",
    ...platformArguments,
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
  ]);
  const metadata: ExportMetadata = JSON.parse(
    await readFile(path.join(OUTPUT_DIRECTORY, "metadata.json"), "utf8"),
  );
  return Object.entries(metadata.fileMetadata).map(([platform, { bundle }]) => ({
    platform,
    bundlePath: path.join(OUTPUT_DIRECTORY, bundle),
  }));
}
