import type { Adapters } from "@waypick/platform";

import type { PreviewOptions } from "../previewOptions";

type FaultableAdapters = Pick<Adapters, "storage" | "fileSharing" | "tcpServer">;

function runWithFault<TResult>(
  fault: string | undefined,
  operation: () => Promise<TResult>,
): Promise<TResult> {
  if (fault === "fails") return Promise.reject(new Error("Injected fault"));
  if (fault === "hangs") return new Promise(() => {});
  return operation();
}

/** Wraps `adapters` so that each call honours the fault switches then set in `options`. */
export function injectFaults(
  { storage, fileSharing, tcpServer }: FaultableAdapters,
  options: PreviewOptions,
): FaultableAdapters {
  return {
    storage: {
      ...storage,
      getAllKeys: () => runWithFault(options.readFault, () => storage.getAllKeys()),
      multiGet: (keys) => runWithFault(options.readFault, () => storage.multiGet(keys)),
      setItem: (key, value) => runWithFault(options.writeFault, () => storage.setItem(key, value)),
      multiSet: (entries) => runWithFault(options.writeFault, () => storage.multiSet(entries)),
    },
    fileSharing: {
      isAvailable: async () => options.sharingFault !== "unavailable",
      shareTextFile: (file) =>
        runWithFault(options.sharingFault, () => fileSharing.shareTextFile(file)),
      sharePdf: (document) =>
        runWithFault(options.sharingFault, () => fileSharing.sharePdf(document)),
    },
    tcpServer: {
      listen: (...args) => runWithFault(options.listenFault, () => tcpServer.listen(...args)),
    },
  };
}
