export type * from "./adapters";
export type * from "./files";
export type * from "./keyValueStorage";
export type * from "./network";
export type * from "./system";
