export * from "./hostRepositories";
export * from "./joinedEventRepository";
export type { HelperRunRecord, JoinedEvent, QueuedUpsert } from "./joinedEventSchemas";
export * from "./runUpsertSchema";
