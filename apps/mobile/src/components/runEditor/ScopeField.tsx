import {
  type EventData,
  getShortNames,
  type Run,
  type RunScope,
  selectListed,
  selectPartnerRuns,
} from "@waypick/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "./ChoiceField";

type ScopeFieldProps = {
  data: EventData;
  run: Run;
  scope: RunScope;
  onChange: (scope: RunScope) => void;
};

/** Renders nothing for a run without partners. */
export function ScopeField({ data, run, scope, onChange }: ScopeFieldProps): ReactNode {
  const { t } = useTranslation("runEditor");
  const partnerRuns = selectPartnerRuns(data.runs, run);
  if (partnerRuns.length === 0) return null;

  const shortNamesById = getShortNames(selectListed(data.runners));
  const names = [run, ...partnerRuns].map(({ runnerId }) => shortNamesById.get(runnerId));
  return (
    <ChoiceField
      label={t("scope.label")}
      options={[
        { value: "team", label: names.join(" + ") },
        { value: "runner", label: t("scope.runner", { name: names[0] }) },
      ]}
      value={scope}
      onChange={onChange}
    />
  );
}
