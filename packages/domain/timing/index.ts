export * from "./activeRuns";
export * from "./boardSummary";
export * from "./endRuns";
export * from "./runnerState";
export * from "./sessionLifecycle";
export * from "./startRuns";
export * from "./undo";
