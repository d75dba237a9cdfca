import type { Sha256 } from '@/domain/backup/seal';

import type { BackupStore } from './backups';
import type { Clock } from './clock';
import type { DatabaseService } from './database';
import type { FilePicker } from './files';
import type { BackupFolders } from './folders';
import type { SystemLocale } from './locale';
import type { PhoneStateStore } from './phone-state';
import type { PhotoStore } from './photos';
import type { ReminderScheduler } from './reminders';
import type { Sharing } from './sharing';
import type { Shell } from './shell';

/** Everything that touches the device. An entry point builds these and hands them to `<App>`. */
export interface Services {
  database: DatabaseService;
  backups: BackupStore;
  folders: BackupFolders;
  phoneState: PhoneStateStore;
  reminders: ReminderScheduler;
  files: FilePicker;
  photos: PhotoStore;
  sharing: Sharing;
  shell: Shell;
  clock: Clock;
  locale(): SystemLocale;
  newId(): string;
  sha256: Sha256;
}
