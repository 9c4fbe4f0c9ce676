export * from "./backupFile";
export { MAX_BACKUP_MEGABYTES } from "./backupSchema";
export * from "./planRestore";
