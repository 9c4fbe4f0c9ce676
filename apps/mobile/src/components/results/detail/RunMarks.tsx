import type { ScoredRun } from "@waypick/domain";
import { getOutcomeKey, getOutcomeLabels } from "@waypick/reports";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Pencil from "lucide-react-native/icons/pencil";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "../../common/Chip";
import { useTextContext } from "../../export/useTextContext";

export function RunMarks({ scoredRun }: { scoredRun: ScoredRun }): ReactElement {
  const { t } = useTranslation("results");
  const outcomeLabel = getOutcomeLabels(useTextContext())[getOutcomeKey(scoredRun)];
  const { run, outcome, penalty, isLate } = scoredRun;
  return (
    <>
      {outcome === "overThreshold" && (
        <Chip tone="danger" label={penalty > 0 ? t("run.penalty", { penalty }) : outcomeLabel} />
      )}
      {outcome === "abandoned" && <Chip icon={X} label={outcomeLabel} />}
      {isLate && <Chip tone="warning" icon={AlarmClock} label={t("run.late")} />}
      {run.correctedAt !== null && <Chip icon={Pencil} label={t("run.corrected")} />}
    </>
  );
}
