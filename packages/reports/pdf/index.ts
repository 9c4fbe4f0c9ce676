export * from "./classReport";
export { describeDateAndActivity } from "./document";
export * from "./pageSize";
export * from "./runnerReport";
