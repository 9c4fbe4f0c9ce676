import type { EventConfig } from "@waypick/domain";
import Save from "lucide-react-native/icons/save";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { DiscardChangesSheet } from "../common/DiscardChangesSheet";
import { IconButton } from "../common/IconButton";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { useLayout } from "../common/useLayout";
import { EventDetails } from "./details/EventDetails";
import { SetupSheets } from "./SetupSheets";
import type { SetupTab } from "./setupStore";
import { useLeaveGuard } from "./useLeaveGuard";
import { useSaveSetup } from "./useSaveSetup";

type SetupLayoutProps = {
  isNew: boolean;
  tab: SetupTab;
  onOpenTab: (tab: SetupTab) => void;
  onSave: (config: EventConfig) => Promise<void>;
  children: ReactNode;
};

/** What the three tabs share: the header, the event's details, saving and leaving. */
export function SetupLayout({
  isNew,
  tab,
  onOpenTab,
  onSave,
  children,
}: SetupLayoutProps): ReactElement {
  const { t } = useTranslation(["setup", "common"]);
  const { isTablet, isTwoPane, isPhoneLandscape, isLargeText } = useLayout();
  const hasSidePane = isTwoPane || isPhoneLandscape;
  const leaveGuard = useLeaveGuard();
  const saveSetup = useSaveSetup(onOpenTab, (config) => {
    // The write retries by itself on a full disk, so leaving does not wait for it.
    void onSave(config);
    leaveGuard.leaveToDashboard(config.event.id);
  });
  const saveButtonProps = { label: t("common:actions.save"), onPress: () => saveSetup() };

  return (
    <Screen hasTabBar>
      <ScreenHeader
        title={t(isNew ? "title.new" : "title.edit")}
        help={t(`help.${tab}`, { returnObjects: true })}
        actions={
          isLargeText && !isTablet ? (
            <IconButton icon={Save} iconSize={32} {...saveButtonProps} />
          ) : (
            <Button isCompact {...saveButtonProps} />
          )
        }
      />
      <View className={`flex-1 ${hasSidePane ? "flex-row" : "flex-col"}`}>
        <EventDetails isSidePane={hasSidePane} />
        <View className="flex-1">{children}</View>
      </View>
      <SetupSheets onSave={saveSetup} onOpenTab={onOpenTab} />
      {leaveGuard.isConfirming && (
        <DiscardChangesSheet
          onDiscard={leaveGuard.confirmLeave}
          onCancel={leaveGuard.cancelLeave}
        />
      )}
    </Screen>
  );
}
