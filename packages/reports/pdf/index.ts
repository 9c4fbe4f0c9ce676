export * from "./pageSize";
