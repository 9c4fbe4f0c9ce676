import assert from "node:assert/strict";
import { readFile, stat } from "node:fs/promises";
import path from "node:path";

import { runExpo } from "./expoCli";

const APP_DIRECTORY = path.join(__dirname, "../apps/mobile");
const OUTPUT_DIRECTORY = path.join(__dirname, "../.output/native");
const PLATFORMS = ["ios", "android"];

/** Source paths are relative to the workspace root. A workspace can also appear by its symlink. */
const DEV_SOURCE_PATTERN = /^\/?dev\/|\/node_modules\/@waypick\/(fakes|preview)\//;
const ENTRY_SOURCE_PATTERN = /^\/?apps\/mobile\/index\.tsx$/;

type ExportMetadata = { fileMetadata: Record<string, { bundle: string } | undefined> };
type SourceMap = { sources: string[] };

async function readJson<TValue>(filePath: string): Promise<TValue> {
  return JSON.parse(await readFile(filePath, "utf8"));
}

async function checkBundle(platform: string): Promise<void> {
  const metadata = await readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, "metadata.json"));
  const bundleName = metadata.fileMetadata[platform]?.bundle ?? "";
  assert.match(bundleName, /\.hbc$/, `platform ${platform} has no Hermes bytecode bundle`);

  const bundlePath = path.join(OUTPUT_DIRECTORY, bundleName);
  const { sources } = await readJson<SourceMap>(`${bundlePath}.map`);
  // Without this, a change in the path format would let the dev/ assertion pass vacuously.
  assert.ok(
    sources.some((source) => ENTRY_SOURCE_PATTERN.test(source)),
    `no source in ${bundleName}.map matches ${ENTRY_SOURCE_PATTERN}`,
  );
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  assert.deepEqual(devSources, [], `the ${platform} bundle includes ${devSources.join(", ")}`);

  const sizeMb = (await stat(bundlePath)).size / 1_000_000;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of bytecode from ${sources.length} sources`);
}

async function checkNativeBundles(): Promise<void> {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  await runExpo(APP_DIRECTORY, [
    "export",
    ...platformArguments,
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
  ]);
  for (const platform of PLATFORMS) await checkBundle(platform);
}

void checkNativeBundles();
