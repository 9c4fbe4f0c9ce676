import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../../common/Icon";
import { SectionLabel } from "../../common/SectionLabel";
import { Text } from "../../common/Text";
import { useSetupState } from "../setupStore";

const REQUIREMENTS = [
  { key: "runners", countKey: "runnerCount" },
  { key: "courses", countKey: "courseCount" },
] as const;

export function RequirementList(): ReactElement {
  const { t } = useTranslation(["setup", "common"]);
  const counts = {
    runners: useSetupState((state) => state.runners.length),
    courses: useSetupState((state) => state.courses.length),
  };
  return (
    <View className="gap-3">
      <SectionLabel>{t("details.checklist")}</SectionLabel>
      {REQUIREMENTS.map(({ key, countKey }) => {
        const count = counts[key];
        const color = count > 0 ? "success" : "secondary";
        return (
          <View key={key} className="flex-row items-center gap-3">
            <Icon glyph={count > 0 ? CircleCheck : CircleDashed} size={22} color={color} />
            <Text weight="medium" color={color} className="flex-1">
              {count > 0 ? t(`common:${countKey}`, { count }) : t(`details.missing.${key}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
