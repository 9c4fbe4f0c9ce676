export { calculateResults } from "./calculateResults";
export { compareCoursesByValue } from "./choiceAnalysis";
export { calculatePenalty, countOvertimeMinutes } from "./formulas";
export { sortByListOrder } from "./ranking";
export * from "./resultTypes";
