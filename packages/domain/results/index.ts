export { calculateResults } from "./calculateResults";
export { compareCoursesByValue } from "./choiceAnalysis";
export { calculatePenalty, countOvertimeMinutes } from "./formulas";
export { hasTotals, isRankHighlighted, sortByListOrder } from "./ranking";
export * from "./resultTypes";
