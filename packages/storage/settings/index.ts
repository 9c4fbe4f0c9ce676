export * from "./hostPortRepository";
export * from "./settingsRepository";
