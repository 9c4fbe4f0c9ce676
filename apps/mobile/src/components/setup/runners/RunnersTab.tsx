import { hasPastedText } from "@waypick/domain";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../common/Button";
import { ScreenFooter } from "../../common/ScreenFooter";
import { useLayout } from "../../common/useLayout";
import { useSetupState } from "../setupStore";
import { PastePane } from "./PastePane";
import { RunnerListPane } from "./RunnerListPane";
import { RunnerUndoBar } from "./RunnerUndoBar";

/** A tablet shows the paste box beside the list. A phone shows one of them at a time. */
export function RunnersTab(): ReactElement {
  const { t } = useTranslation("setup");
  const { isTablet, isLargeText } = useLayout();
  const hasRunners = useSetupState((state) => state.runners.length > 0);
  const hasText = useSetupState((state) => hasPastedText(state.paste));
  const [isAdding, setIsAdding] = useState(false);

  if (isTablet && !isLargeText) {
    return (
      <View className="flex-1 flex-row">
        <PastePane />
        <View className="-ml-4 flex-1 pb-2">
          <RunnerListPane />
        </View>
      </View>
    );
  }
  if (isAdding || hasText || !hasRunners) {
    return (
      <PastePane
        onAdd={() => setIsAdding(false)}
        onEdit={() => setIsAdding(true)}
        onCancel={hasRunners ? () => setIsAdding(false) : undefined}
      />
    );
  }
  return (
    <View className="flex-1">
      <RunnerListPane />
      <ScreenFooter>
        <RunnerUndoBar />
        <Button
          variant="secondary"
          icon={Plus}
          label={t("runners.addMore")}
          onPress={() => setIsAdding(true)}
        />
      </ScreenFooter>
    </View>
  );
}
