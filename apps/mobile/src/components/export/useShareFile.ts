import type { HtmlDocument, TextFile } from "@waypick/platform";
import { useState } from "react";

import { usePlatform } from "../../platform";

export type ShareStatus = "idle" | "working" | "failed" | "unavailable";

type FileShare = {
  status: ShareStatus;
  /** Never rejects: an error in `buildFile` or in the share sheet sets `status` to "failed". */
  shareFile(buildFile: () => TextFile | HtmlDocument): Promise<void>;
};

export function useShareFile(): FileShare {
  const { fileSharing } = usePlatform();
  const [status, setStatus] = useState<ShareStatus>("idle");

  async function shareFile(buildFile: () => TextFile | HtmlDocument): Promise<void> {
    setStatus("working");
    try {
      if (!(await fileSharing.isAvailable())) {
        setStatus("unavailable");
        return;
      }
      const file = buildFile();
      await ("html" in file ? fileSharing.sharePdf(file) : fileSharing.shareTextFile(file));
      setStatus("idle");
    } catch {
      setStatus("failed");
    }
  }

  return { status, shareFile };
}
