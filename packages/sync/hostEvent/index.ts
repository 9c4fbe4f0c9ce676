export * from "./hostEventTypes";
