import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { Text } from "../common/Text";

export function AnswerUndoBar({
  label,
  onUndo,
}: {
  label: string;
  onUndo: () => void;
}): ReactElement {
  const { t } = useTranslation("conflicts");
  return (
    <View className="w-full max-w-[560px] self-center px-4 py-2">
      <View
        aria-live="polite"
        className="flex-row items-center gap-3 rounded-button bg-bar py-1 pr-1 pl-4"
      >
        <Text weight="medium" color="onBar" numberOfLines={2} className="flex-1">
          {label}
        </Text>
        <Button variant="accent" isCompact icon={Undo2} label={t("undo")} onPress={onUndo} />
      </View>
    </View>
  );
}
