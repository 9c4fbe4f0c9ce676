export * from "./addMissedRun";
export * from "./correctRun";
export * from "./missedRunSlots";
export * from "./runStatusFields";
export type { CorrectionRefusal } from "./validateCorrectedRun";
