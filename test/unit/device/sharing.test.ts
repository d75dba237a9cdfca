import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { emptyOutbox } from '@/device/outbox';
import { deviceSharing } from '@/device/sharing';

import { disk } from '../../fakes/file-system';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../fakes/file-system'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({ Share: { share: jest.fn() } }));

function shareAt(hour, text) {
  jest.spyOn(Date, 'now').mockReturnValueOnce(hour * 3_600_000);
  return deviceSharing.shareFile({ name: 'list.txt', mimeType: 'text/plain', text });
}

test('a shared file stays for its receiver, and is swept a day later', async () => {
  await shareAt(0, 'first');
  const [[uri, options]] = shareAsync.mock.calls;
  expect([uri.split('/').at(-1), disk.get(uri), options]).toEqual([
    'list.txt',
    'first',
    { mimeType: 'text/plain' },
  ]);

  await shareAt(23, 'second');
  expect([...disk.values()]).toEqual(['first', 'second']);
  await shareAt(25, 'third');
  expect([...disk.values()]).toEqual(['second', 'third']);
  emptyOutbox();
  expect(disk.size).toBe(0);
});

test('text goes to a chat app or the clipboard as it is', async () => {
  await deviceSharing.shareMessage('- Milk 2 L');
  await deviceSharing.copy('- Tea 1');
  expect(Share.share).toHaveBeenCalledWith({ message: '- Milk 2 L' });
  expect(setStringAsync).toHaveBeenCalledWith('- Tea 1');
});
