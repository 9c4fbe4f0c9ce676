export { assignColumnRole, type ColumnMapping, type ColumnRole, getColumnRole } from "./columns";
export * from "./parseRunnerList";
export * from "./paste";
export type { ReviewedRow } from "./reviewRows";
export * from "./shortNames";
export { foldText } from "./text";
