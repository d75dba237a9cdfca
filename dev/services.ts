import { v7 } from 'uuid';

import type { Services } from '@/services/services';

import { browserBackups } from './stand-ins/backups';
import { sha256 } from './stand-ins/bytes';
import { browserClock } from './stand-ins/clock';
import { browserDatabase } from './stand-ins/database';
import { browserFiles } from './stand-ins/files';
import { browserFolders } from './stand-ins/folders';
import { browserLocale } from './stand-ins/locale';
import { browserPhoneState } from './stand-ins/phone-state';
import { browserPhotos } from './stand-ins/photos';
import { browserReminders } from './stand-ins/reminders';
import { browserSharing } from './stand-ins/sharing';
import { browserShell } from './stand-ins/shell';

/** The real expo-sqlite, which runs in a browser, and stand-ins for the rest of a phone. */
export const services: Services = {
  database: browserDatabase,
  backups: browserBackups,
  folders: browserFolders,
  phoneState: browserPhoneState,
  reminders: browserReminders,
  files: browserFiles,
  photos: browserPhotos,
  sharing: browserSharing,
  shell: browserShell,
  clock: browserClock,
  locale: browserLocale,
  newId: () => v7(),
  sha256,
};
