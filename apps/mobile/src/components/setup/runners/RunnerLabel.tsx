import type { ReviewedRow, RunnerRow } from "@waypick/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Chip } from "../../common/Chip";
import { Icon, type IconGlyph } from "../../common/Icon";
import { Text } from "../../common/Text";

const FLAG_TONES = {
  duplicate: "warning",
  alreadyListed: "warning",
  unusualName: "warning",
  nameTooLong: "danger",
  groupTooLong: "danger",
} as const;

type RunnerLabelProps = RunnerRow & {
  flag?: ReviewedRow["flag"];
  icon?: IconGlyph;
  onEdit: () => void;
};

/** A runner's name and group, as a button that edits them. The chips wrap under a long name. */
export function RunnerLabel({
  displayName,
  group,
  flag,
  icon,
  onEdit,
}: RunnerLabelProps): ReactElement {
  const { t } = useTranslation(["setup", "common"]);
  const flagLabel = flag ? t(`paste.flags.${flag}`) : null;
  const description = [displayName, flagLabel, group ?? t("common:noGroup")]
    .filter(Boolean)
    .join(", ");
  return (
    <Pressable
      role="button"
      aria-label={t("runners.edit", { name: description })}
      onPress={onEdit}
      className="min-h-13 flex-1 flex-row items-center gap-4 py-2 pr-2 active:opacity-60"
    >
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text weight="medium" numberOfLines={4} className="max-w-full">
          {displayName}
        </Text>
        <View className="max-w-full flex-row flex-wrap items-center gap-2">
          {flag && <Chip label={t(`paste.flags.${flag}`)} tone={FLAG_TONES[flag]} />}
          {group === null ? (
            <Text size="small" color="secondary">
              {t("common:noGroup")}
            </Text>
          ) : (
            <Chip label={group} />
          )}
        </View>
      </View>
      {icon && <Icon glyph={icon} size={18} color="secondary" />}
    </Pressable>
  );
}
