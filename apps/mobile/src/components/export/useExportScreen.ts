import type { DecimalSeparator, ReportInput, TextContext } from "@waypick/reports";
import type { HostEvent } from "@waypick/sync";
import { useState } from "react";

import { useResults } from "../results/useResults";
import { EXPORT_FORMATS, type ExportFormat } from "./exportFormats";
import { type ShareStatus, useShareFile } from "./useShareFile";
import { useTextContext } from "./useTextContext";

type ExportScreenModel = {
  input: ReportInput;
  textContext: TextContext;
  format: ExportFormat;
  status: ShareStatus;
  setFormat(format: ExportFormat): void;
  setCsvSeparator(separator: DecimalSeparator): void;
  shareExport(): Promise<void>;
};

export function useExportScreen(hostEvent: HostEvent): ExportScreenModel {
  const input = useResults(hostEvent);
  const deviceContext = useTextContext();
  const [format, setFormat] = useState<ExportFormat>(EXPORT_FORMATS[0]);
  const [csvSeparator, setCsvSeparator] = useState(deviceContext.decimalSeparator);
  const { status, shareFile } = useShareFile();

  const textContext =
    format.fileType === "CSV"
      ? { ...deviceContext, decimalSeparator: csvSeparator }
      : deviceContext;

  return {
    input,
    textContext,
    format,
    status,
    setFormat,
    setCsvSeparator,
    shareExport: () => shareFile(() => format.buildFile(input, textContext)),
  };
}
