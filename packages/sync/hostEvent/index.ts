export * from "./createHostEvent";
export * from "./hostEventTypes";
