export * from "./countedRuns";
export * from "./runChange";
export * from "./runSchema";
