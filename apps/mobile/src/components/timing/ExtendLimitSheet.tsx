import { extendSessionLimit } from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { useSessionStartBlock } from "./SessionStatus";

const EXTENSION_MINUTES = [5, 10, 15, 30];

type ExtendLimitSheetProps = { hostEvent: HostEvent; onClose: () => void };

export function ExtendLimitSheet({ hostEvent, onClose }: ExtendLimitSheetProps): ReactElement {
  const { t } = useTranslation("timing");
  const isLimitReached = useSessionStartBlock() === "limitReached";

  function extendLimit(minutes: number): void {
    const data = hostEvent.store.getState();
    void hostEvent.commitConfig(extendSessionLimit(data, minutes * 60, hostEvent.getTimeMs()));
    onClose();
  }

  return (
    <Sheet
      title={t("extendLimit.title")}
      onClose={onClose}
      footer={<Button variant="secondary" label={t("extendLimit.keep")} onPress={onClose} />}
    >
      <Text color="secondary">
        {t(isLimitReached ? "extendLimit.afterLimit" : "extendLimit.beforeLimit")}
      </Text>
      <View className="flex-row flex-wrap gap-2.5">
        {EXTENSION_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            label={t("extendLimit.option", { minutes })}
            onPress={() => extendLimit(minutes)}
            className="grow basis-2/5"
          />
        ))}
      </View>
    </Sheet>
  );
}
