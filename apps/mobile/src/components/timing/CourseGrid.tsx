import type { ReactElement } from "react";
import { View } from "react-native";

import { useLayout } from "../common/useLayout";
import { CourseOption } from "./CourseOption";
import type { CourseChoice } from "./useCourseChoice";

const MAX_SPACIOUS_COURSE_COUNT = 6;
const MAX_ROW_HEIGHT = 132;

function useColumnCount(hasManyCourses: boolean): number {
  const { isLargeText, isPhoneLandscape, isTablet, isTwoPane } = useLayout();
  if (isLargeText) return isPhoneLandscape ? 2 : 1;
  if (isPhoneLandscape) return hasManyCourses ? 4 : 3;
  const isTallPanel = isTablet && !isTwoPane;
  return isTallPanel && !hasManyCourses ? 1 : 2;
}

/** Rows stretch to fill a tablet's panel, up to `MAX_ROW_HEIGHT`. */
export function CourseGrid({ choice }: { choice: CourseChoice }): ReactElement {
  const { fontScale, isPhoneLandscape } = useLayout();
  const hasManyCourses = choice.courses.length > MAX_SPACIOUS_COURSE_COUNT;
  const columnCount = useColumnCount(hasManyCourses);
  const rowCount = Math.ceil(choice.courses.length / columnCount);
  return (
    <View
      className="-m-[3px] grow flex-row flex-wrap content-stretch"
      style={{ maxHeight: rowCount * MAX_ROW_HEIGHT * fontScale }}
    >
      {choice.courses.map((course) => (
        <View
          key={course.id}
          className="p-[3px]"
          // A rounding error in three thirds would wrap the last one.
          style={{ width: `${100 / columnCount - 0.01}%` }}
        >
          <CourseOption
            course={course}
            isFinished={choice.finishedCourseIds.has(course.id)}
            isDense={hasManyCourses || isPhoneLandscape}
            onPress={() => choice.chooseCourse(course.id)}
          />
        </View>
      ))}
    </View>
  );
}
