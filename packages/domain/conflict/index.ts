export * from "./conflictTypes";
export * from "./resolveConflict";
export * from "./restoreRunReferences";
export * from "./runConflictSchema";
export * from "./selectConflicts";
