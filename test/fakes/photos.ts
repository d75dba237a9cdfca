import { bareName } from '@/domain/wardrobe/photo';

/** Photos in memory. `files` maps each name to its bytes. */
export function fakePhotos() {
  const files = new Map();
  let next = null;
  const write = async (name, bytes) => void files.set(bareName(name), bytes);
  return {
    files,
    /** Sets what the user picks from now on: bytes, null for a cancel, or the error of an unreadable picture. */
    offer(picked) {
      next = picked;
    },
    async pick(name) {
      if (next instanceof Error) throw next;
      if (next) await write(name, next);
      return next !== null;
    },
    uriOf: async (name) => (files.has(name) ? `photos://${name}` : null),
    read: async (name) => files.get(name) ?? null,
    write,
    list: async () => [...files.keys()],
    remove: async (name) => void files.delete(name),
  };
}
