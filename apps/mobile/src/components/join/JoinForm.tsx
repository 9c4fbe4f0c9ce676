import { MAX_DEVICE_NAME_LENGTH } from "@waypick/storage";
import ScanLine from "lucide-react-native/icons/scan-line";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import type { RootParamList } from "../../routes";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { FormScrollView } from "../common/FormScrollView";
import { Icon } from "../common/Icon";
import { ScreenFooter } from "../common/ScreenFooter";
import { Text } from "../common/Text";
import { TextField } from "../common/TextField";
import { PermissionBanner } from "../hosting/PermissionBanner";
import { useNetworkState } from "../hosting/useNetworkState";
import { DiscoveredHostList } from "./DiscoveredHostList";
import { HostAddressField } from "./HostAddressField";
import { JoinCodeField } from "./JoinCodeField";
import { useJoinForm } from "./useJoinForm";

export function JoinForm({ params }: { params: RootParamList["Join"] }): ReactElement {
  const { t } = useTranslation(["join", "hosting", "common"]);
  const form = useJoinForm(params);
  const { fields, refusalReason, deviceNameError, updateFields, submitForm } = form;
  const network = useNetworkState();
  const codeInputRef = useRef<TextInput>(null);

  function getSubmitLabel(): string {
    if (form.isConnecting) return t("connecting");
    if (form.blockedSec > 0) return t("retryIn", { seconds: form.blockedSec });
    return refusalReason ? t("common:actions.retry") : t("submit");
  }

  return (
    <>
      <FormScrollView contentClassName="w-full max-w-[720px] gap-5 self-center px-4 pb-3">
        <PermissionBanner />
        {network?.isWifiConnected === false && (
          <Banner
            tone="warning"
            icon={WifiOff}
            title={t("hosting:noWifi.title")}
            message={t("hosting:noWifi.helper")}
          />
        )}
        <View className="flex-row items-center gap-3">
          <Icon glyph={ScanLine} size={22} color="secondary" />
          <Text size="small" color="secondary" className="flex-1">
            {t("scanHint")}
          </Text>
        </View>
        <TextField
          label={t("deviceName.label")}
          value={fields.deviceName}
          error={
            deviceNameError &&
            t(`deviceName.${deviceNameError}`, { maxLength: MAX_DEVICE_NAME_LENGTH })
          }
          onChangeText={(deviceName) => updateFields({ deviceName })}
          autoCorrect={false}
          returnKeyType="done"
        />
        <DiscoveredHostList
          addressText={fields.address}
          onSelect={(address) => {
            updateFields({ address });
            codeInputRef.current?.focus();
          }}
        />
        <HostAddressField
          value={fields.address}
          refusal={form.addressError}
          returnKeyType="next"
          onChangeText={(address) => updateFields({ address })}
          onSubmitEditing={() => codeInputRef.current?.focus()}
        />
        <JoinCodeField
          ref={codeInputRef}
          value={fields.code}
          isInvalid={refusalReason === "invalidCode"}
          error={form.isCodeIncomplete ? t("code.incomplete") : null}
          onChangeText={(code) => updateFields({ code })}
          onSubmitEditing={submitForm}
          banner={refusalReason && <Banner tone="danger" message={t(`refusal.${refusalReason}`)} />}
        />
      </FormScrollView>
      <ScreenFooter>
        <Button
          label={getSubmitLabel()}
          isBusy={form.isConnecting}
          isDisabled={form.blockedSec > 0}
          onPress={submitForm}
        />
      </ScreenFooter>
    </>
  );
}
