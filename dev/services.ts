import { v7 } from 'uuid';

import type { Services } from '@/services/services';

import { browserBackups } from './stand-ins/backups';
import { browserClock } from './stand-ins/clock';
import { browserDatabase } from './stand-ins/database';
import { browserFiles } from './stand-ins/files';
import { browserLocale } from './stand-ins/locale';
import { browserPhotos } from './stand-ins/photos';
import { browserReminders } from './stand-ins/reminders';
import { browserSharing } from './stand-ins/sharing';
import { browserShell } from './stand-ins/shell';

/** The real expo-sqlite, which runs in a browser, and stand-ins for the rest of a phone. */
export const services: Services = {
  database: browserDatabase,
  backups: browserBackups,
  reminders: browserReminders,
  files: browserFiles,
  photos: browserPhotos,
  sharing: browserSharing,
  shell: browserShell,
  clock: browserClock,
  locale: browserLocale,
  newId: () => v7(),
};
