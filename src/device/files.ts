import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import { HEAD_BYTES, MAX_BACKUP_BYTES, MAX_BACKUP_GIGABYTES } from '@/domain/backup/backup';
import { RuleError } from '@/domain/rule-error';
import type { FilePicker, OpenedFile, PickedFile } from '@/services/files';

import { inboxFile, isInInbox } from './inbox';
import { inPieces } from './pieces';
import { discard } from './replace-file';

/** The app's own copy goes once it has been read, so that no bank file stays in the cache. */
function handedOver(name: string, file: File): PickedFile {
  let reading: Promise<Uint8Array> | undefined;
  const read = (): Promise<Uint8Array> => file.bytes().finally(() => isInInbox(file.uri) && discard(file));
  return { name, size: file.size, uri: file.uri, bytes: () => (reading ??= read()) };
}

/** iOS hands over a copy of its own making, and Android the original. */
async function takeIn(file: File): Promise<File> {
  const copy = inboxFile();
  await (Platform.OS === 'ios' ? file.move(copy) : file.copy(copy));
  return copy;
}

/** iOS puts the file in the app's Inbox folder. Any other `file:` URL could name the app's own data. */
const isOpenedFile = (url: string): boolean =>
  Platform.OS === 'ios' ? /^file:.*Inbox\/[^/]+$/.test(url) : url.startsWith('content:');

/** It is copied at once, because Android's grant does not last. */
async function open(url: string): Promise<OpenedFile> {
  const file = new File(url);
  const { name } = file;
  if (file.size > MAX_BACKUP_BYTES) {
    if (Platform.OS === 'ios') discard(file);
    throw new RuleError('backup.refusals.tooLarge', { values: { limit: MAX_BACKUP_GIGABYTES } });
  }
  const copy = await takeIn(file);
  return { ...handedOver(name, copy), head: await inPieces(copy, ({ read }) => read(0, HEAD_BYTES)) };
}

let hasReadFirstUrl = false;

export const deviceFiles: FilePicker = {
  async pick() {
    // Android would copy on its main thread, before the size is known.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const [asset] = assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return handedOver(asset.name, Platform.OS === 'ios' ? await takeIn(file) : file);
  },

  onOpen(handler) {
    const deliver = (url: string | null): void => {
      if (url && isOpenedFile(url)) handler(open(url));
    };
    if (!hasReadFirstUrl) void Linking.getInitialURL().then(deliver);
    hasReadFirstUrl = true;
    const subscription = Linking.addEventListener('url', ({ url }) => deliver(url));
    return () => subscription.remove();
  },
};
