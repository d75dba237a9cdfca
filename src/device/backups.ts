import type { BackupStore } from '@/services/backups';

export const deviceBackups = {} as BackupStore;
