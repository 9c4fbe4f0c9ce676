import { formatDuration, type UnscoredRun } from "@waypick/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../common/Card";
import { Text } from "../../common/Text";
import { CardTitle } from "../CardTitle";
import { CourseSummary } from "../CourseSummary";
import { RunRow } from "./RunRow";

type UnscoredRunsCardProps = {
  unscoredRuns: readonly UnscoredRun[];
  onFix: (runId: string) => void;
};

export function UnscoredRunsCard({ unscoredRuns, onFix }: UnscoredRunsCardProps): ReactElement {
  const { t } = useTranslation("results");
  return (
    <Card className="pb-1">
      <View className="px-4 pt-3.5">
        <CardTitle>{t("unscored.title")}</CardTitle>
      </View>
      {unscoredRuns.map(({ run, course, reason, runSec }, index) => {
        const status = t(`unscored.${reason}.status`);
        return (
          <RunRow
            key={run.id}
            hasDivider={index > 0}
            fixLabel={t("unscored.fix", { label: course.label, status })}
            onFix={() => onFix(run.id)}
          >
            <View accessible className="min-h-13 flex-1 justify-center py-1.5">
              <CourseSummary label={course.label}>
                <Text weight="semibold">
                  {runSec === null ? status : `${status} · ${formatDuration(runSec)}`}
                </Text>
                <Text size="small" color="secondary">
                  {t(`unscored.${reason}.hint`)}
                </Text>
              </CourseSummary>
            </View>
          </RunRow>
        );
      })}
    </Card>
  );
}
