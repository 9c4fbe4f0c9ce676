import type { Results, RunnerResult } from "@waypick/domain";

export type RunnerCardProps = { results: Results; result: RunnerResult };
