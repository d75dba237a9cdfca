import { TextDecoder } from '@exodus/bytes/encoding.js';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { inPieces, type Sliced } from '@/utils/slices';

import { CSV_LIMITS } from '../../limits';
import { RuleError } from '../../rule-error';

const PACKED_PIECE = 4096;

/** Adds up sizes, and refuses when they pass the limit. */
function sizeCounter(): (size: number) => false {
  let total = 0;
  return (size) => {
    total += size;
    if (total <= CSV_LIMITS.unpackedMegabytes * 2 ** 20) return false;
    throw new RuleError('csv.refusals.unpacksTooLarge', { values: { limit: CSV_LIMITS.unpackedMegabytes } });
  };
}

/** The wanted texts in an archive, by path. What it says of its size is checked at once, and as it may lie, again. */
export function* unpack(bytes: Uint8Array, wanted = /\.(xml|rels)$/i): Sliced<Map<string, string>> {
  const [stated, unpacked] = [sizeCounter(), sizeCounter()];
  unzipSync(bytes, { filter: ({ originalSize }) => stated(originalSize) });

  const parts = new Map<string, string>();
  const archive = new Unzip((part) => {
    const decoder = new TextDecoder();
    const texts: string[] = [];
    part.ondata = (error, piece, isLast) => {
      if (error) throw error;
      unpacked(piece.length);
      if (!wanted.test(part.name)) return;
      texts.push(decoder.decode(piece, { stream: !isLast }));
      if (isLast) parts.set(part.name, texts.join(''));
    };
    part.start();
  });
  archive.register(UnzipInflate);
  yield* inPieces(bytes, PACKED_PIECE, (piece) => archive.push(piece));
  return parts;
}
