import {
  type EditorOutcome,
  getEditorOutcome,
  getRestoredOutcome,
  type Run,
} from "@waypick/domain";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import FlagOff from "lucide-react-native/icons/flag-off";
import MapPinX from "lucide-react-native/icons/map-pin-x";
import Play from "lucide-react-native/icons/play";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";

import type { IconGlyph } from "../common/Icon";

export type QuickAction = {
  key: "mispunch" | "retired" | "void" | "resume" | "finishNow" | "markFinished" | "restore";
  icon: IconGlyph;
  outcome: EditorOutcome;
};

const MISPUNCH: QuickAction = { key: "mispunch", icon: MapPinX, outcome: "mispunch" };
const RETIRE: QuickAction = { key: "retired", icon: FlagOff, outcome: "retired" };
const VOID: QuickAction = { key: "void", icon: Ban, outcome: "void" };
const RESUME: QuickAction = { key: "resume", icon: Play, outcome: "running" };
const FINISH_NOW: QuickAction = { key: "finishNow", icon: Flag, outcome: "finished" };
const MARK_FINISHED: QuickAction = { key: "markFinished", icon: Flag, outcome: "finished" };

export function listQuickActions(run: Run, isSessionRunning: boolean): QuickAction[] {
  const resumeActions = isSessionRunning ? [RESUME] : [];
  switch (getEditorOutcome(run)) {
    case "running":
      return [MISPUNCH, FINISH_NOW, RETIRE, VOID];
    case "finished":
      return [MISPUNCH, ...resumeActions, RETIRE, VOID];
    case "mispunch":
      return [MARK_FINISHED, ...resumeActions, RETIRE, VOID];
    case "retired":
      return [MISPUNCH, ...resumeActions, MARK_FINISHED, VOID];
    case "void":
      return [
        { key: "restore", icon: RotateCcw, outcome: getRestoredOutcome(run) },
        ...resumeActions,
      ];
  }
}
