import { formatHostAddress, formatJoinLink } from "@waypick/sync";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { useServices } from "../../stores/servicesContext";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { SectionLabel } from "../common/SectionLabel";
import { Text } from "../common/Text";
import { useLayout } from "../common/useLayout";
import { QrCode } from "./QrCode";
import { useNetworkState } from "./useNetworkState";

/** What a helper needs to join: the code, the address, and a QR code of both. */
export function JoinDetails({ port, code }: { port: number; code: string }): ReactElement {
  const { t } = useTranslation("hosting");
  const { isTablet } = useLayout();
  const { hostSession } = useServices();
  const isCodeJoinPaused = useStore(hostSession.store, (state) => state.isCodeJoinPaused);
  const network = useNetworkState();
  const address = network?.address ? formatHostAddress({ host: network.address, port }) : undefined;

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-3">
        <View className="gap-2.5">
          <View accessible aria-label={`${t("joinCode")} ${[...code].join(" ")}`} role="group">
            <SectionLabel>{t("joinCode")}</SectionLabel>
            <Text testID="join-code" size="display" weight="bold" className="tracking-widest">
              {code}
            </Text>
          </View>
          <View accessible className="gap-0.5">
            <SectionLabel>{t("hostAddress")}</SectionLabel>
            <Text testID="host-address" size="heading" weight="medium" selectable>
              {address ?? t(network ? "addressUnknown.label" : "addressPending")}
            </Text>
          </View>
        </View>
        <QrCode
          text={formatJoinLink({ address, code })}
          label={t("qrCode")}
          size={isTablet ? 180 : 124}
        />
      </View>
      {network?.isWifiConnected === false && (
        <Banner
          tone="warning"
          icon={WifiOff}
          title={t("noWifi.title")}
          message={t("noWifi.host")}
        />
      )}
      {network?.isWifiConnected && !address && (
        <Banner tone="neutral" message={t("addressUnknown.message")} />
      )}
      {isCodeJoinPaused && (
        <Banner tone="danger" title={t("paused.title")} message={t("paused.message")} />
      )}
      <Button
        variant={isCodeJoinPaused ? "primary" : "secondary"}
        isCompact
        icon={RefreshCw}
        label={t("newCode")}
        onPress={() => void hostSession.replaceJoinCode()}
      />
    </>
  );
}
