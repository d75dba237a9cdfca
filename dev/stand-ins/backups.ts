import { backupDatabaseAsync, deleteDatabaseAsync, deserializeDatabaseAsync } from 'expo-sqlite';
import { createStore, del, get, keys, set } from 'idb-keyval';

import { DRAFT_FILE, LIVE_FILE, STAGED_FILE } from '@/constants/files';
import { isDamage } from '@/db/damage';
import { closingAfter, openDatabase } from '@/device/sqlite';
import { checkSeal, readableOf, sealFor } from '@/domain/backup/seal';
import { found } from '@/domain/rule-error';
import type { BackupStore } from '@/services/backups';

import { blobOf, sha256, withPhotosAsText } from './bytes';
import { download } from './download';

// In a browser SQLite has room for six files, journals included, and only SQLite can read or write
// them. So the safety copies go to IndexedDB.
const shelf = createStore('cubbybook-safety-copies', 'files');
const isShelved = (name: string): boolean => ![LIVE_FILE, STAGED_FILE, DRAFT_FILE].includes(name);

/** SQLite cannot add a seal to one of its files, so a sealed one is kept here until it is removed. */
const sealed = new Map<string, Blob>();

async function read(name: string): Promise<Uint8Array> {
  if (isShelved(name)) return found(await get<Uint8Array>(name, shelf));
  const database = await openDatabase(name);
  return closingAfter(database, () => database.serializeAsync());
}

export const contentOf = async (name: string): Promise<Blob> => sealed.get(name) ?? blobOf(await read(name));

async function remove(name: string): Promise<void> {
  sealed.delete(name);
  if (isShelved(name)) return del(name, shelf);
  await deleteDatabaseAsync(name);
  await deleteDatabaseAsync(`${name}-journal`);
}

async function write(name: string, bytes: Uint8Array): Promise<void> {
  if (isShelved(name)) return set(name, bytes, shelf);
  await remove(name);
  // As SQLite's manual advises: these two bytes take a file out of WAL mode, which memory cannot hold.
  const sourceDatabase = await deserializeDatabaseAsync(bytes.fill(1, 18, 20));
  await closingAfter(sourceDatabase, async () => {
    const destDatabase = await openDatabase(name);
    await closingAfter(destDatabase, () => backupDatabaseAsync({ sourceDatabase, destDatabase }));
  });
}

export const browserBackups: BackupStore = {
  list: () => keys<string>(shelf),
  pathOf: (name) => name,
  open: async (name, job) =>
    closingAfter(
      await (isShelved(name) ? deserializeDatabaseAsync(await read(name)) : openDatabase(name)),
      (connection) => job(withPhotosAsText(connection)),
    ),
  async receive(file, name) {
    const bytes = await file.bytes();
    const seal = await checkSeal(readableOf(bytes), sha256);
    if (seal !== 'broken') await write(name, bytes);
    return seal;
  },
  async seal(name) {
    const bytes = await read(name);
    sealed.set(name, blobOf(bytes, await sealFor(readableOf(bytes), sha256)));
  },
  async copy(from, to) {
    try {
      await write(to, await read(from));
    } catch (error) {
      // A file that SQLite cannot read cannot be set aside here, and that must not block recovery.
      if (!(isShelved(to) && isDamage(error))) throw error;
    }
  },
  async move(from, to) {
    await write(to, await read(from));
    await remove(from);
  },
  async share(name, sharedName) {
    download(sharedName, await contentOf(name));
    await remove(name);
  },
  remove,
  clearTemporaryFiles: async () => undefined,
  async freeSpace() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
