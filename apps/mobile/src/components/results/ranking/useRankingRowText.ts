import { formatDuration, type RunnerResult } from "@waypick/domain";
import { formatGrade, formatIndex } from "@waypick/reports";
import { useTranslation } from "react-i18next";

import { useTextContext } from "../../export/useTextContext";

type RankingRowText = {
  figures: { points: number; time: string; index: string; grade: string };
  /** "Absent" or "Excused"; null for a present runner. */
  attendanceLabel: string | null;
  accessibilityLabel: string;
};

export function useRankingRowText(result: RunnerResult): RankingRowText {
  const { t } = useTranslation(["results", "common"]);
  const { decimalSeparator } = useTextContext();
  const { runner, rank } = result;
  const name = runner.displayName;
  const figures = {
    points: result.totalPoints,
    time: formatDuration(result.totalRunSec),
    index: formatIndex(result.strategicIndex, decimalSeparator),
    grade: formatGrade(result.grade, decimalSeparator),
  };

  if (rank === null) {
    const attendanceLabel = t(`common:attendance.${runner.attendance}`);
    return { figures, attendanceLabel, accessibilityLabel: `${name}, ${attendanceLabel}` };
  }
  const accessibilityLabel = t("ranking.rowLabel", { name, rank, ...figures });
  return { figures, attendanceLabel: null, accessibilityLabel };
}
