import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { useLayout } from "../common/useLayout";
import { useBoard, useBoardUi } from "./boardContext";
import { CourseChoicePanel } from "./CourseChoicePanel";
import { CourseChoiceSheet } from "./CourseChoiceSheet";
import { RunLists, type RunListsProps } from "./RunLists";
import { SummaryStrip } from "./SummaryStrip";

const RUN_LISTS_HEIGHT_RATIO = 0.66;

/** The tablet's side panel, above the action row. */
export function TabletSummary(props: RunListsProps): ReactElement {
  const decidingRunnerId = useBoardUi((state) => state.decidingRunnerId);
  return (
    <>
      <SummaryStrip isCountStale={props.isCountStale} />
      <View className="flex-1">
        <View className="flex-1" collapsable={false} aria-hidden={decidingRunnerId !== null}>
          <RunLists {...props} />
        </View>
        {decidingRunnerId !== null && (
          <CourseChoicePanel key={decidingRunnerId} runnerId={decidingRunnerId} />
        )}
      </View>
    </>
  );
}

export function PhoneCourseChoice(): ReactNode {
  const decidingRunnerId = useBoardUi((state) => state.decidingRunnerId);
  if (decidingRunnerId === null) return null;
  return <CourseChoiceSheet key={decidingRunnerId} runnerId={decidingRunnerId} />;
}

/** The phone's summary strip, which opens the run lists as a sheet. */
export function PhoneSummary(props: RunListsProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SummaryStrip isCountStale={props.isCountStale} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <RunListsSheet onClose={() => setIsSheetOpen(false)}>
          <RunLists {...props} />
        </RunListsSheet>
      )}
    </>
  );
}

type RunListsSheetProps = { onClose: () => void; children: ReactNode };

function RunListsSheet({ onClose, children }: RunListsSheetProps): ReactElement {
  const { t } = useTranslation(["timing", "common"]);
  const { uiStore } = useBoard();
  const { height } = useLayout();

  // The sheet covers Undo, so it closes when an action made from it can be undone.
  useEffect(
    () =>
      uiStore.subscribe((state, previousState) => {
        if (state.lastAction !== previousState.lastAction) onClose();
      }),
    [uiStore, onClose],
  );

  return (
    <Sheet
      title={t("summary.sheetTitle")}
      onClose={onClose}
      isScrollable={false}
      footer={<Button variant="secondary" label={t("common:actions.close")} onPress={onClose} />}
    >
      <View className="shrink" style={{ height: height * RUN_LISTS_HEIGHT_RATIO }}>
        {children}
      </View>
    </Sheet>
  );
}
