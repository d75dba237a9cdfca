import { HEAD_BYTES } from '@/domain/backup/backup';
import type { FilePicker, OpenedFile, PickedFile } from '@/services/files';

import { bytesOf } from './bytes';

export const chooseFile = (accept = ''): Promise<File | null> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });

export const pickedFileOf = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  uri: file.name,
  bytes: () => bytesOf(file),
});

const handlers = new Set<(opening: Promise<OpenedFile>) => void>();

/** As if another app had handed the file over. */
export function openWith(file: File): void {
  const opening = bytesOf(file.slice(0, HEAD_BYTES)).then((head) => ({ ...pickedFileOf(file), head }));
  handlers.forEach((handler) => handler(opening));
}

export const browserFiles: FilePicker = {
  async pick() {
    const file = await chooseFile();
    return file && pickedFileOf(file);
  },
  onOpen(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
};
