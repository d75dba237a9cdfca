import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { PHOTO_FOLDER } from '@/constants/files';
import { bareName, LONGEST_SIDE, PHOTO_QUALITY } from '@/domain/wardrobe/photo';
import type { PhotoStore } from '@/services/photos';

import { discard } from './replace-file';

const folder = (): Directory => new Directory(Paths.document, PHOTO_FOLDER);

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
  // Given the URI, the manipulator would decode it whole: 200 MB for 50 megapixels.
  const picture = await Image.loadAsync(uri, { maxWidth: LONGEST_SIDE, maxHeight: LONGEST_SIDE });
  const held: { release(): void }[] = [picture];
  try {
    const context = ImageManipulator.manipulate(picture);
    held.push(context);
    const image = await context.renderAsync();
    held.push(image);
    return new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY })).uri);
  } finally {
    for (const each of held) each.release();
  }
}

export const devicePhotos: PhotoStore = {
  async pick(name) {
    // The system's picker needs no permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const [picked] = assets ?? [];
    if (!picked) return false;
    try {
      await keep(await resized(picked.uri), name);
    } finally {
      // The picker's copy is at full size and has its GPS data, and loading it may have cached another.
      discard(new File(picked.uri));
      await Image.clearDiskCache();
    }
    return true;
  },
  uriOf: async (name) => existing(name)?.uri ?? null,
  read: async (name) => existing(name)?.bytes() ?? null,
  async write(name, bytes) {
    const replaces = existing(name) !== null;
    const drafts = new Directory(Paths.cache, PHOTO_FOLDER);
    drafts.create({ idempotent: true });
    const draft = new File(drafts, name);
    draft.write(bytes);
    await keep(draft, name);
    if (replaces) await Image.clearMemoryCache();
  },
  async list() {
    const photos = folder();
    return photos.exists ? photos.list().map(({ name }) => name) : [];
  },
  remove: async (name) => existing(name)?.delete(),
};
