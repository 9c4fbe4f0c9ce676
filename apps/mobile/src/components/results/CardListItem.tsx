import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

type CardListItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One slice of a card, for a virtualised list whose rows cannot share a parent `Card`. */
export function CardListItem({ isFirst, isLast, children }: CardListItemProps): ReactElement {
  const topClassName = isFirst ? "rounded-t-card border-t" : "";
  const bottomClassName = isLast ? "rounded-b-card border-b" : "";
  return (
    <View
      className={`overflow-hidden border-border border-x bg-surface ${topClassName} ${bottomClassName}`}
    >
      {children}
    </View>
  );
}
