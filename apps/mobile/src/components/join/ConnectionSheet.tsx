import { formatHostAddress, type HelperSession } from "@waypick/sync";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useRootNavigation } from "../../routes";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { useLayout } from "../common/useLayout";
import { HelperSyncChip } from "./HelperSyncChip";
import { ReconnectForm } from "./ReconnectForm";
import { SharePendingRunsButton } from "./SharePendingRunsButton";

type ConnectionSheetProps = { session: HelperSession; onClose: () => void; onLeave: () => void };

export function ConnectionSheet({ session, onClose, onLeave }: ConnectionSheetProps): ReactElement {
  const { t } = useTranslation(["join", "common"]);
  const navigation = useRootNavigation();
  const { isLargeText } = useLayout();
  const status = useStore(session.store, (state) => state.connectionStatus);
  const pendingCount = useStore(session.store, (state) => state.pendingCount);

  function openJoinScreen(): void {
    onClose();
    const address = formatHostAddress(session.store.getState().hostAddress);
    navigation.navigate("Join", { address, eventId: session.eventId });
  }

  return (
    <Sheet
      title={t("connection.title")}
      headerActions={!isLargeText && <HelperSyncChip session={session} />}
      onClose={onClose}
      footer={<Button variant="secondary" label={t("common:actions.close")} onPress={onClose} />}
    >
      <Text color="secondary" aria-live="polite">
        {t(`connection.status.${status}`)}
      </Text>
      {pendingCount > 0 && (
        <Banner tone="warning" message={t("connection.pending", { count: pendingCount })} />
      )}
      {status === "invalidToken" && (
        <Button label={t("connection.rejoin")} onPress={openJoinScreen} />
      )}
      {status !== "invalidToken" && status !== "online" && <ReconnectForm session={session} />}
      {status !== "online" && pendingCount > 0 && <SharePendingRunsButton session={session} />}
      {status === "invalidToken" && (
        <Button variant="danger" label={t("menu.leave")} onPress={onLeave} />
      )}
    </Sheet>
  );
}
