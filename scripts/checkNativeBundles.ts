import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";

import { exportNativeBundles, type NativeBundle } from "./nativeExport";

/** Source paths are relative to the workspace root. A workspace can also appear by its symlink. */
const DEV_SOURCE_PATTERN = /^\/?dev\/|\/node_modules\/@waypick\/(fakes|host|preview)\//;
const ENTRY_SOURCE_PATTERN = /^\/?apps\/mobile\/index\.tsx$/;

async function checkBundle({ platform, bundlePath }: NativeBundle): Promise<void> {
  assert.match(bundlePath, /\.hbc$/, `platform ${platform} has no Hermes bytecode bundle`);

  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(`${bundlePath}.map`, "utf8"),
  );
  // Without this, a change in the path format would let the dev/ assertion pass vacuously.
  assert.ok(
    sources.some((source) => ENTRY_SOURCE_PATTERN.test(source)),
    `no source in ${bundlePath}.map matches ${ENTRY_SOURCE_PATTERN}`,
  );
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  assert.deepEqual(devSources, [], `the ${platform} bundle includes ${devSources.join(", ")}`);
  console.log(`${platform}: ${sources.length} sources, none from dev/`);
}

async function checkNativeBundles(): Promise<void> {
  const bundles = await exportNativeBundles();
  assert.deepEqual(bundles.map(({ platform }) => platform).sort(), ["android", "ios"]);
  for (const bundle of bundles) await checkBundle(bundle);
}

void checkNativeBundles();
