export type TextFile = {
  fileName: string;
  mimeType: "text/csv" | "application/json";
  text: string;
};

export type HtmlDocument = {
  fileName: string;
  html: string;
};

export type FileSharing = {
  isAvailable(): Promise<boolean>;
  shareTextFile(file: TextFile): Promise<void>;
  /** Prints `html` to an A4 PDF and opens the share sheet. */
  sharePdf(document: HtmlDocument): Promise<void>;
};

export type PickedFile = {
  fileName: string;
  byteCount: number;
  readText(): Promise<string>;
};

export type FilePicker = {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
};

export type Clipboard = {
  setText(text: string): Promise<void>;
};
