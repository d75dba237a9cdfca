import type { Seal } from '@/domain/backup/seal';

import type { Connection } from './database';
import type { PickedFile } from './files';

/**
 * The folder of database files: the household's own, the drafts and the safety copies. Each goes by
 * a bare name, and writing to a name replaces the file that had it.
 */
export interface BackupStore {
  list(): Promise<string[]>;
  /** What `ATTACH` and `VACUUM INTO` call the file. */
  pathOf(name: string): string;
  /** Runs the job on a connection of its own, then closes it. A missing file is made, empty. */
  open<Result>(name: string, job: (connection: Connection) => Promise<Result>): Promise<Result>;
  /** Takes in a copy of a file that the user picked, and checks its seal. */
  receive(file: PickedFile, name: string): Promise<Seal>;
  /** Ends a finished backup with its seal. Nothing may open it afterwards. */
  seal(name: string): Promise<void>;
  /** The copy appears whole or not at all. */
  copy(from: string, to: string): Promise<void>;
  /** A kill leaves the old file or the new one under the name. */
  move(from: string, to: string): Promise<void>;
  /** Takes the file out of the folder and hands it to the share sheet. */
  share(name: string, sharedName: string): Promise<void>;
  /** A file that is not there is no error. */
  remove(name: string): Promise<void>;
  /** Deletes what the share sheet, the pickers and the image cache left behind. */
  clearTemporaryFiles(): Promise<void>;
  /** In bytes. */
  freeSpace(): Promise<number>;
}
