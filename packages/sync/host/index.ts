export * from "./hostSessionTypes";
