export * from "./charts";
export * from "./pdf";
export * from "./text";
