import { createStore, del, get, keys, set } from 'idb-keyval';

import { bareName, keptSize, PHOTO_QUALITY } from '@/domain/wardrobe/photo';
import type { PhotoStore } from '@/services/photos';

import { chooseFile } from './files';

const JPEG = 'image/jpeg';

const store = createStore('cubbybook-photos', 'photos');
const addresses = new Map<string, string>();

function forgetAddress(name: string): void {
  URL.revokeObjectURL(addresses.get(name) ?? '');
  addresses.delete(name);
}

async function keep(name: string, photo: Blob): Promise<void> {
  await set(bareName(name), photo, store);
  forgetAddress(name);
}

async function resized(file: File): Promise<Blob> {
  const picture = await createImageBitmap(file);
  const { width, height } = keptSize(picture);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(picture, 0, 0, width, height);
  picture.close();
  return canvas.convertToBlob({ type: JPEG, quality: PHOTO_QUALITY });
}

/** A file input for the picker, and IndexedDB for the document folder. */
export const browserPhotos: PhotoStore = {
  async pick(name) {
    const file = await chooseFile('image/*');
    if (file) await keep(name, await resized(file));
    return file !== null;
  },
  async uriOf(name) {
    const photo = addresses.has(name) ? undefined : await get<Blob>(name, store);
    if (photo) addresses.set(name, URL.createObjectURL(photo));
    return addresses.get(name) ?? null;
  },
  async read(name) {
    const photo = await get<Blob>(name, store);
    return photo ? new Uint8Array(await photo.arrayBuffer()) : null;
  },
  write: (name, bytes) => keep(name, new Blob([bytes.slice()], { type: JPEG })),
  list: () => keys<string>(store),
  async remove(name) {
    await del(name, store);
    forgetAddress(name);
  },
};
