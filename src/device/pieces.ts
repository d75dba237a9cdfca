import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { type File, type FileHandle, FileMode } from 'expo-file-system';

import type { Readable, Sha256 } from '@/domain/backup/seal';

export const sha256: Sha256 = async (bytes) =>
  new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>));

export async function withHandle<Result>(
  file: File,
  mode: FileMode,
  job: (handle: FileHandle) => Result | Promise<Result>,
): Promise<Result> {
  const handle = file.open(mode);
  try {
    return await job(handle);
  } finally {
    handle.close();
  }
}

/** Reading and hashing hold the JavaScript thread, so taps get their turn before each piece. */
export const inPieces = <Result>(file: File, job: (readable: Readable) => Promise<Result>): Promise<Result> =>
  withHandle(file, FileMode.ReadOnly, (handle) =>
    job({
      size: handle.size ?? 0,
      async read(offset, length) {
        await new Promise((resolve) => setTimeout(resolve, 0));
        handle.offset = offset;
        return handle.readBytes(length);
      },
    }),
  );
