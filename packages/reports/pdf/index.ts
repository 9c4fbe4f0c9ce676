export * from "./classReport";
export * from "./pageSize";
export * from "./runnerReport";
