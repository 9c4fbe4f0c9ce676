import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "../../common/Card";
import { FormScrollView } from "../../common/FormScrollView";
import { useLayout } from "../../common/useLayout";
import { EventDetailsFields } from "./EventDetailsFields";
import { EventSummary } from "./EventSummary";
import { RequirementList } from "./RequirementList";

/** A side pane in landscape, a card on an upright tablet, and a summary where room is short. */
export function EventDetails({ isSidePane }: { isSidePane: boolean }): ReactElement {
  const { isTablet, isLargeText } = useLayout();
  if (isSidePane) {
    return (
      <View className="w-88 rounded-tr-sheet border-border border-t border-r bg-surface">
        <FormScrollView contentClassName="gap-8 p-6">
          <EventDetailsFields />
          <RequirementList />
        </FormScrollView>
      </View>
    );
  }
  if (isTablet && !isLargeText) {
    return (
      <Card className="mx-4 mb-2 p-4">
        <EventDetailsFields isWide />
      </Card>
    );
  }
  return <EventSummary />;
}
