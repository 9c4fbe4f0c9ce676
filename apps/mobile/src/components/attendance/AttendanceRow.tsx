import type { Attendance, AttendanceRefusal, Runner } from "@waypick/domain";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Card } from "../common/Card";
import { Text } from "../common/Text";
import { useLayout } from "../common/useLayout";

const MAX_INLINE_NAME_LENGTH = 28;

/** The look of each option while it is selected. */
const OPTIONS = [
  { attendance: "present", fillClassName: "bg-success-fill", color: "success" },
  { attendance: "absent", fillClassName: "bg-over-time", color: "onOverTime" },
  { attendance: "excused", fillClassName: "bg-accent-bright", color: "onAccent" },
] as const;

type AttendanceRowProps = {
  runner: Runner;
  isSessionRunning: boolean;
  hasGroupLabel: boolean;
  refusalReason: AttendanceRefusal["reason"] | null;
  onChange: (runnerId: string, attendance: Attendance) => void;
};

export const AttendanceRow = memo(function AttendanceRow({
  runner,
  isSessionRunning,
  hasGroupLabel,
  refusalReason,
  onChange,
}: AttendanceRowProps): ReactElement {
  const { t } = useTranslation(["attendance", "common"]);
  const { isLargeText } = useLayout();
  const name = runner.displayName;
  const isStacked = isLargeText || name.length > MAX_INLINE_NAME_LENGTH;
  // In Yoga, growing options would widen their group over the name beside it.
  const optionGrowth = isStacked ? "grow" : "grow-0";

  return (
    <Card className="grow justify-center gap-1 p-1.5">
      <View className={isStacked ? "gap-1.5 pt-1" : "flex-row items-center gap-1"}>
        <View className={isStacked ? "px-2" : "flex-1 px-2"}>
          <Text weight="semibold">{name}</Text>
          {hasGroupLabel && runner.group !== null && (
            <Text size="small" color="secondary">
              {runner.group}
            </Text>
          )}
        </View>
        <View
          role="radiogroup"
          aria-label={name}
          className="flex-row flex-wrap rounded-tile bg-background"
        >
          {OPTIONS.map(({ attendance, fillClassName, color }) => {
            const isSelected = runner.attendance === attendance;
            const isArrival = attendance === "present" && !isSelected && isSessionRunning;
            const label = isArrival ? t("arrived") : t(`common:attendance.${attendance}`);
            return (
              <Pressable
                key={attendance}
                role="radio"
                aria-label={t("optionLabel", { name, attendance: label })}
                aria-checked={isSelected}
                onPress={() => onChange(runner.id, attendance)}
                className={`min-h-11 min-w-16 items-center justify-center rounded-tile px-1 active:opacity-60 ${optionGrowth} ${isSelected ? fillClassName : "bg-background"}`}
              >
                <Text size="caption" weight="semibold" color={isSelected ? color : "secondary"}>
                  {label}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </View>
      {refusalReason !== null && (
        <Text
          role="alert"
          aria-live="polite"
          size="small"
          weight="medium"
          color="danger"
          className="px-2 pb-1"
        >
          {t(`refusal.${refusalReason}`, { name })}
        </Text>
      )}
    </Card>
  );
});
