export * from "./hostEvent";
export * from "./timingSession";
