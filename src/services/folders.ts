import type { Folder } from '@/domain/backup/automatic';
import type { Seal } from '@/domain/backup/seal';

import type { PickedFile } from './files';

/** The folders that backups are saved to. Their files go by URI, since Android does not tell names. */
export interface BackupFolders {
  /** On iOS, where a picked folder's grant does not last: one of the app's that the phone's backup includes. */
  own(): Folder | null;
  /** What that folder holds. */
  listOwn(): Promise<PickedFile[]>;
  /** Null when the user cancels. */
  pick(): Promise<Folder | null>;
  /** Adds an empty file, never in place of another, and gives its URI. */
  create(folder: Folder, name: string): Promise<string>;
  /** Fills it from a file of the backup store. */
  fill(uri: string, from: string): Promise<void>;
  /** Reads the whole file back. */
  checkSeal(uri: string): Promise<Seal>;
  /** A file that is not there is no error. */
  remove(uri: string): Promise<void>;
}
