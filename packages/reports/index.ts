export * from "./charts";
export * from "./csv";
export * from "./fileName";
export * from "./pdf";
export type * from "./reportInput";
export * from "./text";
