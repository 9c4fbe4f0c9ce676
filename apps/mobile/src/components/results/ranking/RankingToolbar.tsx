import Copy from "lucide-react-native/icons/copy";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "../../common/Banner";
import { Button } from "../../common/Button";
import { useLayout } from "../../common/useLayout";
import { RankingOptionsSheet } from "./RankingOptionsSheet";
import { useCopyGrades } from "./useCopyGrades";
import type { RankingView } from "./useRankingView";

export function RankingToolbar({ view }: { view: RankingView }): ReactElement {
  const { t } = useTranslation(["results", "common"]);
  const { isTablet } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { status, copyGrades } = useCopyGrades(view.rows);

  const sortLabel = t(`options.sortOrder.${view.sortOrder}`);
  const { group } = view.filter;
  const viewLabel = group === null ? sortLabel : `${sortLabel} · ${group || t("common:noGroup")}`;
  const buttonProps = {
    variant: "secondary",
    isCompact: true,
    className: isTablet ? "max-w-full" : "max-w-full grow",
  } as const;

  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-2.5">
        <Button
          {...buttonProps}
          icon={SlidersHorizontal}
          label={viewLabel}
          accessibilityLabel={`${t("options.title")}: ${viewLabel}`}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button {...buttonProps} icon={Copy} label={t("copy.action")} onPress={copyGrades} />
      </View>
      {status === "copied" && (
        <Banner tone="success" message={t("copy.copied", { count: view.rows.length })} />
      )}
      {status === "failed" && <Banner tone="danger" message={t("copy.failed")} />}
      {isSheetOpen && <RankingOptionsSheet view={view} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
