import type { ReactElement } from "react";

import { Text } from "./Text";

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text size="caption" weight="semibold" color="secondary" className="uppercase tracking-wide">
      {children}
    </Text>
  );
}
