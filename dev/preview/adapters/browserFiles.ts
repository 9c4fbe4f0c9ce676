import type { FilePicker, FileSharing } from "@waypick/platform";

/** A text file downloads, and a PDF's HTML opens in a new tab for printing. */
export const browserFileSharing: FileSharing = {
  isAvailable: async () => true,
  async shareTextFile({ fileName, mimeType, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
  async sharePdf({ html }) {
    window.open(URL.createObjectURL(new Blob([html], { type: "text/html;charset=utf-8" })));
  },
};

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { fileName: file.name, byteCount: file.size, readText: () => file.text() } : null,
        );
      };
      input.click();
    }),
};
