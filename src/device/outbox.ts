import { Directory, File, Paths } from 'expo-file-system';

import { A_DAY_MS } from '@/utils/days';

const outbox = (): Directory => new Directory(Paths.cache, 'outbox');

/**
 * A place for a file that is about to be shared; nothing is there yet. The share sheet returns
 * before the receiver has read the file, so each gets a folder of its own that is swept a day later.
 */
export function outboxFile(name: string): File {
  const now = Date.now();
  const folder = new Directory(outbox(), String(now));
  folder.create({ intermediates: true, idempotent: true });
  for (const other of outbox().list()) {
    if (Math.abs(now - Number(other.name)) > A_DAY_MS) other.delete();
  }
  return new File(folder, name);
}

export function emptyOutbox(): void {
  if (outbox().exists) outbox().delete();
}
