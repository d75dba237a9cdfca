import { Platform } from 'react-native';

import { DRAFT_FILE } from '@/constants/files';
import { getSettings } from '@/db/settings';
import { deviceBackups } from '@/device/backups';
import { databaseFile } from '@/device/database';
import { deviceFolders } from '@/device/folders';
import { backUpAutomatically, turnAutomaticBackupOn } from '@/workflows/backup/automatic';
import { saveToFolder } from '@/workflows/backup/folder';

import { disk, Paths, phone, resetPhone } from '../../fakes/file-system';
import { importInto } from '../../support/backups';
import { openFullHousehold } from '../../support/full-household';
import { dump, openHousehold } from '../../support/household';

jest.mock('expo-file-system', () => jest.requireActual('../../fakes/file-system'));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (_, bytes) => jest.requireActual('../../fakes/backups').sha256(bytes),
}));
jest.mock('expo-image', () => ({}));
jest.mock('expo-sharing', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

let home;

/** The phone's state is read from the disk again, as after a kill. */
const restart = () =>
  jest.isolateModules(() => {
    jest.doMock('expo-file-system', () => mockFileSystem);
    home.services.phoneState = jest.requireActual('@/device/phone-state').devicePhoneState;
  });
const mockFileSystem = jest.requireActual('../../fakes/file-system');

// The workflows on the phone's own code for folders, seals and state. Only SQLite's files are in memory.
beforeEach(async () => {
  resetPhone();
  Platform.OS = 'android';
  home = await openFullHousehold();
  const { backups } = home.services;
  home.services.folders = deviceFolders;
  backups.seal = (name) => {
    disk.set(databaseFile(DRAFT_FILE).uri, backups.bytesOf(name));
    return deviceBackups.seal(name);
  };
  restart();
});

const saved = (folder = 'content:') => [...disk.keys()].filter((uri) => uri.startsWith(folder));
const automatic = async () => (await home.services.phoneState.read()).automatic;
const backedUpOn = async () => (await home.read(getSettings)).exportedOn;

async function changeAndBackUp(day) {
  home.clock.set(`2027-01-${day}`);
  await home.sql('UPDATE settings SET look_ahead_days = ?', [day]);
  await backUpAutomatically(home);
}

test('a backup of several pieces is saved to the picked folder, and restores equal', async () => {
  await home.services.photos.write('coat.jpg', new Uint8Array(2_500_000).fill(7));
  expect(await saveToFolder(home)).toBe(true);
  const other = await openHousehold();
  await importInto(other, disk.get(saved()[0]));
  expect(await dump(other)).toEqual(await dump(home));
  expect(other.services.photos.files.get('coat.jpg')).toHaveLength(2_500_000);
});

test.each([
  ['cancelled on Android', { picked: 'ERR_PICKER_CANCELLED' }, false],
  ['cancelled on iOS', { picked: 'ERR_FILE_PICKING_CANCELLED' }, false],
  ['revoked', { revoked: true }, 'backup.folder.unreachable'],
  ['full', { room: 70_000 }, 'backup.folder.full'],
])('%s, it leaves no file and counts for nothing', async (_, conditions, outcome) => {
  home.clock.set('2027-01-20');
  Object.assign(phone, conditions);
  expect(await saveToFolder(home).catch(({ key }) => key)).toBe(outcome);
  expect([saved(), await backedUpOn()]).toEqual([[], '2027-01-08']);
});

test('a slow picker or folder keeps no read or write waiting', async () => {
  const { picked } = phone;
  let answer, finish;
  phone.picked = new Promise((resolve) => (answer = resolve));
  const writing = new Promise((begun) => {
    const fill = (...args) =>
      new Promise((resolve) => begun((finish = () => resolve(deviceFolders.fill(...args)))));
    home.services.folders = { ...deviceFolders, fill };
  });
  home.clock.set('2027-01-20');
  const saving = saveToFolder(home);
  await home.sql('UPDATE settings SET look_ahead_days = 1');
  answer(picked);
  await writing;
  expect(await backedUpOn()).toBe('2027-01-08');
  finish();
  expect([await saving, await backedUpOn()]).toEqual([true, '2027-01-20']);
});

test('the automatic backup remembers its folder across starts, and notes a revoked grant', async () => {
  await turnAutomaticBackupOn(home);
  restart();
  await changeAndBackUp(10);
  phone.revoked = true;
  await changeAndBackUp(11);
  restart();
  expect(await automatic()).toMatchObject({ folder: { name: 'Documents' }, failure: 'unreachable' });
  expect(saved()).toHaveLength(1);
});

test('killed between any two steps, it keeps three whole backups, and the next run tidies up', async () => {
  await turnAutomaticBackupOn(home);
  for (const day of [10, 11, 12]) await changeAndBackUp(day);
  const before = new Map(disk);
  const seals = () => Promise.all(saved().map(deviceFolders.checkSeal));

  let lifespan = 0;
  for (let survived = false; !survived; lifespan++) {
    disk.clear();
    before.forEach((content, uri) => disk.set(uri, content));
    restart();
    phone.lifespan = lifespan;
    await changeAndBackUp(13).catch(String);
    survived = phone.lifespan >= 0;
    phone.lifespan = Infinity;
    expect((await seals()).filter((seal) => seal === 'intact').length).toBeGreaterThanOrEqual(3);

    restart();
    await changeAndBackUp(14);
    const { saved: listed, failure } = await automatic();
    expect([listed.length, listed[0].day, failure]).toEqual([3, '2027-01-14', undefined]);
    // A kill just as the file was made leaves it empty, and unknown to the app.
    expect(
      saved()
        .filter((uri) => disk.get(uri).length > 0)
        .sort(),
    ).toEqual(listed.map(({ uri }) => uri).sort());
  }
  expect(lifespan).toBeGreaterThan(10);
});

test('on iOS it asks for no folder, and knows its files by URIs that outlast an update', async () => {
  Platform.OS = 'ios';
  phone.picked = 'ERR_UNEXPECTED';
  await turnAutomaticBackupOn(home);
  for (const day of [10, 11, 12, 13]) await changeAndBackUp(day);
  expect(saved(`${Paths.document}/backups/`)).toHaveLength(3);
  expect((await automatic()).saved[0].uri).toBe('backups/cubbybook-2027-01-13-120000.db');
  expect((await deviceFolders.listOwn())[0].name).toBe('cubbybook-2027-01-11-120000.db');
});
