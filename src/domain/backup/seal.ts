// A backup ends in a seal: a mark and a digest of every byte before it. SQLite takes the number of
// pages from the header, so the file opens in any tool as if the seal were not there.

export type Sha256 = (bytes: Uint8Array) => Promise<Uint8Array>;

/** A file that is read in pieces, so that it is never in memory whole. */
export interface Readable {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export type Seal = 'intact' | 'broken' | 'none';

/** Backups of earlier formats have no seal. */
export const FIRST_SEALED_FORMAT = 2;

export const PIECE_BYTES = 1_048_576;

const DIGEST_BYTES = 32;
const MARK = 'Cubbybook SHA256';
const SEAL_BYTES = MARK.length + DIGEST_BYTES;

export const startsWithText = (bytes: Uint8Array, text: string): boolean =>
  String.fromCharCode(...bytes.subarray(0, text.length)) === text;

export const readableOf = (bytes: Uint8Array): Readable => ({
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

/** What to add to the end of the file: the mark, and the digest of its pieces' digests. */
export async function sealFor({ size, read }: Readable, sha256: Sha256): Promise<Uint8Array> {
  const digests: number[] = [];
  for (let offset = 0; offset < size; offset += PIECE_BYTES) {
    digests.push(...(await sha256(await read(offset, Math.min(PIECE_BYTES, size - offset)))));
  }
  return Uint8Array.of(...new TextEncoder().encode(MARK), ...(await sha256(Uint8Array.from(digests))));
}

export async function checkSeal({ size, read }: Readable, sha256: Sha256): Promise<Seal> {
  if (size < SEAL_BYTES) return 'none';
  const found = await read(size - SEAL_BYTES, SEAL_BYTES);
  if (!startsWithText(found, MARK)) return 'none';
  const expected = await sealFor({ size: size - SEAL_BYTES, read }, sha256);
  return expected.every((byte, at) => byte === found[at]) ? 'intact' : 'broken';
}
