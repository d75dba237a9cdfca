import { Directory, File, Paths } from 'expo-file-system';

import { DATABASE_FOLDER, LIVE_FILE } from '@/constants/files';

import { finishReplacing } from './replace-file';
import { openDatabase, openedOnce } from './sqlite';

/** expo-sqlite is given this folder's URI, so that it and expo-file-system cannot mean different files. */
export const databaseFolder = (): Directory => new Directory(Paths.document, DATABASE_FOLDER);

export const databaseFile = (name: string): File => new File(databaseFolder(), name);

// It keeps SQLite's rollback journal: a safety copy is a copy of the file, and would miss a write-ahead log.
export const deviceDatabase = openedOnce(async () => {
  await finishReplacing(databaseFile(LIVE_FILE));
  return openDatabase(LIVE_FILE, databaseFolder().uri);
});
