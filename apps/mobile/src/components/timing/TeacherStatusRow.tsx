import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { SessionStatus, useSessionStartBlock } from "./SessionStatus";
import type { TeacherActions } from "./useTeacherActions";

type TeacherStatusRowProps = { actions: TeacherActions; isCountStale: boolean };

/** The session's state, with the teacher's next step. */
export function TeacherStatusRow({ actions, isCountStale }: TeacherStatusRowProps): ReactElement {
  const { t } = useTranslation("timing");
  const startBlock = useSessionStartBlock();
  if (startBlock === "sessionNotStarted") {
    return (
      <Button
        icon={Play}
        label={t("session.start")}
        onPress={actions.startTiming}
        className="flex-1"
      />
    );
  }
  return (
    <SessionStatus isCountStale={isCountStale}>
      {startBlock === "limitReached" && (
        <Button
          isCompact
          label={t("session.extend")}
          onPress={() => actions.openSheet({ type: "extendLimit" })}
        />
      )}
      {startBlock === "sessionClosed" && (
        <Button
          isCompact
          label={t("session.results")}
          onPress={() => actions.openScreen("Results")}
        />
      )}
    </SessionStatus>
  );
}
