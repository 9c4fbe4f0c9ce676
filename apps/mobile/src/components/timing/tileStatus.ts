import {
  getRunnerState,
  isLate,
  isOverThreshold,
  type Run,
  type Runner,
  type SharedCourse,
  type SharedEvent,
} from "@waypick/domain";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Check from "lucide-react-native/icons/check";
import Footprints from "lucide-react-native/icons/footprints";
import MapPin from "lucide-react-native/icons/map-pin";
import Timer from "lucide-react-native/icons/timer";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserX from "lucide-react-native/icons/user-x";

const IDLE_STYLE = {
  className: "border-border-strong bg-surface",
  color: "foreground",
  statusColor: "secondary",
} as const;
const NOT_PRESENT_STYLE = {
  className: "border-control border-dashed bg-background",
  color: "foreground",
  statusColor: "foreground",
  icon: UserX,
} as const;
const RUNNING_STYLE = {
  className: "border-accent bg-running",
  color: "onAccent",
  statusColor: "onAccent",
} as const;

export const TILE_STYLES = {
  ready: { ...IDLE_STYLE, icon: MapPin },
  done: { ...IDLE_STYLE, icon: Check },
  deciding: {
    className: "border-foreground bg-selected",
    color: "foreground",
    statusColor: "foreground",
    icon: Timer,
  },
  absent: NOT_PRESENT_STYLE,
  excused: NOT_PRESENT_STYLE,
  running: { ...RUNNING_STYLE, icon: Footprints },
  late: { ...RUNNING_STYLE, icon: AlarmClock },
  overThreshold: {
    className: "border-over-time bg-over-time",
    color: "onOverTime",
    statusColor: "onOverTime",
    icon: TriangleAlert,
  },
} as const;

export type TileStatus = keyof typeof TILE_STYLES;

type TileStatusInput = {
  event: SharedEvent;
  runner: Runner;
  run: Run | undefined;
  course: SharedCourse | undefined;
  isDeciding: boolean;
};

export function getTileStatus(input: TileStatusInput, now: number): TileStatus {
  const { event, runner, run, course, isDeciding } = input;
  if (run && course && isOverThreshold(run, course, now)) return "overThreshold";
  if (run && isLate(event, now)) return "late";
  if (!run && runner.attendance !== "present") return runner.attendance;
  return getRunnerState({ event, activeRun: run ?? null, isDeciding, now });
}
