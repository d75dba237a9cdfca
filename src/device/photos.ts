import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { bareName, keptSize, PHOTO_QUALITY } from '@/domain/wardrobe/photo';
import type { PhotoStore } from '@/services/photos';

const folder = (): Directory => new Directory(Paths.document, 'photos');

const fileOf = (name: string): File => new File(folder(), bareName(name));

function existing(name: string): File | null {
  const file = fileOf(name);
  return file.exists ? file : null;
}

/** Writes are not atomic, so a photo is finished in the cache and then moved into place. */
async function keep(finished: File, name: string): Promise<void> {
  folder().create({ idempotent: true });
  await finished.move(fileOf(name), { overwrite: true });
}

/** Drawing the picture afresh also turns HEIC into JPEG and leaves its GPS data behind. */
async function resized(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  // The picker may report a size of 0, or the size before the picture is turned upright.
  const original = await context.renderAsync();
  const image = await context.resize(keptSize(original)).renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
  for (const held of [context, original, image]) held.release();
  return new File(saved.uri);
}

export const devicePhotos: PhotoStore = {
  async pick(name) {
    // The system's picker needs no permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const [picked] = assets ?? [];
    if (!picked) return false;
    await keep(await resized(picked.uri), name);
    // This is the picker's own copy in the cache, at full size and with its GPS data.
    new File(picked.uri).delete();
    return true;
  },
  uriOf: async (name) => existing(name)?.uri ?? null,
  read: async (name) => existing(name)?.bytes() ?? null,
  async write(name, bytes) {
    const draft = new File(Paths.cache, bareName(name));
    draft.write(bytes);
    await keep(draft, name);
  },
  async list() {
    const photos = folder();
    return photos.exists ? photos.list().map(({ name }) => name) : [];
  },
  remove: async (name) => existing(name)?.delete(),
};
