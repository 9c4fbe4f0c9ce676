import {
  describeGradeFormula,
  explainGrade,
  explainIndex,
  formatDecisionTime,
  formatGrade,
  formatIndex,
} from "@waypick/reports";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Card } from "../../common/Card";
import { Stat } from "../../common/Stat";
import { Text } from "../../common/Text";
import { useTextContext } from "../../export/useTextContext";
import { ExplanationSheet } from "./ExplanationSheet";
import type { RunnerCardProps } from "./runnerDetailProps";

/** Marks a caption whose figure opens its arithmetic. */
const LINK_CLASS_NAME = "underline decoration-dotted";

export function GradeCard({ results, result }: RunnerCardProps): ReactElement {
  const { t } = useTranslation("results");
  const textContext = useTextContext();
  const [explainedFigure, setExplainedFigure] = useState<"grade" | "index" | null>(null);
  const grade = formatGrade(result.grade, textContext.decimalSeparator);
  const formula = describeGradeFormula(result, results, textContext);
  const index = formatIndex(result.strategicIndex, textContext.decimalSeparator);

  return (
    <Card className="flex-row flex-wrap items-end justify-between gap-x-3 gap-y-2 px-4 pt-2.5 pb-3.5">
      <Pressable
        role="button"
        aria-label={`${t("explanation.grade")} ${grade} / ${results.gradeMax}, ${formula}`}
        accessibilityHint={t("explanation.hint")}
        onPress={() => setExplainedFigure("grade")}
        className="max-w-full active:opacity-60"
      >
        <Text size="display" weight="bold">
          {grade}
          <Text size="heading" color="secondary">{` / ${results.gradeMax}`}</Text>
        </Text>
        <Text size="small" color="secondary" className={LINK_CLASS_NAME}>
          {formula}
        </Text>
      </Pressable>

      <View className="max-w-full flex-row flex-wrap gap-x-5">
        <Pressable
          role="button"
          accessibilityHint={t("explanation.hint")}
          onPress={() => setExplainedFigure("index")}
          className="min-w-11 active:opacity-60"
        >
          <Text size="figure" weight="bold">
            {index}
          </Text>
          <Text size="small" color="secondary" className={LINK_CLASS_NAME}>
            {t("detail.index")}
          </Text>
        </Pressable>
        <Stat value={formatDecisionTime(result.avgDecisionSec)} label={t("detail.avgDecision")} />
      </View>

      {explainedFigure !== null && (
        <ExplanationSheet
          title={t(`explanation.${explainedFigure}`)}
          runnerName={result.runner.displayName}
          explanation={
            explainedFigure === "grade"
              ? explainGrade(result, results, textContext)
              : explainIndex(result, textContext)
          }
          onClose={() => setExplainedFigure(null)}
        />
      )}
    </Card>
  );
}
