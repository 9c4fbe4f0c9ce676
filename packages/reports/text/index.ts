export * from "./numberText";
