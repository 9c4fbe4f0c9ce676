import type { Runner } from "@waypick/domain";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { Text } from "../common/Text";
import { useLayout } from "../common/useLayout";

type RunnerCellProps = Pick<Runner, "displayName" | "attendance"> & { widthClassName: string };

/** Memoised, because each tap on the attendance screen changes one runner of up to 200. */
const RunnerCell = memo(function RunnerCell({
  displayName,
  attendance,
  widthClassName,
}: RunnerCellProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible className={`min-h-10 flex-row items-center gap-2 py-1 pr-4 ${widthClassName}`}>
      <Text color={attendance === "present" ? "foreground" : "secondary"} className="shrink">
        {displayName}
      </Text>
      {attendance !== "present" && <Chip label={t(`attendance.${attendance}`)} />}
    </View>
  );
});

/** The class list in columns. Only a tablet has room for it. */
export function RunnerSummaryCard({ runners }: { runners: readonly Runner[] }): ReactElement {
  const { t } = useTranslation();
  const { isTwoPane, isLargeText } = useLayout();
  const regularWidthClassName = isTwoPane ? "w-1/4" : "w-1/3";
  return (
    <Card className="gap-2 p-4">
      <Text role="heading" size="heading" weight="semibold">
        {t("runnerCount", { count: runners.length })}
      </Text>
      <View className="flex-row flex-wrap">
        {runners.map(({ id, displayName, attendance }) => (
          <RunnerCell
            key={id}
            displayName={displayName}
            attendance={attendance}
            widthClassName={isLargeText ? "w-1/2" : regularWidthClassName}
          />
        ))}
      </View>
    </Card>
  );
}
