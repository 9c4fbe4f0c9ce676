import Ellipsis from "lucide-react-native/icons/ellipsis";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { IconGlyph } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { ListRow } from "../common/ListRow";
import { Sheet } from "../common/Sheet";

export type BoardMenuItem = {
  key: string;
  label: string;
  description?: string;
  icon: IconGlyph;
  onPress: () => void;
};

export function BoardMenu({ items }: { items: readonly BoardMenuItem[] }): ReactNode {
  const { t } = useTranslation(["timing", "common"]);
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) return null;
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t("common:actions.more")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("menu.title")} onClose={() => setIsOpen(false)}>
          <View>
            {items.map((item, index) => (
              <ListRow
                key={item.key}
                title={item.label}
                subtitle={item.description}
                icon={item.icon}
                hasDivider={index > 0}
                onPress={() => {
                  setIsOpen(false);
                  item.onPress();
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
