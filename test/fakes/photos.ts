import { bareName, photoNameOf } from '@/domain/photo';

/** Photos in memory. `files` maps each name to its bytes. */
export function fakePhotos() {
  const files = new Map();
  const shared = [];
  let next = null;
  const write = async (name, bytes) => void files.set(bareName(name), bytes);
  return {
    files,
    shared,
    /** Sets what the user picks from now on: bytes, null for a cancel, or an error. */
    offer(picked) {
      next = picked;
    },
    async pick(id) {
      if (next instanceof Error) throw next;
      const name = next && photoNameOf(id, 'image/jpeg');
      if (name) await write(name, next);
      return name;
    },
    uriOf: async (name) => (files.has(name) ? `photos://${name}` : null),
    thumbnailOf: async (name) => (files.has(name) ? `thumbnails://${name}` : null),
    share: async (name) => void shared.push(name),
    read: async (name) => files.get(name) ?? null,
    write,
    list: async () => [...files.keys()],
    totalSize: async () => [...files.values()].reduce((sum, bytes) => sum + bytes.length, 0),
    remove: async (name) => void files.delete(name),
  };
}
