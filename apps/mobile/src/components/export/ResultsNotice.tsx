import type { Results } from "@waypick/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../common/Banner";

/** Warns that the figures about to be exported are provisional or empty. */
export function ResultsNotice({ results }: { results: Results }): ReactNode {
  const { t } = useTranslation(["export", "reports"]);
  if (results.activeRunCount > 0) {
    const title = t("reports:provisional", { runnerCount: results.activeRunCount });
    return <Banner tone="warning" title={title} message={t("provisionalMessage")} />;
  }
  if (results.scoredRunCount === 0) {
    return <Banner tone="neutral" title={t("noRuns.title")} message={t("noRuns.message")} />;
  }
  return null;
}
