import WifiOff from "lucide-react-native/icons/wifi-off";
import { memo, type ReactElement, type ReactNode, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "../common/Banner";
import { useLayout } from "../common/useLayout";
import { ActiveRunList } from "./ActiveRunList";
import { useBoardView } from "./boardContext";
import type { BoardView } from "./boardView";
import { RecentFinishList } from "./RecentFinishList";
import type { EditRunProps } from "./RunListCard";

export type RunListsProps = EditRunProps & { isCountStale: boolean };

/** The lists cost more to render than the rest of a tap, so they are drawn after the tiles. */
export function RunLists(props: RunListsProps): ReactNode {
  const view = useDeferredValue<BoardView | null>(
    useBoardView((currentView) => currentView),
    null,
  );
  return view && <RunListsContent {...props} view={view} />;
}

const RunListsContent = memo(function RunListsContent({
  view,
  isCountStale,
  onEditRun,
}: RunListsProps & { view: BoardView }): ReactElement {
  const { t } = useTranslation("timing");
  const { isPhoneLandscape } = useLayout();
  return (
    <View className="flex-1 gap-2.5">
      {isCountStale && <Banner tone="warning" icon={WifiOff} message={t("status.staleCount")} />}
      <View className={`flex-1 gap-2.5 ${isPhoneLandscape ? "flex-row" : "flex-col"}`}>
        <ActiveRunList view={view} onEditRun={onEditRun} />
        <RecentFinishList view={view} onEditRun={onEditRun} />
      </View>
    </View>
  );
});
