import { createHash } from 'node:crypto';

import { LIVE_FILE } from '@/constants/files';
import { checkSeal, readableOf, sealFor } from '@/domain/backup/seal';

import { bytesOf, connectionTo, databaseOf } from './database';

export const sha256 = async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest());

export const withSeal = async (bytes) =>
  new Uint8Array(Buffer.concat([bytes, await sealFor(readableOf(bytes), sha256)]));

/** Each file is a sql.js database, whose `filename` serves for ATTACH and VACUUM INTO. */
export function fakeBackups(live) {
  const Database = live.raw.constructor;
  const files = new Map([[LIVE_FILE, live.raw]]);
  const sealed = new Map();

  const remove = (name) => {
    sealed.delete(name);
    files.get(name)?.close();
    files.delete(name);
  };
  const write = (name, bytes) => {
    remove(name);
    files.set(name, databaseOf(Database, bytes));
    live.raw = files.get(LIVE_FILE);
    return files.get(name);
  };
  const fileNamed = (name) => files.get(name) ?? write(name, undefined);
  const read = (name) => sealed.get(name) ?? bytesOf(files.get(name));

  const store = {
    /** What went to the share sheet, as `{ name, bytes }`. */
    shared: [],
    bytesOf: read,
    list: async () => [...files.keys()],
    pathOf: (name) => fileNamed(name).filename,
    open: async (name, job) => job(connectionTo(fileNamed(name))),
    async receive(file, name) {
      const bytes = await file.bytes();
      write(name, bytes);
      return checkSeal(readableOf(bytes), sha256);
    },
    seal: async (name) => void sealed.set(name, await withSeal(read(name))),
    copy: async (from, to) => void write(to, read(from)),
    async move(from, to) {
      write(to, read(from));
      remove(from);
    },
    async share(name, sharedName) {
      store.shared.push({ name: sharedName, bytes: read(name) });
      remove(name);
    },
    remove: async (name) => remove(name),
    clearTemporaryFiles: async () => void store.shared.splice(0),
    freeSpace: async () => 10_000_000_000,
  };
  return store;
}
