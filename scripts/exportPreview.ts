import path from "node:path";

import { PREVIEW_EXPORT_DIRECTORY } from "../e2e/support/previewServer";
import { runExpo } from "./expoCli";

void runExpo("dev/preview", [
  "export",
  "--platform",
  "web",
  "--output-dir",
  path.resolve(PREVIEW_EXPORT_DIRECTORY),
]);
