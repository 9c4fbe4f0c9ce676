import type { ReactElement } from "react";

import { Text } from "../common/Text";

export function CardTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" size="heading" weight="semibold">
      {children}
    </Text>
  );
}
