export * from "./settingsRepository";
