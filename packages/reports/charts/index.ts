export type { ChartRect, ChartSize, ChartText } from "./chartText";
export * from "./choiceDistribution";
export * from "./choicePath";
export * from "./pointsByRunner";
