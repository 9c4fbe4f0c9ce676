import type { HostEvent } from "@waypick/sync";
import type { ReactNode } from "react";

import { RunEditorSheet } from "../runEditor/RunEditorSheet";
import { ArrivalSheet } from "./ArrivalSheet";
import { useBoard } from "./boardContext";
import { EndSessionSheet } from "./EndSessionSheet";
import { ExtendLimitSheet } from "./ExtendLimitSheet";
import type { TeacherSheet } from "./useTeacherActions";

type TeacherSheetsProps = { hostEvent: HostEvent; sheet: TeacherSheet; onClose: () => void };

export function TeacherSheets({ sheet, ...sheetProps }: TeacherSheetsProps): ReactNode {
  const { commitAction } = useBoard();
  switch (sheet.type) {
    case "runEditor":
      return <RunEditorSheet {...sheetProps} target={sheet} onEndRun={commitAction} />;
    case "arrival":
      return <ArrivalSheet {...sheetProps} runnerId={sheet.runnerId} />;
    case "extendLimit":
      return <ExtendLimitSheet {...sheetProps} />;
    case "endSession":
      return <EndSessionSheet {...sheetProps} />;
  }
}
