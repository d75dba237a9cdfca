import { create } from 'zustand';

import type { Sharing } from '@/services/sharing';

import { download } from './download';

/** The last text sent as a message, which the panel shows. */
export const useSentMessage = create<string | null>(() => null);

export const browserSharing: Sharing = {
  shareFile: async ({ name, mimeType, text }) => download(name, new Blob([text], { type: mimeType })),
  shareMessage: async (text) => useSentMessage.setState(text),
  copy: (text) => navigator.clipboard.writeText(text),
};
