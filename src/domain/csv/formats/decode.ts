import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet/dist/jschardet.esm.min.js';

import { inPieces, type Sliced } from '@/utils/slices';

import { inOneStep } from './whole';
import { RuleError } from '../../rule-error';

/** What banks in our languages' countries use: each decoder's name, with what jschardet calls it. */
const DETECTED_AS = {
  'UTF-8': ['utf-8', 'ascii'],
  'UTF-16LE': ['utf-16-le'],
  'UTF-16BE': ['utf-16-be'],
  'windows-1252': ['windows-1252'],
  GB18030: ['gb18030'],
  Big5: ['big5'],
  Shift_JIS: ['cp932'],
  'EUC-JP': ['euc-jp'],
  'EUC-KR': ['cp949'],
};

export const ENCODINGS = Object.keys(DETECTED_AS);

const BYTES_PER_PIECE = 32_768;
const HEAD_LENGTH = 1000;
const CONTROL_CODES = /[\x01-\x08\x0e-\x19\x1c-\x1f]/g;

function encodingOf(bytes: Uint8Array): string | undefined {
  const includeEncodings = Object.values(DETECTED_AS).flat();
  const { encoding } = chardet.detect(bytes, { maxBytes: bytes.length, includeEncodings });
  return Object.entries(DETECTED_AS).find(([, names]) => names.includes(encoding?.toLowerCase() ?? ''))?.[0];
}

/** A file's text, and the encoding in which it was read. Refuses what is not text. */
export function* decode(bytes: Uint8Array, chosen?: string): Sliced<{ text: string; encoding: string }> {
  if (bytes.length === 0) throw new RuleError('csv.refusals.empty');
  // A file that states its encoding by a mark, as our own export does, needs no guess.
  const encoding = chosen ?? getBOMEncoding(bytes)?.toUpperCase() ?? (yield* inOneStep(bytes, encodingOf));
  if (!encoding) throw new RuleError('csv.refusals.notText');

  const decoder = new TextDecoder(encoding);
  const pieces: string[] = [];
  yield* inPieces(bytes, BYTES_PER_PIECE, (piece) => pieces.push(decoder.decode(piece, { stream: true })));
  const text = pieces.join('') + decoder.decode();
  const head = text.slice(0, HEAD_LENGTH);
  if ((head.match(CONTROL_CODES)?.length ?? 0) > head.length / 50)
    throw new RuleError('csv.refusals.notText');
  return { text, encoding };
}
