export * from "./runPages";
export * from "./storageContext";
export * from "./valueRepository";
export * from "./versionedValue";
export * from "./writeQueue";
