export const OUTCOME_COLORS = {
  withinThreshold: "chartInTime",
  overThreshold: "chartOverTime",
  abandoned: "chartAbandoned",
} as const;
