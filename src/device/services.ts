import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

import type { Services } from '@/services/services';

import { deviceBackups } from './backups';
import { deviceClock } from './clock';
import { deviceDatabase } from './database';
import { deviceFiles } from './files';
import { deviceFolders } from './folders';
import { deviceLocale } from './locale';
import { devicePhoneState } from './phone-state';
import { devicePhotos } from './photos';
import { sha256 } from './pieces';
import { deviceReminders } from './reminders';
import { deviceSharing } from './sharing';
import { deviceShell } from './shell';

export const deviceServices: Services = {
  database: deviceDatabase,
  backups: deviceBackups,
  folders: deviceFolders,
  phoneState: devicePhoneState,
  reminders: deviceReminders,
  files: deviceFiles,
  photos: devicePhotos,
  sharing: deviceSharing,
  shell: deviceShell,
  clock: deviceClock,
  locale: deviceLocale,
  // Ids in order of time go to the end of an index, where random ones would touch every page of it.
  newId: () => v7({ random: getRandomValues(new Uint8Array(16)) }),
  sha256,
};
