export * from "./hostRunRecord";
