import type { HostEvent } from "@waypick/sync";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useStore } from "zustand";

import { useThemeColors } from "../../theme/ThemeProvider";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Text } from "../common/Text";
import { DeviceList } from "./DeviceList";
import { HostingToggle } from "./HostingToggle";
import { JoinDetails } from "./JoinDetails";
import { PermissionBanner } from "./PermissionBanner";
import { useHostingSection } from "./useHostingSection";

export function HostingSection({ hostEvent }: { hostEvent: HostEvent }): ReactElement {
  const { t } = useTranslation(["hosting", "common"]);
  const colors = useThemeColors();
  const eventId = useStore(hostEvent.store, (state) => state.event.id);
  const { isHosted, status, port, joinCode, otherEventName, setIsHosted, retryListening } =
    useHostingSection(eventId);

  function renderStatus(): ReactElement {
    if (port !== null && joinCode !== null) return <JoinDetails port={port} code={joinCode} />;
    if (status === "failed") {
      return (
        <Banner tone="danger" title={t("failed.title")} message={t("failed.message")}>
          <Button
            variant="secondary"
            isCompact
            label={t("common:actions.retry")}
            onPress={retryListening}
          />
        </Banner>
      );
    }
    return (
      <View aria-live="polite" className="min-h-11 flex-row items-center gap-3">
        <ActivityIndicator color={colors.secondary} aria-hidden />
        <Text color="secondary">{t("starting")}</Text>
      </View>
    );
  }

  return (
    <View className="gap-3">
      <Card className="gap-3 p-4">
        <HostingToggle isOn={isHosted} onChange={setIsHosted} />
        {otherEventName !== undefined && (
          <Banner tone="neutral" message={t("otherEvent", { name: otherEventName })} />
        )}
        {isHosted && <PermissionBanner />}
        {isHosted && renderStatus()}
      </Card>
      <DeviceList eventId={eventId} isListening={isHosted && status === "on"} />
    </View>
  );
}
