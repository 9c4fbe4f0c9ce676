export { assignColumnRole, type ColumnMapping, type ColumnRole, getColumnRole } from "./columns";
export * from "./parseRunnerList";
export * from "./reviewRows";
export * from "./shortNames";
