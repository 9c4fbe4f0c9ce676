import type { ReactElement } from "react";
import { View } from "react-native";

import { useLayout } from "../common/useLayout";
import { CourseOption } from "./CourseOption";
import type { CourseChoice } from "./useCourseChoice";

const MAX_SPACIOUS_COURSE_COUNT = 6;
const MAX_ROW_HEIGHT = 132;

/** Rows stretch to fill a tablet's panel, up to `MAX_ROW_HEIGHT`. */
export function CourseGrid({ choice }: { choice: CourseChoice }): ReactElement {
  const { isLargeText, isTablet, isTwoPane, fontScale } = useLayout();
  const isDense = choice.courses.length > MAX_SPACIOUS_COURSE_COUNT;
  const isTallPanel = isTablet && !isTwoPane;
  const columnCount = isLargeText || (isTallPanel && !isDense) ? 1 : 2;
  const rowCount = Math.ceil(choice.courses.length / columnCount);
  return (
    <View
      className="-m-[3px] grow flex-row flex-wrap content-stretch"
      style={{ maxHeight: rowCount * MAX_ROW_HEIGHT * fontScale }}
    >
      {choice.courses.map((course) => (
        <View key={course.id} className={`p-[3px] ${columnCount === 1 ? "w-full" : "w-1/2"}`}>
          <CourseOption
            course={course}
            isFinished={choice.finishedCourseIds.has(course.id)}
            isDense={isDense}
            onPress={() => choice.chooseCourse(course.id)}
          />
        </View>
      ))}
    </View>
  );
}
