export * from "./countedRuns";
export * from "./runChange";
export * from "./runSchema";
export * from "./teamRuns";
