import type { HtmlDocument, TextFile } from "@waypick/platform";
import {
  buildClassReport,
  buildRunnersCsv,
  buildRunsCsv,
  type ReportInput,
  type TextContext,
} from "@waypick/reports";
import FileText from "lucide-react-native/icons/file-text";
import Timer from "lucide-react-native/icons/timer";
import Users from "lucide-react-native/icons/users";

import type { IconGlyph } from "../common/Icon";

export type ExportFormat = {
  id: "classReport" | "runnersCsv" | "runsCsv";
  fileType: "PDF" | "CSV";
  icon: IconGlyph;
  buildFile(input: ReportInput, context: TextContext): TextFile | HtmlDocument;
};

export const EXPORT_FORMATS = [
  { id: "classReport", fileType: "PDF", icon: FileText, buildFile: buildClassReport },
  { id: "runnersCsv", fileType: "CSV", icon: Users, buildFile: buildRunnersCsv },
  { id: "runsCsv", fileType: "CSV", icon: Timer, buildFile: buildRunsCsv },
] as const satisfies ExportFormat[];
