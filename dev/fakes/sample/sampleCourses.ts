import type { Course } from "@waypick/domain";

import { buildCourse } from "../builders";
import type { SeededRandom } from "../seededRandom";

/** From easiest to hardest. Each `longLabel` has the maximum length of 20 characters. */
const COURSE_TEMPLATES = [
  { label: "A", longLabel: "Around the boathouse", points: 20, thresholdSec: 180 },
  { label: "B", longLabel: "Birch wood and ponds", points: 40, thresholdSec: 240 },
  { label: "C", longLabel: "Castle meadow circle", points: 60, thresholdSec: 300 },
  { label: "D", longLabel: "Down the watermeadow", points: 80, thresholdSec: 390 },
  { label: "E", longLabel: "Eastern woodland run", points: 100, thresholdSec: 480 },
  { label: "F", longLabel: "Far quarry and ridge", points: 140, thresholdSec: 600 },
  { label: "G", longLabel: "Great northern marsh", points: 180, thresholdSec: 660 },
  { label: "H", longLabel: "Hawthorn hill summit", points: 220, thresholdSec: 720 },
  { label: "I", longLabel: "Island bridge double", points: 260, thresholdSec: 780 },
  { label: "J", longLabel: "Juniper valley climb", points: 300, thresholdSec: 840 },
  { label: "K", longLabel: "Kingfisher lake loop", points: 350, thresholdSec: 900 },
  { label: "L", longLabel: "Long mountain memory", points: 400, thresholdSec: 960 },
];

const LONGEST_THRESHOLD_OFFSET_SEC = 5400;
const LONGEST_POINTS_OFFSET = 600;

export function generateCourses(
  eventId: string,
  courseCount: number,
  hasLongestTexts: boolean,
  random: SeededRandom,
): Course[] {
  return COURSE_TEMPLATES.slice(0, courseCount).map((template, order) =>
    buildCourse({
      id: random.createUuid(),
      eventId,
      order,
      label: hasLongestTexts ? template.longLabel : template.label,
      points: template.points + (hasLongestTexts ? LONGEST_POINTS_OFFSET : 0),
      thresholdSec: template.thresholdSec + (hasLongestTexts ? LONGEST_THRESHOLD_OFFSET_SEC : 0),
    }),
  );
}
