import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import { PHOTO_FOLDER, THUMBNAIL_FOLDER } from '@/constants/files';
import { checkSeal, sealFor } from '@/domain/backup/seal';
import type { BackupStore } from '@/services/backups';

import { databaseFile, databaseFolder } from './database';
import { emptyInbox, isInInbox } from './inbox';
import { emptyOutbox, outboxFile } from './outbox';
import { inPieces, sha256, withHandle } from './pieces';
import { discard, replaceFile } from './replace-file';
import { closingAfter, openDatabase } from './sqlite';

const UNFINISHED = 'unfinished.tmp';

/** Where the pickers, the image manipulator and our photo store keep files in the cache. */
const CACHE_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', PHOTO_FOLDER, THUMBNAIL_FOLDER];

/** Copying is not atomic, so the copy takes its name only when it is whole. */
async function copyIn(source: File, name: string): Promise<void> {
  try {
    await source.copy(databaseFile(UNFINISHED), { overwrite: true });
    await replaceFile(databaseFile(UNFINISHED), databaseFile(name));
  } finally {
    discard(databaseFile(UNFINISHED));
  }
}

export const deviceBackups: BackupStore = {
  list: async () =>
    databaseFolder()
      .list()
      .map(({ name }) => name),
  // Inside a statement SQLite takes a plain path, not a URI.
  pathOf: (name) => decodeURIComponent(databaseFile(name).uri.replace('file://', '')),
  open: async (name, job) => closingAfter(await openDatabase(name, databaseFolder().uri), job),
  async receive({ uri }, name) {
    await (isInInbox(uri) ? replaceFile(new File(uri), databaseFile(name)) : copyIn(new File(uri), name));
    return inPieces(databaseFile(name), (file) => checkSeal(file, sha256));
  },
  async seal(name) {
    const seal = await inPieces(databaseFile(name), (file) => sealFor(file, sha256));
    await withHandle(databaseFile(name), FileMode.Append, (handle) => handle.writeBytes(seal));
  },
  copy: (from, to) => copyIn(databaseFile(from), to),
  move: (from, to) => replaceFile(databaseFile(from), databaseFile(to)),
  async share(name, sharedName) {
    const shared = outboxFile(sharedName);
    await databaseFile(name).move(shared);
    await shareAsync(shared.uri, { mimeType: 'application/octet-stream' });
  },
  async remove(name) {
    discard(databaseFile(name));
    discard(databaseFile(`${name}-journal`));
  },
  async clearTemporaryFiles() {
    for (const file of databaseFolder().list()) {
      if (file.name === UNFINISHED || file.name.endsWith('.db.next')) file.delete();
    }
    for (const name of CACHE_FOLDERS) discard(new Directory(Paths.cache, name));
    emptyOutbox();
    emptyInbox();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
  freeSpace: async () => Paths.availableDiskSpace,
};
