import { formatDuration, type RunnerResult, type ScoredRun } from "@waypick/domain";
import { explainRunPoints, formatDecisionTime } from "@waypick/reports";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Card } from "../../common/Card";
import { Text } from "../../common/Text";
import { useTextContext } from "../../export/useTextContext";
import { CardTitle } from "../CardTitle";
import { CourseSummary } from "../CourseSummary";
import { ExplanationCard } from "./ExplanationCard";
import { ExplanationSheet } from "./ExplanationSheet";
import { RunMarks } from "./RunMarks";
import { RunRow } from "./RunRow";

function RunSummary({ scoredRun }: { scoredRun: ScoredRun }): ReactElement {
  const { t } = useTranslation("results");
  const { course, runSec, decisionSec, partners } = scoredRun;
  return (
    <CourseSummary label={course.label}>
      <Text size="small" color="secondary">
        <Text weight="semibold">{formatDuration(runSec)}</Text>{" "}
        {t("run.threshold", { threshold: formatDuration(course.thresholdSec) })}
      </Text>
      <Text size="small" color="secondary">
        {decisionSec === null
          ? t("run.noDecision")
          : t("run.decision", { time: formatDecisionTime(decisionSec) })}
      </Text>
      {partners.length > 0 && (
        <Text size="small" color="secondary">
          {t("run.partners", { names: partners.map((runner) => runner.displayName).join(", ") })}
        </Text>
      )}
    </CourseSummary>
  );
}

type ScoredRunsCardProps = { result: RunnerResult; onFix: (runId: string) => void };

export function ScoredRunsCard({ result, onFix }: ScoredRunsCardProps): ReactElement {
  const { t } = useTranslation(["results", "common"]);
  const textContext = useTextContext();
  const [explainedRunId, setExplainedRunId] = useState<string | null>(null);
  const explainedRun = result.scoredRuns.find(({ run }) => run.id === explainedRunId);

  return (
    <Card className="pb-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-4 pt-3.5 pb-1">
        <CardTitle>{t("detail.runs")}</CardTitle>
        <Text size="small" color="secondary">
          {t("detail.runsHint")}
        </Text>
      </View>
      {result.scoredRuns.map((scoredRun, index) => (
        <RunRow
          key={scoredRun.run.id}
          hasDivider={index > 0}
          fixLabel={t("run.fix", { runNumber: index + 1, label: scoredRun.course.label })}
          onFix={() => onFix(scoredRun.run.id)}
        >
          <Pressable
            role="button"
            accessibilityHint={t("explanation.hint")}
            onPress={() => setExplainedRunId(scoredRun.run.id)}
            className="min-h-13 flex-1 flex-row items-center gap-2 py-1.5 active:opacity-60"
          >
            <View className="flex-1 flex-row flex-wrap items-center gap-1">
              <View className="max-w-full grow">
                <RunSummary scoredRun={scoredRun} />
              </View>
              <RunMarks scoredRun={scoredRun} />
            </View>
            <Text size="heading" weight="bold">
              {scoredRun.points}
            </Text>
          </Pressable>
        </RunRow>
      ))}

      {explainedRun && (
        <ExplanationSheet
          title={t("explanation.run", {
            label: explainedRun.course.label,
            points: t("common:pointCount", { count: explainedRun.points }),
          })}
          runnerName={result.runner.displayName}
          onClose={() => setExplainedRunId(null)}
        >
          <ExplanationCard explanation={explainRunPoints(explainedRun, textContext)} />
        </ExplanationSheet>
      )}
    </Card>
  );
}
