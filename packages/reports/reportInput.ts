import type { Event, Results } from "@waypick/domain";

/** What every export is built from. `results` is the output of `calculateResults`. */
export type ReportInput = { event: Event; results: Results };
