export * from "./createHostSession";
export * from "./hostSessionTypes";
