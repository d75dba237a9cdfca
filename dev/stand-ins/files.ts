import type { FilePicker } from '@/services/files';

export const chooseFile = (accept = ''): Promise<File | null> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });

export const browserFiles: FilePicker = {
  async pick() {
    const file = await chooseFile();
    return (
      file && {
        name: file.name,
        size: file.size,
        uri: URL.createObjectURL(file),
        bytes: async () => new Uint8Array(await file.arrayBuffer()),
      }
    );
  },
};
