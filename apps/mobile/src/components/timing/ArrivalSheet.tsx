import { markRunnerPresent } from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../common/ConfirmSheet";
import { useBoardView } from "./boardContext";

type ArrivalSheetProps = { hostEvent: HostEvent; runnerId: string; onClose: () => void };

export function ArrivalSheet({ hostEvent, runnerId, onClose }: ArrivalSheetProps): ReactElement {
  const { t } = useTranslation("timing");
  const runner = useBoardView((view) => view.runnersById.get(runnerId)?.runner);

  function confirmArrival(): void {
    const data = hostEvent.store.getState();
    void hostEvent.commitConfig(markRunnerPresent(data, runnerId, hostEvent.getTimeMs()));
    onClose();
  }

  return (
    <ConfirmSheet
      title={t(runner?.attendance === "excused" ? "arrival.excusedTitle" : "arrival.absentTitle", {
        name: runner?.displayName,
      })}
      message={t("arrival.message")}
      confirmLabel={t("arrival.confirm")}
      onConfirm={confirmArrival}
      onCancel={onClose}
    />
  );
}
