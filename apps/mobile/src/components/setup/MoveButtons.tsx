import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../common/IconButton";

type MoveButtonsProps = {
  name: string;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: number) => void;
};

export function MoveButtons({ name, isFirst, isLast, onMove }: MoveButtonsProps): ReactElement {
  const { t } = useTranslation("setup");
  return (
    <View className="flex-row">
      <IconButton
        icon={ArrowUp}
        iconSize={20}
        label={t("reorder.moveUp", { name })}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ArrowDown}
        iconSize={20}
        label={t("reorder.moveDown", { name })}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </View>
  );
}
