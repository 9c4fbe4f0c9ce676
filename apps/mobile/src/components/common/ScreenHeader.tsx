import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRootNavigation } from "../../routes";
import { HelpButton, type HelpContent } from "../help/HelpButton";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { useLayout } from "./useLayout";

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  isTitleLarge?: boolean;
  /** Two smaller lines in the same height, for a title beside many actions. */
  isTitleCompact?: boolean;
  help: HelpContent;
  /** Replaces the back button. */
  leading?: ReactNode;
  actions?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  isTitleLarge = false,
  isTitleCompact = false,
  help,
  leading,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isTablet, fontScale } = useLayout();
  const titleSize = isTitleCompact ? "body" : "title";
  return (
    <View
      className={`flex-row items-center gap-1 py-1 ${isTablet ? "min-h-18 px-4" : "min-h-14 px-2"}`}
    >
      {leading ?? (
        <IconButton
          icon={ChevronLeft}
          label={t("actions.back")}
          onPress={() => navigation.goBack()}
        />
      )}
      <View className="flex-1 px-1">
        <Text
          role="heading"
          size={isTitleLarge ? "figure" : titleSize}
          weight={isTitleLarge ? "bold" : "semibold"}
          numberOfLines={isTitleCompact && fontScale <= 1 ? 2 : 1}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="small" color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
      <HelpButton help={help} />
    </View>
  );
}
