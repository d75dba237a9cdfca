import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { FilePicker } from '@/services/files';

/** Removes the copies that the picker leaves in the cache. */
export function forgetPickedFiles(): void {
  const copies = new Directory(Paths.cache, 'DocumentPicker');
  if (copies.exists) copies.delete();
}

export const deviceFiles: FilePicker = {
  async pick() {
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const [asset] = assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, uri: file.uri, bytes: () => file.bytes() };
  },
};
