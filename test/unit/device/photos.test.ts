import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { devicePhotos } from '@/device/photos';

const mockDisk = new Map();
const mockFolders = new Set();

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
      this.parent = this.uri.slice(0, -this.name.length - 1);
    }
  }
  class File extends Entry {
    get exists() {
      return mockDisk.has(this.uri);
    }
    bytes = async () => mockDisk.get(this.uri);
    write = (bytes) => void mockDisk.set(this.uri, bytes);
    delete() {
      if (!mockDisk.delete(this.uri)) throw new Error('The file does not exist');
    }
    async move(destination, { overwrite = false } = {}) {
      if (!mockFolders.has(destination.parent)) throw new Error('The folder does not exist');
      if (destination.exists && !overwrite) throw new Error('The destination already exists');
      destination.write(await this.bytes());
      this.delete();
    }
  }
  class Directory extends Entry {
    get exists() {
      return mockFolders.has(this.uri);
    }
    create({ idempotent = false } = {}) {
      if (this.exists && !idempotent) throw new Error('The folder already exists');
      mockFolders.add(this.uri);
    }
    list() {
      if (!this.exists) throw new Error('The folder does not exist');
      return [...mockDisk.keys()].map((uri) => new File(uri)).filter((file) => file.parent === this.uri);
    }
  }
  return { File, Directory, Paths: { document: 'documents', cache: 'cache' } };
});

function offerPicture(size) {
  mockDisk.set('cache/picked.heic', 'original');
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'cache/picked.heic' }] });
  const saveAsync = jest.fn(async () => {
    mockDisk.set('cache/saved.jpg', 'resized');
    return { uri: 'cache/saved.jpg' };
  });
  const context = {
    resize: jest.fn(() => context),
    renderAsync: jest.fn(async () => ({ ...size, saveAsync, release() {} })),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { ...context, saveAsync };
}

beforeEach(() => {
  mockDisk.clear();
  mockFolders.clear();
});

test.each([
  [4032, 3024, 1024, 768],
  [3024, 4032, 768, 1024],
  [640, 480, 640, 480],
  [9000, 2, 1024, 1],
])('a picture of %d × %d is kept as a JPEG of %d × %d, and no other copy stays', async (...sides) => {
  const picture = offerPicture({ width: sides[0], height: sides[1] });
  expect(await devicePhotos.pick('a1.jpg')).toBe(true);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({ mediaTypes: 'images' });
  expect(picture.resize).toHaveBeenCalledWith({ width: sides[2], height: sides[3] });
  expect(picture.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect([...mockDisk]).toEqual([['documents/photos/a1.jpg', 'resized']]);
});

test('a cancel and an unreadable picture keep nothing', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await devicePhotos.pick('a1.jpg')).toBe(false);
  offerPicture({}).renderAsync.mockRejectedValue(new Error('Could not load the image'));
  await expect(devicePhotos.pick('a1.jpg')).rejects.toThrow('Could not load');
  expect(await devicePhotos.list()).toEqual([]);
});

test('a photo is written, replaced, read and removed by its name', async () => {
  await devicePhotos.write('a1.jpg', 'first');
  await devicePhotos.write('a1.jpg', 'second');
  expect(await devicePhotos.list()).toEqual(['a1.jpg']);
  expect(await devicePhotos.read('a1.jpg')).toBe('second');
  expect(await devicePhotos.uriOf('a1.jpg')).toBe('documents/photos/a1.jpg');

  await devicePhotos.remove('a1.jpg');
  await devicePhotos.remove('a1.jpg');
  expect(await devicePhotos.read('a1.jpg')).toBeNull();
  expect(await devicePhotos.uriOf('a1.jpg')).toBeNull();
});

test.each(['../SQLite/cubbybook.db', 'a/../b.jpg', '/a.jpg', '..jpg', ''])(
  '"%s" is never a path',
  async (name) => {
    await expect(devicePhotos.write(name, 'bytes')).rejects.toThrow("Not a photo's name");
    expect(mockDisk.size).toBe(0);
  },
);
