import {
  type CourseDraft,
  countReferencingRuns,
  createCourseForm,
  parseCourseForm,
  parseCourseRule,
  selectRescoredRuns,
  upsertRecord,
} from "@waypick/domain";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../common/Banner";
import { FormSheet } from "../../common/FormSheet";
import { IconButton } from "../../common/IconButton";
import { useSetupState, useSetupStore } from "../setupStore";
import { useForm } from "../useForm";
import { CourseFields } from "./CourseFields";
import { PenaltyExample } from "./PenaltyExample";

type CourseSheetProps = { course: CourseDraft; onClose: () => void };

/** Edits `course`, or adds it when the draft has no course with its id. */
export function CourseSheet({ course, onClose }: CourseSheetProps): ReactElement {
  const { t } = useTranslation(["setup", "common"]);
  const { getData, setCourses, setSheet } = useSetupStore().getState();
  const courses = useSetupState((state) => state.courses);
  const isNew = !courses.some(({ id }) => id === course.id);

  const { form, errors, hasChanges, updateForm, submitForm } = useForm(
    createCourseForm(course),
    (courseForm) => parseCourseForm(courseForm, course.id, courses),
    (editedCourse) => {
      setCourses(upsertRecord(courses, editedCourse));
      onClose();
    },
  );
  const rule = parseCourseRule(form);
  const rescoredRunCount = rule.isOk
    ? selectRescoredRuns(getData(), [{ ...course, ...rule.value }]).length
    : 0;

  function deleteCourse(): void {
    if (countReferencingRuns(getData().runs, course.id) > 0) {
      setSheet({ type: "refusal", reason: "courseHasRuns", name: course.label, isAtSave: false });
      return;
    }
    setCourses(courses.filter(({ id }) => id !== course.id));
    onClose();
  }

  return (
    <FormSheet
      title={isNew ? t("courses.newTitle") : t("courses.name", { label: course.label })}
      submitLabel={isNew ? t("courses.confirmNew") : t("common:actions.done")}
      hasChanges={hasChanges}
      onSubmit={submitForm}
      onClose={onClose}
      headerActions={
        !isNew && (
          <IconButton
            icon={Trash2}
            color="danger"
            label={t("courses.delete")}
            onPress={deleteCourse}
          />
        )
      }
    >
      <CourseFields form={form} errors={errors} onChange={updateForm} />
      {rescoredRunCount > 0 && (
        <Banner tone="warning" message={t("courses.rescoring", { count: rescoredRunCount })} />
      )}
      {rule.isOk && <PenaltyExample rule={rule.value} />}
    </FormSheet>
  );
}
