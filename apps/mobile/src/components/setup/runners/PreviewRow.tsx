import type { ReviewedRow } from "@waypick/domain";
import X from "lucide-react-native/icons/x";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../../common/IconButton";
import { RunnerLabel } from "./RunnerLabel";

type PreviewRowProps = Omit<ReviewedRow, "key"> & {
  rowKey: string;
  onEdit: (row: ReviewedRow) => void;
  onRemove: (keys: readonly string[]) => void;
};

/** Takes the row's fields as separate props, so that a keystroke re-renders only its own row. */
export const PreviewRow = memo(function PreviewRow({
  rowKey,
  onEdit,
  onRemove,
  ...row
}: PreviewRowProps): ReactElement {
  const { t } = useTranslation("setup");
  return (
    <View className="ml-4 flex-row items-center border-border border-t pr-1">
      <RunnerLabel {...row} onEdit={() => onEdit({ ...row, key: rowKey })} />
      <IconButton
        icon={X}
        iconSize={20}
        label={t("paste.remove", { name: row.displayName })}
        onPress={() => onRemove([rowKey])}
      />
    </View>
  );
});
