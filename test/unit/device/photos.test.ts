import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { devicePhotos } from '@/device/photos';

import { disk, Paths, resetPhone } from '../../fakes/file-system';

jest.mock('expo-file-system', () => jest.requireActual('../../fakes/file-system'));
jest.mock('expo-image', () => ({
  Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function offerPicture() {
  disk.set('cache/picked.heic', 'original');
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'cache/picked.heic' }] });
  const release = jest.fn();
  const saveAsync = jest.fn(async () => {
    disk.set('cache/saved.jpg', 'resized');
    return { uri: 'cache/saved.jpg' };
  });
  Image.loadAsync.mockResolvedValue({ release });
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => ({ saveAsync, release }), release });
  return { saveAsync, release };
}

beforeEach(resetPhone);

test('a picture is decoded no larger than it is kept, saved as a JPEG, and no other copy stays', async () => {
  const { saveAsync, release } = offerPicture();
  expect(await devicePhotos.pick('a1.jpg')).toBe(true);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({ mediaTypes: 'images' });
  expect(Image.loadAsync).toHaveBeenCalledWith('cache/picked.heic', { maxWidth: 1024, maxHeight: 1024 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect([...disk]).toEqual([[`${Paths.document}/photos/a1.jpg`, 'resized']]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(release).toHaveBeenCalledTimes(3);
});

test('a cancel and an unreadable picture keep nothing, not even the picker’s copy', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await devicePhotos.pick('a1.jpg')).toBe(false);
  offerPicture();
  Image.loadAsync.mockRejectedValue(new Error('Could not load the image'));
  await expect(devicePhotos.pick('a1.jpg')).rejects.toThrow('Could not load');
  expect(disk.size).toBe(0);
});

test('a photo is written, replaced, read and removed by its name', async () => {
  await devicePhotos.write('a1.jpg', 'first');
  await devicePhotos.write('a1.jpg', 'second');
  expect(await devicePhotos.list()).toEqual(['a1.jpg']);
  expect(await devicePhotos.read('a1.jpg')).toBe('second');
  expect(await devicePhotos.uriOf('a1.jpg')).toBe(`${Paths.document}/photos/a1.jpg`);
  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);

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
