import {
  describeGradeFormula,
  explainGrade,
  explainIndex,
  formatDecisionTime,
  formatGrade,
  formatIndex,
} from "@waypick/reports";
import Calculator from "lucide-react-native/icons/calculator";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Card } from "../../common/Card";
import { Icon } from "../../common/Icon";
import { Stat } from "../../common/Stat";
import { Text } from "../../common/Text";
import { useLayout } from "../../common/useLayout";
import { useTextContext } from "../../export/useTextContext";
import { ExplanationCard } from "./ExplanationCard";
import { ExplanationSheet } from "./ExplanationSheet";
import type { RunnerCardProps } from "./runnerCardProps";

/** The whole card is one button, which opens the arithmetic of the grade and of the index. */
export function GradeCard({ results, result }: RunnerCardProps): ReactElement {
  const { t } = useTranslation("results");
  const textContext = useTextContext();
  const { decimalSeparator } = textContext;
  const { isLargeText } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Card>
      <Pressable
        role="button"
        accessibilityHint={t("explanation.hint")}
        onPress={() => setIsSheetOpen(true)}
        className="px-4 active:opacity-60"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 py-2.5">
          <Text size="display" weight="bold">
            {formatGrade(result.grade, decimalSeparator)}
            <Text size="heading" color="secondary">{` / ${results.gradeMax}`}</Text>
          </Text>
          <View className={`max-w-full flex-row flex-wrap ${isLargeText ? "gap-x-10" : "gap-x-4"}`}>
            <Stat
              value={formatIndex(result.strategicIndex, decimalSeparator)}
              label={t("detail.index")}
            />
            <Stat
              value={formatDecisionTime(result.avgDecisionSec)}
              label={t("detail.avgDecision")}
            />
          </View>
        </View>
        <View className="flex-row items-center gap-2 border-border border-t py-2.5">
          <Icon glyph={Calculator} size={18} color="secondary" />
          <Text size="small" weight="medium" className="flex-1">
            {describeGradeFormula(result, results, textContext)}
          </Text>
          <Icon glyph={ChevronRight} size={18} color="secondary" />
        </View>
      </Pressable>

      {isSheetOpen && (
        <ExplanationSheet
          title={t("explanation.figures")}
          runnerName={result.runner.displayName}
          onClose={() => setIsSheetOpen(false)}
        >
          <ExplanationCard
            title={t("explanation.grade")}
            explanation={explainGrade(result, results, textContext)}
          />
          <ExplanationCard
            title={t("explanation.index")}
            explanation={explainIndex(result, textContext)}
          />
        </ExplanationSheet>
      )}
    </Card>
  );
}
