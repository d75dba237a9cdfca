import { getDocumentAsync } from 'expo-document-picker';
import { Linking, Platform } from 'react-native';

import { deviceFiles } from '@/device/files';
import { isDatabaseFile } from '@/domain/backup/backup';

import { disk, Paths, phone, resetPhone } from '../../fakes/file-system';

jest.mock('expo-crypto', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../fakes/file-system'));
jest.mock('react-native', () => ({
  Platform: {},
  Linking: { getInitialURL: jest.fn(), addEventListener: jest.fn(() => ({ remove() {} })) },
}));

const STATEMENT = new TextEncoder().encode('Date,Amount\n2027-01-08,5');
const BACKUP = new TextEncoder().encode('SQLite format 3\0 and so on');
const ORIGINAL = 'content://mail/attachment/7';

beforeEach(() => {
  resetPhone();
  Platform.OS = 'android';
});

function pick(uri) {
  disk.set(uri, STATEMENT);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'bank.csv', uri }] });
  return deviceFiles.pick();
}

/** What the app is handed when the system sends it the URL. */
function open(url) {
  const handler = jest.fn();
  deviceFiles.onOpen(handler);
  Linking.addEventListener.mock.lastCall[1]({ url });
  return handler.mock.lastCall?.[0];
}

test('the file that started the app is handed over once, copied, and known by its content', async () => {
  disk.set(ORIGINAL, BACKUP);
  Linking.getInitialURL.mockResolvedValue(ORIGINAL);
  const file = await new Promise(deviceFiles.onOpen);
  phone.revoked = true;
  expect([isDatabaseFile(file.head), await file.bytes()]).toEqual([true, BACKUP]);
  expect([...disk.keys()]).toEqual([ORIGINAL]);

  deviceFiles.onOpen(jest.fn());
  expect(Linking.getInitialURL).toHaveBeenCalledTimes(1);
});

test('on iOS an opened file leaves the Inbox, which the phone would back up', async () => {
  Platform.OS = 'ios';
  disk.set(`${Paths.document}/Inbox/bank.csv`, STATEMENT);
  const file = await open(`${Paths.document}/Inbox/bank.csv`);
  expect([file.name, isDatabaseFile(file.head), await file.bytes()]).toEqual(['bank.csv', false, STATEMENT]);
  expect(disk.size).toBe(0);
});

test.each(['ios', 'android'])(
  'on %s a link, or one of the app’s own files, is no opened file',
  (platform) => {
    Platform.OS = platform;
    expect([open('cubbybook:///trash'), open(`${Paths.document}/SQLite/cubbybook.db`)]).toEqual([
      undefined,
      undefined,
    ]);
  },
);

test('an opened file that is too large is refused uncopied, and one that cannot be read fails', async () => {
  disk.set(ORIGINAL, { length: 3e9 });
  await expect(open(ORIGINAL)).rejects.toThrow('tooLarge');
  await expect(open('content://mail/gone')).rejects.toThrow('No such file');
  expect(disk.size).toBe(1);
});

test('on Android the picker copies nothing, and the original stays', async () => {
  const file = await pick(ORIGINAL);
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
  expect([file.name, file.size, await file.bytes()]).toEqual(['bank.csv', STATEMENT.length, STATEMENT]);
  expect([...disk.keys()]).toEqual([ORIGINAL]);
});

test('on iOS the picker’s copy goes once it is read, or at the next pick', async () => {
  Platform.OS = 'ios';
  await pick('file:///tmp/app-Inbox/unread.csv');
  const file = await pick('file:///tmp/app-Inbox/bank.csv');
  expect([await file.bytes(), await file.bytes()]).toEqual([STATEMENT, STATEMENT]);
  expect(disk.size).toBe(0);
});

test('a cancelled pick gives nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pick()).toBeNull();
});
