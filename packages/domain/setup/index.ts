export * from "./applySetupDraft";
export * from "./eventConfig";
export * from "./parseDuration";
export * from "./runReferences";
export * from "./setupDraft";
