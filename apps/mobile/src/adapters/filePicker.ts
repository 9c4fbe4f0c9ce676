import type { FilePicker } from "@waypick/platform";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

export const filePicker: FilePicker = {
  async pickFile() {
    // No type filter: mail and drive apps often label a JSON file application/octet-stream.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (asset === undefined) return null;
    const file = new File(asset.uri);
    return {
      fileName: asset.name,
      byteCount: file.size,
      // The cached copy of a backup holds runners' names.
      readText: () => file.text().finally(() => file.delete()),
    };
  },
};
