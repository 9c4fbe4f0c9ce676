export * from "./calendarDate";
export * from "./createI18n";
export * from "./language";
