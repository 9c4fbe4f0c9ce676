import type { ReactElement } from "react";

import type { ScreenProps } from "../../routes";
import { HostEventLoader } from "../events/HostEventLoader";
import { Dashboard } from "./Dashboard";

export function DashboardScreen({ route }: ScreenProps<"Dashboard">): ReactElement {
  return (
    <HostEventLoader eventId={route.params.eventId}>
      {(hostEvent) => <Dashboard hostEvent={hostEvent} />}
    </HostEventLoader>
  );
}
