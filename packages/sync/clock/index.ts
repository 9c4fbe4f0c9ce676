export * from "./correctedClock";
