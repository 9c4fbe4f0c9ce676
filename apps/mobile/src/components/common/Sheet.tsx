import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { FormScrollView } from "./FormScrollView";
import { SheetFrame } from "./SheetFrame";
import { SheetPortal } from "./SheetHost";
import { Text } from "./Text";

type SheetProps = {
  title: string;
  subtitle?: string;
  /** Called for the scrim, a swipe down and Android's back button. */
  onClose: () => void;
  /** Replaces the title block. `title` remains the accessible name. */
  header?: ReactNode;
  headerActions?: ReactNode;
  /** Stays in view while the body scrolls. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children?: ReactNode;
};

/** A bottom sheet that is open while it is mounted. It must be inside a `Screen`. */
export function Sheet({
  title,
  subtitle,
  onClose,
  header,
  headerActions,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  return (
    <SheetPortal>
      <SheetFrame label={title} onClose={onClose}>
        <View
          className={`min-h-13 flex-row items-center gap-1 px-4 ${subtitle === undefined ? "pb-2" : "pb-4"}`}
        >
          <View className="flex-1">
            {header ?? (
              <Text role="heading" size="title" weight="bold" numberOfLines={3}>
                {title}
              </Text>
            )}
            {subtitle !== undefined && (
              <Text size="small" color="secondary">
                {subtitle}
              </Text>
            )}
          </View>
          {headerActions}
        </View>
        {isScrollable ? (
          <FormScrollView className="grow-0" contentClassName="gap-4 px-4 pb-4">
            {children}
          </FormScrollView>
        ) : (
          <View className="shrink px-4 pb-3">{children}</View>
        )}
        {footer !== undefined && <View className="gap-2 px-4 pt-1 pb-4">{footer}</View>}
      </SheetFrame>
    </SheetPortal>
  );
}
