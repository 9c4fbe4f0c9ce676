import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "../common/Sheet";
import { useBoard } from "./boardContext";
import { CourseChoiceBody, CourseChoiceFooter, CourseChoiceHeader } from "./CourseChoiceParts";
import { useCourseChoice } from "./useCourseChoice";

export function CourseChoiceSheet({ runnerId }: { runnerId: string }): ReactElement {
  const { t } = useTranslation("timing");
  const { cancelChoice } = useBoard();
  const choice = useCourseChoice(runnerId);
  return (
    <Sheet
      title={t("choice.title")}
      onClose={cancelChoice}
      header={<CourseChoiceHeader runnerId={runnerId} choice={choice} />}
      footer={<CourseChoiceFooter choice={choice} />}
    >
      <CourseChoiceBody choice={choice} />
    </Sheet>
  );
}
