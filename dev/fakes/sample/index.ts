export * from "./generateEventData";
export * from "./liveLesson";
export * from "./referenceLesson";
export * from "./sampleTerm";
