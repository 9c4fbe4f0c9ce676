export * from "./shortNames";
