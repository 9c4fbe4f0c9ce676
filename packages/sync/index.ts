export * from "./address";
export * from "./clock";
export * from "./helper";
export * from "./host";
export * from "./hostEvent";
export * from "./timingSession";
