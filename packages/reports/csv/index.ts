export type { CsvTable } from "./csvTable";
export * from "./pendingRunsCsv";
export * from "./runnersCsv";
export * from "./runsCsv";
