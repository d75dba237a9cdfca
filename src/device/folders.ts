import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { checkSeal, PIECE_BYTES } from '@/domain/backup/seal';
import type { BackupFolders } from '@/services/folders';

import { databaseFile } from './database';
import { inPieces, sha256, withHandle } from './pieces';
import { discard } from './replace-file';

/** In the document folder, which iOS moves at updates. So its files go by relative URIs. */
const OWN = 'backups';

const resolved = (uri: string): string => (uri.startsWith(OWN) ? Paths.join(Paths.document, uri) : uri);

export const deviceFolders: BackupFolders = {
  own: () => (Platform.OS === 'ios' ? { uri: OWN, name: OWN } : null),
  async listOwn() {
    const own = new Directory(resolved(OWN));
    return (own.exists ? own.list() : [])
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, size: file.size, uri: file.uri, bytes: () => file.bytes() }));
  },
  async pick() {
    try {
      const { uri, name } = await Directory.pickDirectoryAsync();
      // Android puts the volume first, as in `primary:Documents`.
      return { uri, name: name.replace(/^[^:]*:/, '') || name };
    } catch (error) {
      if (/CANCELLED/.test(String((error as { code?: string }).code))) return null;
      throw error;
    }
  },
  async create({ uri }, name) {
    const folder = new Directory(resolved(uri));
    if (uri === OWN) folder.create({ idempotent: true });
    const file = folder.createFile(name, 'application/octet-stream');
    return uri === OWN ? `${OWN}/${name}` : file.uri;
  },
  // On Android, `copy` would delete the file first, and could not make it again.
  fill: (uri, from) =>
    withHandle(new File(resolved(uri)), FileMode.WriteOnly, (target) =>
      inPieces(databaseFile(from), async ({ size, read }) => {
        for (let offset = 0; offset < size; offset += PIECE_BYTES) {
          target.writeBytes(await read(offset, Math.min(PIECE_BYTES, size - offset)));
        }
      }),
    ),
  checkSeal: (uri) => inPieces(new File(resolved(uri)), (file) => checkSeal(file, sha256)),
  remove: async (uri) => discard(new File(resolved(uri))),
};
