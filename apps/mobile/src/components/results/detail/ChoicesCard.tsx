import { describeLevel, describeSuggestion } from "@waypick/reports";
import Info from "lucide-react-native/icons/info";
import ThumbsUp from "lucide-react-native/icons/thumbs-up";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "../../common/Banner";
import { Card } from "../../common/Card";
import { Text } from "../../common/Text";
import { useTextContext } from "../../export/useTextContext";
import { CardTitle } from "../CardTitle";
import { ChoicePathChart } from "../charts/ChoicePathChart";
import type { RunnerCardProps } from "./runnerCardProps";

const SUGGESTION_STYLES = {
  tooFewRuns: { tone: "neutral", icon: Info },
  easierCourse: { tone: "warning", icon: TrendingDown },
  harderCourse: { tone: "success", icon: TrendingUp },
  adjusted: { tone: "success", icon: ThumbsUp },
} as const;

export function ChoicesCard({ results, result }: RunnerCardProps): ReactElement {
  const { t } = useTranslation("results");
  const textContext = useTextContext();
  const { scoredRuns, suggestion } = result;
  return (
    <Card className="gap-2 px-4 py-3.5">
      <View className="gap-0.5">
        <CardTitle>{t("charts.choices")}</CardTitle>
        <Text size="small" color="secondary">
          {describeLevel(result, results.courses, textContext)}
        </Text>
      </View>
      {scoredRuns.length > 0 && (
        <ChoicePathChart scoredRuns={scoredRuns} courses={results.courses} />
      )}
      {scoredRuns.length > 0 && suggestion && (
        <Banner
          {...SUGGESTION_STYLES[suggestion.type]}
          message={describeSuggestion(suggestion, textContext)}
        />
      )}
    </Card>
  );
}
