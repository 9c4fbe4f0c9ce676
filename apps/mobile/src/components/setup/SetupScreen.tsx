import { createConfigFromTemplate, createEventConfig, type EventConfig } from "@waypick/domain";
import type { ReactElement } from "react";
import { useState } from "react";

import type { ScreenProps } from "../../routes";
import { useServices } from "../../stores/servicesContext";
import { HostEventLoader } from "../events/HostEventLoader";
import { SetupTabs } from "./SetupTabs";

export function SetupScreen({ route }: ScreenProps<"Setup">): ReactElement {
  const { eventId, templateEventId } = route.params;
  if (eventId !== undefined) {
    return (
      <HostEventLoader eventId={eventId}>
        {({ store, commitConfig }) => (
          <SetupTabs isNew={false} getData={store.getState} onSave={commitConfig} />
        )}
      </HostEventLoader>
    );
  }
  if (templateEventId !== undefined) {
    return (
      <HostEventLoader eventId={templateEventId}>
        {({ store }) => <NewEventSetup template={store.getState()} />}
      </HostEventLoader>
    );
  }
  return <NewEventSetup template={null} />;
}

/** The event exists only in memory until it is saved. */
function NewEventSetup({ template }: { template: EventConfig | null }): ReactElement {
  const { createId, getTimeMs, getToday, eventsStore } = useServices();
  const [config] = useState(() => {
    const context = { now: getTimeMs(), today: getToday(), createId };
    return template ? createConfigFromTemplate(template, context) : createEventConfig("", context);
  });
  return (
    <SetupTabs
      isNew
      getData={() => ({ ...config, runs: [] })}
      onSave={(savedConfig) => eventsStore.getState().createEvent({ ...savedConfig, runs: [] })}
    />
  );
}
