import { Directory, Paths } from 'expo-file-system';

import { LIVE_FILE } from '@/constants/files';

import { openDatabase, openedOnce } from './sqlite';

/** expo-sqlite is given this folder's URI, so that it and expo-file-system cannot mean different files. */
export const databaseFolder = (): Directory => new Directory(Paths.document, 'SQLite');

// It keeps SQLite's rollback journal: a safety copy is a copy of the file, and would miss a write-ahead log.
export const deviceDatabase = openedOnce(() => openDatabase(LIVE_FILE, databaseFolder().uri));
