import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../common/Button";
import { Text } from "../../common/Text";
import { useSetupState } from "../setupStore";

/** Stays until the next change to the list or the paste box. */
export function RunnerUndoBar(): ReactNode {
  const { t } = useTranslation("setup");
  const message = useSetupState((state) => state.runnerUndo?.message);
  const undoRunnerChange = useSetupState((state) => state.undoRunnerChange);
  if (message === undefined) return null;
  return (
    <View className="flex-row items-center gap-2 rounded-button bg-muted pl-4">
      <Text aria-live="polite" size="small" weight="medium" numberOfLines={1} className="flex-1">
        {message}
      </Text>
      <Button
        isCompact
        variant="plain"
        icon={Undo2}
        label={t("undo.action")}
        onPress={undoRunnerChange}
      />
    </View>
  );
}
