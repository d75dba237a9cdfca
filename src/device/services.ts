import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/services';

import { deviceBackups } from './backups';
import { deviceClock } from './clock';
import { deviceDatabase } from './database';
import { deviceFiles } from './files';
import { deviceLocale } from './locale';
import { devicePhotos } from './photos';
import { deviceReminders } from './reminders';
import { deviceSharing } from './sharing';
import { deviceShell } from './shell';

export const deviceServices: Services = {
  database: deviceDatabase,
  backups: deviceBackups,
  reminders: deviceReminders,
  files: deviceFiles,
  photos: devicePhotos,
  sharing: deviceSharing,
  shell: deviceShell,
  clock: deviceClock,
  locale: deviceLocale,
  newId: randomUUID,
};
