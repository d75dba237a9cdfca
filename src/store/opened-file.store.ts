import { create } from 'zustand';

import type { PickedFile } from '@/services/files';

/** The screens that preview a file. */
export type FileScreen = 'Backup' | 'Import';

/** A file on its way to the screen that previews it. It is no route parameter, so no link can name a file. */
export const useOpenedFileStore = create<Partial<Record<FileScreen, PickedFile>>>(() => ({}));

export const handFileTo = (screen: FileScreen, file: PickedFile): void =>
  useOpenedFileStore.setState({ [screen]: file }, true);
