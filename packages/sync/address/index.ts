export * from "./hostAddress";
export * from "./joinLink";
