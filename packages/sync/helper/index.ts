export * from "./helperTypes";
