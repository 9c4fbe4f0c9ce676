import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

/** A bordered surface with no padding of its own. */
export function Card({ className = "", ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      className={`overflow-hidden rounded-card border border-border bg-surface ${className}`}
      {...viewProps}
    />
  );
}
