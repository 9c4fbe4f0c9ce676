export * from "./addMissedRun";
export * from "./correctRun";
export * from "./missedRunSlots";
export * from "./runStatusFields";
export * from "./setRunOutcome";
export type { CorrectionRefusal } from "./validateCorrectedRun";
