export { getEventKeyPrefix } from "./eventKeys";
export * from "./eventRepository";
export { areSummariesEqual, createEventSummary, type EventSummary } from "./eventSummary";
export * from "./writeEvents";
