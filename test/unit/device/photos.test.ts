import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { devicePhotos } from '@/device/photos';
import { PIXELS } from '@/domain/photo';

import { disk, Paths, resetPhone } from '../../fakes/file-system';

jest.mock('expo-file-system', () => jest.requireActual('../../fakes/file-system'));
jest.mock('expo-image', () => ({
  Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const pick = (source = 'library') => devicePhotos.pick('a1', source, PIXELS.legible);

function offerPicture(details = {}) {
  disk.set('cache/picked', 'original');
  const assets = [{ uri: 'cache/picked', width: 6120, height: 8160, mimeType: 'image/heic', ...details }];
  for (const launch of [launchImageLibraryAsync, launchCameraAsync]) launch.mockResolvedValue({ assets });
  const release = jest.fn();
  const saveAsync = jest.fn(async () => {
    disk.set('cache/saved', 'resized');
    return { uri: 'cache/saved' };
  });
  Image.loadAsync.mockResolvedValue({ release });
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => ({ saveAsync, release }), release });
  return { saveAsync, release };
}

beforeEach(() => {
  resetPhone();
  jest.resetAllMocks();
});

test('a huge picture is decoded no larger than it is kept, saved as a JPEG, and no other copy stays', async () => {
  const { saveAsync, release } = offerPicture();
  expect(await pick()).toBe('a1.jpg');
  expect(Image.loadAsync).toHaveBeenCalledWith('cache/picked', { maxWidth: 2828, maxHeight: 2828 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.75 });
  expect([...disk]).toEqual([[`${Paths.document}/photos/a1.jpg`, 'resized']]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(release).toHaveBeenCalledTimes(3);
});

test.each([
  ['a long receipt', 1000, 6000, 6000],
  ['one that is stored on its side', 6000, 1000, 6000],
  ['an endless one', 500, 30_000, 8192],
  ['one of unknown size', 0, 0, 2449],
])('%s of %i by %i may be %i long', async (_, width, height, side) => {
  offerPicture({ width, height });
  await pick();
  expect(Image.loadAsync).toHaveBeenCalledWith('cache/picked', { maxWidth: side, maxHeight: side });
});

test('a picture that may be transparent stays so, and so does its thumbnail', async () => {
  const { saveAsync } = offerPicture({ mimeType: 'image/png' });
  expect(await pick()).toBe('a1.webp');
  await devicePhotos.thumbnailOf('a1.webp');
  expect(saveAsync.mock.calls.map(([{ format }]) => format)).toEqual(['webp', 'webp']);
});

test('only the camera asks for permission, and a refusal leaves the library', async () => {
  offerPicture();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(pick('camera')).rejects.toThrow('photos.cameraRefused');
  expect(launchCameraAsync).not.toHaveBeenCalled();
  expect(await pick()).toBe('a1.jpg');
  expect(requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);

  offerPicture();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await pick('camera')).toBe('a1.jpg');
  expect(launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: 'images' });
});

test('a cancel, an unreadable picture and a full disk keep nothing, not even the picker’s copy', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pick()).toBeNull();

  offerPicture();
  Image.loadAsync.mockRejectedValue(new Error('Could not load the image'));
  await expect(pick()).rejects.toThrow('photos.unreadable');
  expect(disk.size).toBe(0);

  offerPicture().saveAsync.mockRejectedValue(new Error('ENOSPC (No space left on device)'));
  await expect(pick()).rejects.toThrow('photos.notSaved');
  expect(disk.size).toBe(0);
});

test('a restored photo gets one thumbnail when asked, which goes when it is replaced or removed', async () => {
  const { saveAsync } = offerPicture();
  disk.clear();
  const thumbnail = `${Paths.cache}/thumbnails/a1.jpg`;
  await devicePhotos.write('a1.jpg', 'first');
  const asked = [1, 2].map(() => devicePhotos.thumbnailOf('a1.jpg'));
  expect(await Promise.all(asked)).toEqual([thumbnail, thumbnail]);
  expect(saveAsync).toHaveBeenCalledTimes(1);

  await devicePhotos.write('a1.jpg', 'second');
  expect(disk.has(thumbnail)).toBe(false);
  await Promise.all([devicePhotos.thumbnailOf('a1.jpg'), devicePhotos.remove('a1.jpg')]);
  expect(await devicePhotos.thumbnailOf('a1.jpg')).toBeNull();
  expect(disk.size).toBe(0);
});

test('a photo is written, replaced, read, shared and removed by its name', async () => {
  await devicePhotos.write('a1.jpg', 'first');
  await devicePhotos.write('a1.jpg', 'second');
  expect(await devicePhotos.list()).toEqual(['a1.jpg']);
  expect(await devicePhotos.read('a1.jpg')).toBe('second');
  expect(await devicePhotos.uriOf('a1.jpg')).toBe(`${Paths.document}/photos/a1.jpg`);
  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);

  await devicePhotos.share('a1.jpg');
  const [[shared, options]] = shareAsync.mock.calls;
  expect([disk.get(shared), options]).toEqual(['second', { mimeType: 'image/jpeg' }]);

  await devicePhotos.remove('a1.jpg');
  await devicePhotos.remove('a1.jpg');
  expect(await devicePhotos.read('a1.jpg')).toBeNull();
  expect(await devicePhotos.uriOf('a1.jpg')).toBeNull();
});

test.each(['../SQLite/cubbybook.db', 'a/../b.jpg', '/a.jpg', '..jpg', ''])(
  '"%s" is never a path',
  async (name) => {
    await expect(devicePhotos.write(name, 'bytes')).rejects.toThrow("Not a photo's name");
    expect(disk.size).toBe(0);
  },
);
