import type { HostEvent } from "@waypick/sync";
import type { ReactElement } from "react";

import { ConflictBanner } from "../conflicts/ConflictBanner";
import { ProvisionalBanner } from "./ProvisionalBanner";

type ResultsNoticesProps = { hostEvent: HostEvent; activeRunCount: number };

/** The reasons why the figures may still change. The parent spaces the banners. */
export function ResultsNotices({ hostEvent, activeRunCount }: ResultsNoticesProps): ReactElement {
  return (
    <>
      <ConflictBanner hostEvent={hostEvent} />
      <ProvisionalBanner activeRunCount={activeRunCount} />
    </>
  );
}
