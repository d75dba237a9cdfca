import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

import { RuleError } from '../rule-error';

/** What banks in our languages' countries use, to choose from when the guess is wrong. */
export const ENCODINGS = [
  'UTF-8',
  'UTF-16LE',
  'windows-1252',
  'GB18030',
  'Big5',
  'Shift_JIS',
  'EUC-JP',
  'EUC-KR',
];

const SAMPLE_BYTES = 16_384;
const HEAD_LENGTH = 1000;

/** How xlsx and ods, xls, and the web pages that some banks name xls begin. */
const WORKBOOK = /^(PK\x03\x04|\xd0\xcf\x11\xe0|[^,;\w<]*<(\?xml|!doctype|html|table|meta))/i;
const CONTROL_CODES = /[\x01-\x08\x0e-\x19\x1c-\x1f]/g;

/** A phone needs 6 ms to judge a kilobyte, so a large file is judged where it stops being ASCII. */
function sampleOf(bytes: Uint8Array): Uint8Array {
  const start = Math.max(0, bytes.findIndex((byte) => byte > 127) - SAMPLE_BYTES / 4);
  return bytes.subarray(start, start + SAMPLE_BYTES);
}

/** A file's text, and the encoding in which it was read. Refuses what is not text. */
export function decode(bytes: Uint8Array, chosen?: string): { text: string; encoding: string } {
  if (WORKBOOK.test(String.fromCharCode(...bytes.subarray(0, HEAD_LENGTH)))) {
    throw new RuleError('csv.refusals.workbook');
  }
  const encoding = chosen ?? detect(sampleOf(bytes));
  if (!encoding || !normalizeEncoding(encoding)) throw new RuleError('csv.refusals.notText');

  const text = legacyHookDecode(bytes, encoding);
  const head = text.slice(0, HEAD_LENGTH);
  if (head.startsWith('%PDF') || (head.match(CONTROL_CODES)?.length ?? 0) > head.length / 50) {
    throw new RuleError('csv.refusals.notText');
  }
  if (text.trim() === '') throw new RuleError('csv.refusals.empty');
  return { text, encoding };
}
