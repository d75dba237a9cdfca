import { Mutex } from 'async-mutex';
import { createStore, del, get, keys, set, type UseStore, values } from 'idb-keyval';

import {
  bareName,
  boxFor,
  fitted,
  mimeTypeOf,
  PHOTO_QUALITY,
  photoNameOf,
  sharedNameOf,
  type Size,
  THUMBNAIL_BOX,
} from '@/domain/photo';
import { found, RuleError } from '@/domain/rule-error';
import type { PhotoStore } from '@/services/photos';
import { sumOf } from '@/utils/collections';

import { bytesOf } from './bytes';
import { download } from './download';
import { chooseFile } from './files';

interface Folder {
  store: UseStore;
  addresses: Map<string, string>;
}

const photos: Folder = { store: createStore('cubbybook-photos', 'photos'), addresses: new Map() };
const thumbnails: Folder = { store: createStore('cubbybook-thumbnails', 'photos'), addresses: new Map() };
const drawing = new Mutex();

async function addressIn({ store, addresses }: Folder, name: string): Promise<string | null> {
  const photo = addresses.has(name) ? undefined : await get<Blob>(name, store);
  if (photo && !addresses.has(name)) addresses.set(name, URL.createObjectURL(photo));
  return addresses.get(name) ?? null;
}

const forgetCopies = (name: string): Promise<void> =>
  drawing.runExclusive(async () => {
    await del(name, thumbnails.store);
    for (const { addresses } of [photos, thumbnails]) {
      URL.revokeObjectURL(addresses.get(name) ?? '');
      addresses.delete(name);
    }
  });

async function redraw(
  source: Blob,
  box: (size: Size) => Size,
  { store }: Folder,
  name: string,
): Promise<void> {
  const picture = await createImageBitmap(source).catch(() => {
    throw new RuleError('photos.unreadable');
  });
  const { width, height } = fitted(picture, box(picture));
  const canvas = new OffscreenCanvas(width, height);
  const context = found(canvas.getContext('2d'));
  context.imageSmoothingQuality = 'medium';
  context.drawImage(picture, 0, 0, width, height);
  picture.close();
  const drawn = await canvas.convertToBlob({ type: mimeTypeOf(name), quality: PHOTO_QUALITY });
  await set(name, drawn, store).catch(() => {
    throw new RuleError('photos.notSaved');
  });
}

async function makeThumbnail(name: string): Promise<string | null> {
  const photo = thumbnails.addresses.has(name) ? undefined : await get<Blob>(name, photos.store);
  if (photo) await redraw(photo, () => THUMBNAIL_BOX, thumbnails, name);
  return addressIn(thumbnails, name);
}

let isCameraAllowed = true;

/** The user's answer when the app next asks for the camera. */
export function allowCamera(allowed: boolean): void {
  isCameraAllowed = allowed;
}

/** A file input for the camera and the library, and IndexedDB for the folders. */
export const browserPhotos: PhotoStore = {
  async pick(id, source, pixels) {
    if (source === 'camera' && !isCameraAllowed) throw new RuleError('photos.cameraRefused');
    const file = await chooseFile('image/*');
    if (!file) return null;
    const name = photoNameOf(id, file.type);
    await redraw(file, (size) => boxFor(size, pixels), photos, name);
    return name;
  },
  uriOf: (name) => addressIn(photos, name),
  thumbnailOf: async (name) =>
    (await addressIn(thumbnails, name)) ?? drawing.runExclusive(() => makeThumbnail(name)),
  share: async (name) => download(sharedNameOf(name), found(await get<Blob>(name, photos.store))),
  async read(name) {
    const photo = await get<Blob>(name, photos.store);
    return photo ? bytesOf(photo) : null;
  },
  async write(name, bytes) {
    await set(bareName(name), new Blob([bytes.slice()], { type: mimeTypeOf(name) }), photos.store);
    await forgetCopies(name);
  },
  list: () => keys<string>(photos.store),
  totalSize: async () => sumOf(await values<Blob>(photos.store), ({ size }) => size),
  async remove(name) {
    await del(name, photos.store);
    await forgetCopies(name);
  },
};
