import { createStore, del, entries, get, set } from 'idb-keyval';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Folder } from '@/domain/backup/automatic';
import { checkSeal } from '@/domain/backup/seal';
import { found } from '@/domain/rule-error';
import type { BackupFolders } from '@/services/folders';

import { contentOf } from './backups';
import { bytesOf, sha256 } from './bytes';
import { download } from './download';
import { pickedFileOf } from './files';

export interface FolderConditions {
  /** As iOS, automatic backups go to a folder of the app's own. */
  platform: 'Android' | 'iOS';
  fault: 'none' | 'cancelled' | 'revoked' | 'full' | 'garbled';
}

const PICKED: Folder = { uri: 'Documents', name: 'Documents' };
const OWN: Folder = { uri: 'App', name: 'App' };

const files = createStore('cubbybook-folders', 'files');

/** How the phone's folders behave. `writes` counts their changes, for the panel. */
export const useFolders = create<FolderConditions & { writes: number }>()(
  persist((): FolderConditions & { writes: number } => ({ platform: 'Android', fault: 'none', writes: 0 }), {
    name: 'folders',
  }),
);

const hasFault = (fault: FolderConditions['fault']): boolean => useFolders.getState().fault === fault;

async function change(writing: () => Promise<void>): Promise<void> {
  if (hasFault('revoked')) throw new Error('Permission denial');
  await writing();
  useFolders.setState(({ writes }) => ({ writes: writes + 1 }));
}

/** IndexedDB for the folders. The picker always answers "Documents". */
export const browserFolders: BackupFolders = {
  own: () => (useFolders.getState().platform === 'iOS' ? OWN : null),
  listOwn: async () =>
    (await entries<string, Blob>(files)).flatMap(([uri, content]) => {
      const [folder, name = ''] = uri.split('/');
      return folder === OWN.uri ? { ...pickedFileOf(new File([content], name)), uri } : [];
    }),
  pick: async () => (hasFault('cancelled') ? null : PICKED),
  async create(folder, name) {
    let uri = `${folder.uri}/${name}`;
    while (await get(uri, files)) uri = uri.replace('.db', ' (1).db');
    await change(() => set(uri, new Blob(), files));
    return uri;
  },
  async fill(uri, from) {
    if (hasFault('full')) throw new Error('No space left on device');
    const content = await contentOf(from);
    await change(() => set(uri, hasFault('garbled') ? new Blob(['?', content.slice(1)]) : content, files));
  },
  async checkSeal(uri) {
    const file = found(await get<Blob>(uri, files));
    return checkSeal({ size: file.size, read: (at, length) => bytesOf(file.slice(at, at + length)) }, sha256);
  },
  remove: (uri) => change(() => del(uri, files)),
};

export const folderControls = {
  setFolders: (conditions: Partial<FolderConditions>): void => void useFolders.setState(conditions),
  savedFiles: async (): Promise<string[]> => (await entries<string>(files)).map(([uri]) => uri),
  downloadSavedFile: async (uri: string): Promise<void> =>
    download(uri.replace(/.*\//, ''), found(await get<Blob>(uri, files))),
};
