import Columns3 from "lucide-react-native/icons/columns-3";
import List from "lucide-react-native/icons/list";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../common/Card";
import { ListRow } from "../../common/ListRow";
import { SectionLabel } from "../../common/SectionLabel";

const FORMATS = [
  { key: "names", icon: List },
  { key: "groups", icon: Users },
  { key: "table", icon: Columns3 },
] as const;

export function PasteGuide(): ReactElement {
  const { t } = useTranslation("setup");
  return (
    <View className="gap-2 pt-1">
      <SectionLabel>{t("paste.guide.title")}</SectionLabel>
      <Card className="px-4">
        {FORMATS.map(({ key, icon }, index) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`paste.guide.${key}.title`)}
            subtitle={t(`paste.guide.${key}.example`)}
            hasDivider={index > 0}
          />
        ))}
      </Card>
    </View>
  );
}
