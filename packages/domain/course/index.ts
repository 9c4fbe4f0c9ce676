export * from "./courseSchema";
