import type { ScoredRun } from "@waypick/domain";
import { getOutcomeKey, getOutcomeLabels } from "@waypick/reports";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Pencil from "lucide-react-native/icons/pencil";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "../../common/Chip";
import { useTextContext } from "../../export/useTextContext";

export function RunMarks({ scoredRun }: { scoredRun: ScoredRun }): ReactNode {
  const { t } = useTranslation("results");
  const outcomeLabel = getOutcomeLabels(useTextContext())[getOutcomeKey(scoredRun)];
  const { run, outcome, penalty, isLate } = scoredRun;
  const isCorrected = run.correctedAt !== null;
  if (outcome === "withinThreshold" && !isLate && !isCorrected) return null;

  return (
    <View className="max-w-full flex-row flex-wrap gap-1">
      {outcome === "overThreshold" && (
        <Chip tone="danger" label={penalty > 0 ? t("run.penalty", { penalty }) : outcomeLabel} />
      )}
      {outcome === "abandoned" && <Chip icon={X} label={outcomeLabel} />}
      {isLate && <Chip tone="warning" icon={AlarmClock} label={t("run.late")} />}
      {isCorrected && <Chip icon={Pencil} label={t("run.corrected")} />}
    </View>
  );
}
