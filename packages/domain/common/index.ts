export * from "./collections";
export * from "./duration";
export * from "./fieldSchemas";
export * from "./result";
