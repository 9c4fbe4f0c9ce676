import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../stores/servicesContext";
import { Card } from "../common/Card";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { Text } from "../common/Text";
import { DeviceRow } from "./DeviceRow";
import { UnsyncedHelperBanner } from "./UnsyncedHelperBanner";
import { useHelperDevices } from "./useHelperDevices";

export function DeviceList({
  eventId,
  isListening,
}: {
  eventId: string;
  isListening: boolean;
}): ReactNode {
  const { t } = useTranslation("hosting");
  const { hostSession } = useServices();
  const devices = useHelperDevices(eventId, (allDevices) => allDevices);
  const [selectedDeviceId, setSelectedDeviceId] = useState<string | null>(null);
  const selectedDevice = devices.find((device) => device.id === selectedDeviceId);
  if (!isListening && devices.length === 0) return null;

  return (
    <Card className="px-4 pt-4 pb-2">
      <Text role="heading" size="heading" weight="semibold">
        {t(isListening ? "devices.title" : "devices.joinedTitle")}
      </Text>
      {devices.length === 0 && (
        <Text size="small" color="secondary" className="pt-1 pb-2">
          {t("devices.empty")}
        </Text>
      )}
      {devices.map((device, index) => (
        <DeviceRow
          key={device.id}
          device={device}
          hasDivider={index > 0}
          onRemove={() => setSelectedDeviceId(device.id)}
        />
      ))}
      {selectedDevice && (
        <ConfirmSheet
          title={t("remove.title", { name: selectedDevice.name })}
          message={t("remove.message")}
          confirmLabel={t("remove.confirm")}
          isDestructive
          onCancel={() => setSelectedDeviceId(null)}
          onConfirm={() => {
            setSelectedDeviceId(null);
            void hostSession.removeDevice(eventId, selectedDevice.id);
          }}
        >
          <UnsyncedHelperBanner eventId={eventId} deviceId={selectedDevice.id} />
        </ConfirmSheet>
      )}
    </Card>
  );
}
