import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { useLayout } from "../../common/useLayout";
import { ResultsNotices } from "../ResultsNotices";
import type { ResultsTabProps } from "../resultsTabProps";
import { CourseCard } from "./CourseCard";

const MIN_COLUMN_WIDTH = 340;

export function CoursesTab({ hostEvent, results }: ResultsTabProps): ReactElement {
  const { width, fontScale } = useLayout();
  const columnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
  return (
    <ScrollView tabIndex={0} contentContainerClassName="gap-2.5 px-4 pt-1 pb-3">
      <ResultsNotices hostEvent={hostEvent} activeRunCount={results.activeRunCount} />
      <View className="-m-[5px] flex-row flex-wrap">
        {results.courseResults.map((result) => (
          <View
            key={result.courseId}
            className="p-[5px]"
            style={{ width: `${100 / columnCount}%` }}
          >
            <CourseCard result={result} />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
