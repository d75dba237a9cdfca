export type BackupStore = object;
