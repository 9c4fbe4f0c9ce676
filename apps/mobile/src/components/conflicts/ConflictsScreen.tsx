import type { ReactElement } from "react";

import type { ScreenProps } from "../../routes";
import { HostEventLoader } from "../events/HostEventLoader";
import { ConflictList } from "./ConflictList";

export function ConflictsScreen({ route }: ScreenProps<"Conflicts">): ReactElement {
  return (
    <HostEventLoader eventId={route.params.eventId}>
      {(hostEvent) => <ConflictList hostEvent={hostEvent} />}
    </HostEventLoader>
  );
}
