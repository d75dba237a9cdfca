import { checkSeal, readableOf } from '@/domain/backup/seal';

import { sha256 } from './backups';

/** Folders in memory. `files` maps each URI to its bytes. */
export function fakeFolders(backups) {
  const files = new Map();
  const folders = {
    files,
    /** What the user picks; null is a cancel. */
    picked: { uri: 'picked', name: 'Documents' },
    /** Set it to behave as iOS. */
    ownFolder: null,
    own: () => folders.ownFolder,
    listOwn: async () =>
      [...files]
        .filter(([uri]) => uri.startsWith(`${folders.ownFolder?.uri}/`))
        .map(([uri, bytes]) => ({
          uri,
          name: uri.split('/')[1],
          size: bytes.length,
          bytes: async () => bytes,
        })),
    pick: async () => folders.picked,
    async create(folder, name) {
      let uri = `${folder.uri}/${name}`;
      while (files.has(uri)) uri += ' (1)';
      files.set(uri, new Uint8Array());
      return uri;
    },
    fill: async (uri, from) => void files.set(uri, backups.bytesOf(from)),
    checkSeal: (uri) => checkSeal(readableOf(files.get(uri)), sha256),
    remove: async (uri) => void files.delete(uri),
  };
  return folders;
}
