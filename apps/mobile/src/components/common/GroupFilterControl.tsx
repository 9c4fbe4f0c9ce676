import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "./SegmentedControl";
import type { RunnerFilter } from "./useRunnerFilter";

type GroupFilterControlProps = { label: string; filter: RunnerFilter };

export function GroupFilterControl({ label, filter }: GroupFilterControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={label}
      options={[
        { value: null, label: t("allGroups") },
        ...filter.groups.map((value) => ({ value, label: value || t("noGroup") })),
      ]}
      value={filter.group}
      onChange={filter.setGroup}
    />
  );
}
