import type { Activity } from "@waypick/domain";
import Bike from "lucide-react-native/icons/bike";
import Compass from "lucide-react-native/icons/compass";
import Flag from "lucide-react-native/icons/flag";
import Footprints from "lucide-react-native/icons/footprints";

import type { IconGlyph } from "./Icon";

export const ACTIVITY_ICONS: Record<Activity, IconGlyph> = {
  orienteering: Compass,
  running: Footprints,
  mountainBike: Bike,
  other: Flag,
};
