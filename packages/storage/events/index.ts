export { getEventKeyPrefix } from "./eventKeys";
export * from "./eventRepository";
export {
  areSummariesEqual,
  compareNewestFirst,
  createEventSummary,
  type EventSummary,
} from "./eventSummary";
export * from "./writeEvents";
