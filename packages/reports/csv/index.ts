export type { CsvTable } from "./csvTable";
export * from "./runnersCsv";
export * from "./runsCsv";
