import type { HostEvent } from "@waypick/sync";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import type { ScreenProps } from "../../routes";
import { HostEventLoader } from "../events/HostEventLoader";
import { HostSyncChip } from "../hosting/HostSyncChip";
import { useHasOfflineHelper } from "../hosting/useHelperDevices";
import { ConflictButton } from "./ConflictButton";
import { TeacherMenu } from "./TeacherMenu";
import { TeacherSheets } from "./TeacherSheets";
import { TeacherStatusRow } from "./TeacherStatusRow";
import { TimingBoard } from "./TimingBoard";
import { useTeacherActions } from "./useTeacherActions";

export function TimingScreen({ route }: ScreenProps<"Timing">): ReactElement {
  return (
    <HostEventLoader eventId={route.params.eventId}>
      {(hostEvent) => <TeacherBoard hostEvent={hostEvent} />}
    </HostEventLoader>
  );
}

function TeacherBoard({ hostEvent }: { hostEvent: HostEvent }): ReactElement {
  const eventId = useStore(hostEvent.store, (data) => data.event.id);
  const isCountStale = useHasOfflineHelper(eventId);
  const { sheet, actions } = useTeacherActions(hostEvent);

  return (
    <TimingBoard
      session={hostEvent}
      syncChip={<HostSyncChip eventId={eventId} />}
      isCountStale={isCountStale}
      teacher={{
        onEditRun: actions.openRunEditor,
        onPressAbsentRunner: actions.openArrival,
        headerActions: (
          <>
            <ConflictButton hostEvent={hostEvent} onPress={() => actions.openScreen("Conflicts")} />
            <TeacherMenu hostEvent={hostEvent} actions={actions} />
          </>
        ),
        statusRow: <TeacherStatusRow actions={actions} isCountStale={isCountStale} />,
      }}
    >
      {sheet && <TeacherSheets hostEvent={hostEvent} sheet={sheet} onClose={actions.closeSheet} />}
    </TimingBoard>
  );
}
