import {
  type CourseDraft,
  createNextCourse,
  getNextCourseLabel,
  MAX_COURSE_COUNT,
  moveRecord,
} from "@waypick/domain";
import Plus from "lucide-react-native/icons/plus";
import Route from "lucide-react-native/icons/route";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { useServices } from "../../../stores/servicesContext";
import { Banner } from "../../common/Banner";
import { Button } from "../../common/Button";
import { Card } from "../../common/Card";
import { EmptyState } from "../../common/EmptyState";
import { ListToolbar } from "../ListToolbar";
import { useSetupState } from "../setupStore";
import { CourseRow } from "./CourseRow";
import { CourseSheet } from "./CourseSheet";

export function CoursesTab(): ReactElement {
  const { t } = useTranslation("setup");
  const { createId } = useServices();
  const courses = useSetupState((state) => state.courses);
  const setCourses = useSetupState((state) => state.setCourses);
  const [isReordering, setIsReordering] = useState(false);
  const [editedCourse, setEditedCourse] = useState<CourseDraft | null>(null);
  const isEmpty = courses.length === 0;
  const isFull = courses.length >= MAX_COURSE_COUNT;

  return (
    <View className="flex-1">
      {isEmpty ? (
        <EmptyState
          icon={Route}
          title={t("courses.emptyTitle")}
          message={t("courses.emptyMessage")}
        />
      ) : (
        <ScrollView contentContainerClassName="px-4 pb-2" keyboardShouldPersistTaps="handled">
          <ListToolbar
            label={t("courses.count", { count: courses.length, max: MAX_COURSE_COUNT })}
            rowCount={courses.length}
            isReordering={isReordering}
            onReorderingChange={setIsReordering}
          />
          <Card className="px-4">
            {courses.map((course, index) => (
              <CourseRow
                key={course.id}
                course={course}
                isFirst={index === 0}
                isLast={index === courses.length - 1}
                isReordering={isReordering}
                onEdit={() => setEditedCourse(course)}
                onMove={(offset) => setCourses(moveRecord(courses, course.id, offset))}
              />
            ))}
          </Card>
          {isFull && (
            <View className="pt-3">
              <Banner tone="neutral" message={t("courses.full", { max: MAX_COURSE_COUNT })} />
            </View>
          )}
        </ScrollView>
      )}
      {!isFull && (
        <View className="px-4 pt-2 pb-3">
          <Button
            variant={isEmpty ? "primary" : "secondary"}
            icon={Plus}
            label={t("courses.add", { label: getNextCourseLabel(courses) })}
            onPress={() => setEditedCourse(createNextCourse(courses, createId()))}
          />
        </View>
      )}
      {editedCourse && <CourseSheet course={editedCourse} onClose={() => setEditedCourse(null)} />}
    </View>
  );
}
