import { Mutex } from 'async-mutex';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { PHOTO_FOLDER, THUMBNAIL_FOLDER } from '@/constants/files';
import {
  bareName,
  boxFor,
  mimeTypeOf,
  photoNameOf,
  type PhotoSource,
  sharedNameOf,
  THUMBNAIL_BOX,
} from '@/domain/photo';
import { RuleError } from '@/domain/rule-error';
import type { PhotoStore } from '@/services/photos';

import { outboxFile } from './outbox';
import { redraw } from './redraw-photo';
import { discard } from './replace-file';

const photos = (): Directory => new Directory(Paths.document, PHOTO_FOLDER);
const drafts = (): Directory => new Directory(Paths.cache, PHOTO_FOLDER);
const thumbnails = (): Directory => new Directory(Paths.cache, THUMBNAIL_FOLDER);

/** Thumbnails are made one at a time, so that a screenful of photos is never in memory together. */
const drawing = new Mutex();

function existing(folder: Directory, name: string): File | null {
  const file = new File(folder, bareName(name));
  return file.exists ? file : null;
}

function placeIn(folder: Directory, name: string): File {
  const file = new File(folder, bareName(name));
  folder.create({ idempotent: true });
  return file;
}

async function launch(source: PhotoSource): Promise<ImagePickerResult> {
  // The system's picker needs no permission.
  if (source === 'library') return launchImageLibraryAsync({ mediaTypes: 'images' });
  if (!(await requestCameraPermissionsAsync()).granted) throw new RuleError('photos.cameraRefused');
  return launchCameraAsync({ mediaTypes: 'images' });
}

async function makeThumbnail(name: string): Promise<string | null> {
  const photo = existing(photos(), name);
  if (!photo) return null;
  const thumbnail = placeIn(thumbnails(), name);
  if (!thumbnail.exists) await redraw(photo.uri, THUMBNAIL_BOX, thumbnail);
  return thumbnail.uri;
}

/** In its turn, or one that is being drawn would outlive its photo. */
const dropThumbnail = (name: string): Promise<void> =>
  drawing.runExclusive(() => existing(thumbnails(), name)?.delete());

export const devicePhotos: PhotoStore = {
  async pick(id, source, pixels) {
    const [picked] = (await launch(source)).assets ?? [];
    if (!picked) return null;
    const name = photoNameOf(id, picked.mimeType ?? '');
    try {
      await redraw(picked.uri, boxFor(picked, pixels), placeIn(photos(), name));
    } finally {
      // The picker's copy is at full size and has its GPS data.
      discard(new File(picked.uri));
    }
    return name;
  },
  uriOf: async (name) => existing(photos(), name)?.uri ?? null,
  thumbnailOf: async (name) =>
    existing(thumbnails(), name)?.uri ?? drawing.runExclusive(() => makeThumbnail(name)),
  async share(name) {
    const shared = outboxFile(sharedNameOf(name));
    await new File(photos(), bareName(name)).copy(shared);
    await shareAsync(shared.uri, { mimeType: mimeTypeOf(name) });
  },
  read: async (name) => existing(photos(), name)?.bytes() ?? null,
  async write(name, bytes) {
    const replaces = existing(photos(), name) !== null;
    const draft = placeIn(drafts(), name);
    draft.write(bytes);
    await draft.move(placeIn(photos(), name), { overwrite: true });
    if (replaces) await Promise.all([dropThumbnail(name), Image.clearMemoryCache()]);
  },
  list: async () => (photos().exists ? photos().list() : []).map(({ name }) => name),
  totalSize: async () => (photos().exists ? (photos().size ?? 0) : 0),
  async remove(name) {
    existing(photos(), name)?.delete();
    await dropThumbnail(name);
  },
};
