export * from "./runConflictSchema";
