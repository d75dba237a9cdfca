import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { deviceBackups } from '@/device/backups';
import { deviceDatabase } from '@/device/database';

import { disk, File, folders, Paths, phone, resetPhone } from '../../fakes/file-system';

jest.mock('expo-file-system', () => jest.requireActual('../../fakes/file-system'));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const FOLDER = `${Paths.document}/SQLite`;
const PICKED = `${Paths.cache}/inbox`;

const put = (files) =>
  Object.entries(files).forEach(([name, content]) => disk.set(`${FOLDER}/${name}`, content));
const contents = () =>
  Object.fromEntries([...disk].map(([uri, content]) => [uri.replace(`${FOLDER}/`, ''), content]));

let native, statement;
beforeEach(async () => {
  await deviceDatabase.close();
  resetPhone();
  Platform.OS = 'ios';
  folders.add(PICKED);
  statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [[1, 'a']] })),
    finalizeAsync: jest.fn(async () => {}),
  };
  native = { execAsync: jest.fn(), prepareAsync: jest.fn(async () => statement), closeAsync: jest.fn() };
  openDatabaseAsync.mockReset().mockResolvedValue(native);
});

describe('the database', () => {
  test('opens once, on a connection of its own, in the folder that the backups use', async () => {
    const [first, second] = await Promise.all([deviceDatabase.open(), deviceDatabase.open()]);
    expect(first).toBe(second);
    expect(openDatabaseAsync.mock.calls).toEqual([['cubbybook.db', { useNewConnection: true }, FOLDER]]);
    expect(native.execAsync.mock.calls).toEqual([['PRAGMA page_size = 16384']]);
  });

  test('opens again after a failure, and after a close', async () => {
    openDatabaseAsync.mockRejectedValueOnce(new Error('locked'));
    await expect(deviceDatabase.open()).rejects.toThrow('locked');
    const first = await deviceDatabase.open();
    await deviceDatabase.close();
    expect(native.closeAsync).toHaveBeenCalledTimes(1);
    expect(await deviceDatabase.open()).not.toBe(first);
  });

  test('prepares a statement once, but anew after a failure, which keeps its first words', async () => {
    const connection = await deviceDatabase.open();
    await connection.query('SELECT ?', [6]);
    expect(await connection.query('SELECT ?', [7])).toEqual([[1, 'a']]);
    expect(statement.executeForRawResultAsync).toHaveBeenLastCalledWith([7]);
    expect(native.prepareAsync).toHaveBeenCalledTimes(1);

    statement.executeForRawResultAsync.mockRejectedValueOnce(new Error('CHECK constraint failed'));
    statement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));
    await expect(connection.query('SELECT ?', [8])).rejects.toThrow('CHECK');
    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
    await connection.query('SELECT ?', [9]);
    expect(native.prepareAsync).toHaveBeenCalledTimes(2);
  });

  test('never shares a running statement, keeps few, and finalizes them all before it closes', async () => {
    const open = () => native.prepareAsync.mock.calls.length - statement.finalizeAsync.mock.calls.length;
    const connection = await deviceDatabase.open();
    await connection.query('SELECT ?', [0]);
    await Promise.all([1, 2, 3].map((value) => connection.query('SELECT ?', [value])));
    expect(native.prepareAsync).toHaveBeenCalledTimes(3);
    expect(open()).toBe(1);

    for (let value = 0; value < 200; value++) await connection.query(`SELECT ${value}`);
    expect(open()).toBe(128);
    native.closeAsync.mockImplementation(open);
    await deviceDatabase.close();
    expect(native.closeAsync).toHaveReturnedWith(0);
  });

  test('on Android makes one native call at a time, across connections too', async () => {
    Platform.OS = 'android';
    let [running, most] = [0, 0];
    const slowly = (result) => async () => {
      most = Math.max(most, ++running);
      await new Promise((resolve) => setTimeout(resolve, 1));
      running--;
      return result;
    };
    native.prepareAsync = slowly(statement);
    native.execAsync = slowly();
    statement.executeForRawResultAsync = slowly({ getAllAsync: slowly([[1]]) });
    const connection = await deviceDatabase.open();
    await Promise.all([
      ...[1, 2, 3].map((value) => connection.query(`SELECT ${value}`)),
      connection.exec('SELECT 4'),
      deviceBackups.open('staged.db', (other) => other.query('SELECT 5')),
    ]);
    expect(most).toBe(1);
  });

  test.each([0, 1, 2, 3, 4])(
    'killed after step %d of being replaced, it opens as the old or the new',
    async (steps) => {
      put({ 'cubbybook.db': 'old', 'cubbybook.db-journal': 'old', 'draft.db': 'new' });
      phone.lifespan = steps;
      await deviceBackups.move('draft.db', 'cubbybook.db').catch(String);
      phone.lifespan = Infinity;
      await deviceDatabase.open();
      const { 'cubbybook.db': live, 'cubbybook.db-journal': journal } = contents();
      expect([live, journal]).toEqual(steps < 2 ? ['old', 'old'] : ['new', undefined]);
    },
  );
});

describe('the backup store', () => {
  test('gives SQL a plain path, and lists bare names', async () => {
    put({ 'cubbybook.db': 'live' });
    expect(deviceBackups.pathOf('draft.db')).toBe('/My App/documents/SQLite/draft.db');
    expect(await deviceBackups.list()).toEqual(['cubbybook.db']);
    expect(await deviceBackups.freeSpace()).toBe(Paths.availableDiskSpace);
  });

  test('closes a file after a job that failed', async () => {
    await expect(deviceBackups.open('staged.db', () => Promise.reject(new Error('damaged')))).rejects.toThrow(
      'damaged',
    );
    expect(openDatabaseAsync).toHaveBeenCalledWith('staged.db', { useNewConnection: true }, FOLDER);
    expect(native.closeAsync).toHaveBeenCalledTimes(1);
  });

  test("takes in a picked file unread, over the old one and its journal, and drops the picker's copy", async () => {
    put({ 'staged.db': 'old', 'staged.db-journal': 'old' });
    disk.set(`${PICKED}/1.db`, 'picked');
    await deviceBackups.receive({ uri: `${PICKED}/1.db` }, 'staged.db');
    expect(contents()).toEqual({ 'staged.db': 'picked' });
  });

  test('copies a file that is the user’s original, and leaves it', async () => {
    disk.set('content://drive/1', 'picked');
    await deviceBackups.receive({ uri: 'content://drive/1' }, 'staged.db');
    expect(contents()).toEqual({ 'content://drive/1': 'picked', 'staged.db': 'picked' });
  });

  test('leaves nothing of a copy that fails halfway', async () => {
    put({ 'cubbybook.db': 'live' });
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
      destination.write('li');
      throw new Error('No space left on device');
    });
    await expect(deviceBackups.copy('cubbybook.db', 'safety.db')).rejects.toThrow('No space');
    expect(contents()).toEqual({ 'cubbybook.db': 'live' });
    await deviceBackups.copy('cubbybook.db', 'safety.db');
    expect(contents()).toEqual({ 'cubbybook.db': 'live', 'safety.db': 'live' });
  });

  test('removes a file with its journal, and is content when there is none', async () => {
    put({ 'draft.db': 'draft', 'draft.db-journal': 'draft' });
    await deviceBackups.remove('draft.db');
    await deviceBackups.remove('draft.db');
    expect(contents()).toEqual({});
  });

  test('shares from the outbox, where the file stays until temporary files are cleared', async () => {
    put({ 'cubbybook.db': 'live', 'draft.db': 'backup', 'unfinished.tmp': 'li' });
    disk.set(`${PICKED}/1.db`, 'picked');
    await deviceBackups.share('draft.db', 'cubbybook-2027-01-08.db');
    const [[uri, options]] = shareAsync.mock.calls;
    expect(uri).toMatch(/cache\/outbox\/\d+\/cubbybook-2027-01-08\.db$/);
    expect([disk.get(uri), options]).toEqual(['backup', { mimeType: 'application/octet-stream' }]);

    for (const name of ['DocumentPicker', 'ImagePicker', 'ImageManipulator']) {
      folders.add(`${Paths.cache}/${name}`);
      disk.set(`${Paths.cache}/${name}/1`, 'copy');
    }
    await deviceBackups.clearTemporaryFiles();
    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(contents()).toEqual({ 'cubbybook.db': 'live' });
  });
});
