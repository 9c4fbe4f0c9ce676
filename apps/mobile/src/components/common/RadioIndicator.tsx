import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";

import { Icon } from "./Icon";

export function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactElement {
  if (isSelected) return <Icon glyph={CircleCheck} size={22} />;
  return <Icon glyph={Circle} size={22} color="control" />;
}
