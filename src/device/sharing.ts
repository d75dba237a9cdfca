import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/services/sharing';

import { outboxFile } from './outbox';

export const deviceSharing: Sharing = {
  async shareFile({ name, mimeType, text }) {
    const file = outboxFile(name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async shareMessage(message) {
    await Share.share({ message });
  },
  async copy(text) {
    await setStringAsync(text);
  },
};
