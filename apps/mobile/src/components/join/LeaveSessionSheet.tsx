import type { HelperSession } from "@waypick/sync";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useRootNavigation } from "../../routes";
import { useServices } from "../../stores/servicesContext";
import { Banner } from "../common/Banner";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { SharePendingRunsButton } from "./SharePendingRunsButton";

type LeaveSessionSheetProps = { session: HelperSession; onClose: () => void };

export function LeaveSessionSheet({ session, onClose }: LeaveSessionSheetProps): ReactElement {
  const { t } = useTranslation("join");
  const { helperClient } = useServices();
  const navigation = useRootNavigation();
  const pendingCount = useStore(session.store, (state) => state.pendingCount);

  return (
    <ConfirmSheet
      title={t("leave.title")}
      message={t("leave.message")}
      cancelLabel={t("leave.cancel")}
      confirmLabel={t(pendingCount > 0 ? "leave.confirmDiscard" : "leave.confirm")}
      isDestructive={pendingCount > 0}
      onCancel={onClose}
      onConfirm={() => {
        navigation.popToTop();
        void helperClient.leaveEvent(session.eventId);
      }}
    >
      {pendingCount > 0 && (
        <>
          <Banner
            tone="danger"
            title={t("leave.pendingTitle", { count: pendingCount })}
            message={t("leave.pendingMessage")}
          />
          <SharePendingRunsButton session={session} />
        </>
      )}
    </ConfirmSheet>
  );
}
