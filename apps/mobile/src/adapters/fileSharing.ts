import type { FileSharing } from "@waypick/platform";
import { PAGE_SIZE } from "@waypick/reports";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { isAvailableAsync, shareAsync } from "expo-sharing";

/**
 * Removes earlier exports, which hold runners' names. A file cannot be removed right after it is
 * shared: on Android `shareAsync` resolves before the receiving app has read it.
 */
function resetExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, "exports");
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

export function createFileSharing(): FileSharing {
  return {
    isAvailable: isAvailableAsync,

    async shareTextFile({ fileName, mimeType, text }) {
      const file = new File(resetExportDirectory(), fileName);
      file.create();
      file.write(text);
      await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    },

    async sharePdf({ fileName, html }) {
      const { widthPt, heightPt, marginPt } = PAGE_SIZE;
      const { uri } = await printToFileAsync({
        html,
        width: widthPt,
        height: heightPt,
        // iOS only. Android takes its margins from the document's @page rule.
        margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
        // Android only. A WebView otherwise follows the system's font scale, and pages overflow.
        textZoom: 100,
      });
      // expo-print gives the PDF a random name.
      const file = new File(resetExportDirectory(), fileName);
      await new File(uri).move(file);
      await shareAsync(file.uri, { mimeType: "application/pdf", dialogTitle: fileName });
    },
  };
}
