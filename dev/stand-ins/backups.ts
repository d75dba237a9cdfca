import type { BackupStore } from '@/services/backups';

export const browserBackups = {} as BackupStore;
