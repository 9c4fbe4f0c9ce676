import type { ReactElement } from "react";

import { Stat } from "../common/Stat";
import { Text } from "../common/Text";
import { useLayout } from "../common/useLayout";

type SummaryStatProps = { value: string; label: string; isAlert?: boolean };

/** Takes one line under large text, to leave the height to the tiles. */
export function SummaryStat({ value, label, isAlert = false }: SummaryStatProps): ReactElement {
  const { isLargeText } = useLayout();
  const color = isAlert ? "danger" : "foreground";
  if (!isLargeText) return <Stat value={value} label={label} color={color} />;
  return (
    <Text weight="bold" color={color} numberOfLines={1} className="shrink">
      {value}
      <Text size="small" color="secondary">{` ${label}`}</Text>
    </Text>
  );
}
