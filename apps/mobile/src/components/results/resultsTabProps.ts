import type { Results } from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";

export type ResultsTabProps = { hostEvent: HostEvent; results: Results };
