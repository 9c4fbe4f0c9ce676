export * from "./backupFile";
export { type Backup, MAX_BACKUP_BYTES } from "./backupSchema";
export * from "./planRestore";
