import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { useDoubleTapGuard } from "../common/DoubleTapGuard";
import { useBackButton } from "../common/useBackButton";
import { useBoard } from "./boardContext";
import { CourseChoiceBody, CourseChoiceFooter, CourseChoiceHeader } from "./CourseChoiceParts";
import { useCourseChoice } from "./useCourseChoice";

/** Covers the run lists of a tablet, and leaves the tiles, the counts and Undo usable. */
export function CourseChoicePanel({ runnerId }: { runnerId: string }): ReactElement {
  const { t } = useTranslation("timing");
  const { cancelChoice } = useBoard();
  const choice = useCourseChoice(runnerId);
  useBackButton(cancelChoice);
  useDoubleTapGuard();
  return (
    <View
      role="dialog"
      aria-label={t("choice.title")}
      onAccessibilityEscape={cancelChoice}
      className="absolute inset-0 gap-2 rounded-card border-2 border-foreground bg-surface p-2.5"
    >
      <CourseChoiceHeader runnerId={runnerId} choice={choice} />
      <ScrollView
        alwaysBounceVertical={false}
        className="-m-[3px] flex-1"
        contentContainerClassName="grow p-[3px]"
      >
        <CourseChoiceBody choice={choice} />
      </ScrollView>
      <CourseChoiceFooter choice={choice} />
    </View>
  );
}
