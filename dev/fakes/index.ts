export * from "./builders";
export * from "./fakeClock";
export * from "./fakeLifecycle";
export * from "./memoryStorage";
export * from "./sample";
export * from "./seededRandom";
