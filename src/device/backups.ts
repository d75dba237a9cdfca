import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupStore } from '@/services/backups';

import { databaseFolder } from './database';
import { forgetPickedFiles } from './files';
import { emptyOutbox, outboxFile } from './outbox';
import { closingAfter, openDatabase } from './sqlite';

const UNFINISHED = 'unfinished.tmp';

const fileOf = (name: string): File => new File(databaseFolder(), name);

function discard(name: string): void {
  const file = fileOf(name);
  if (file.exists) file.delete();
}

/** SQLite would play a journal left by the old file back into the new one. */
const discardJournal = (name: string): void => discard(`${name}-journal`);

async function move(from: string, to: string): Promise<void> {
  discardJournal(to);
  await fileOf(from).move(fileOf(to), { overwrite: true });
}

/** Copying is not atomic, so the copy takes its name only when it is whole. */
async function copyIn(source: File, name: string): Promise<void> {
  try {
    await source.copy(fileOf(UNFINISHED), { overwrite: true });
    await move(UNFINISHED, name);
  } finally {
    discard(UNFINISHED);
  }
}

export const deviceBackups: BackupStore = {
  list: async () =>
    databaseFolder()
      .list()
      .map(({ name }) => name),
  // Inside a statement SQLite takes a plain path, not a URI.
  pathOf: (name) => decodeURIComponent(fileOf(name).uri.replace('file://', '')),
  open: async (name, job) => closingAfter(await openDatabase(name, databaseFolder().uri), job),
  receive: (picked, name) => copyIn(new File(picked.uri), name).finally(forgetPickedFiles),
  copy: (from, to) => copyIn(fileOf(from), to),
  move,
  async share(name, sharedName) {
    const shared = outboxFile(sharedName);
    await fileOf(name).move(shared);
    await shareAsync(shared.uri, { mimeType: 'application/octet-stream' });
  },
  async remove(name) {
    discard(name);
    discardJournal(name);
  },
  async clearTemporaryFiles() {
    discard(UNFINISHED);
    emptyOutbox();
    forgetPickedFiles();
  },
  freeSpace: async () => Paths.availableDiskSpace,
};
