export * from "./eventData";
export * from "./eventSchema";
export * from "./sessionLimit";
