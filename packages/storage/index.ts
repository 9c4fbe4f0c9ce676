export * from "./backup";
export * from "./common";
export * from "./events";
export * from "./hostRunRecord";
export * from "./settings";
export * from "./sync";
