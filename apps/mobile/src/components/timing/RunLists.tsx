import WifiOff from "lucide-react-native/icons/wifi-off";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "../common/Banner";
import { ActiveRunList } from "./ActiveRunList";
import { RecentFinishList } from "./RecentFinishList";
import type { EditRunProps } from "./RunListCard";

export type RunListsProps = EditRunProps & { isCountStale: boolean };

export const RunLists = memo(function RunLists({
  isCountStale,
  onEditRun,
}: RunListsProps): ReactElement {
  const { t } = useTranslation("timing");
  return (
    <View className="flex-1 gap-2.5">
      {isCountStale && <Banner tone="warning" icon={WifiOff} message={t("status.staleCount")} />}
      <ActiveRunList onEditRun={onEditRun} />
      <RecentFinishList onEditRun={onEditRun} />
    </View>
  );
});
