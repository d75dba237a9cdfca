import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';

import type { Sliced } from '@/utils/slices';

import { checkDateFileSize } from './reading';
import { unpack } from '../csv/formats/archive';
import { decode } from '../csv/formats/decode';

const FOLD_IN_A_LETTER = /([\x80-\xff])\r?\n[ \t](?=[\x80-\xbf])/g;

/** Given a line in which each character stands for a byte. */
function textOf(line: string, encoding: string): string {
  const [head = ''] = line.split(':', 1);
  const bytes = /QUOTED-PRINTABLE/i.test(head)
    ? head +
      line
        .slice(head.length)
        .replace(/=([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    : line;
  if (!/[^ -~]/.test(bytes)) return bytes;
  const own = normalizeEncoding(/CHARSET="?([\w-]+)/i.exec(head)?.[1] ?? '');
  return legacyHookDecode(latin1fromString(bytes), own ?? encoding).replace(/[\0\r\n]/g, ' ');
}

/** Lines are joined before they are decoded, since one may be folded anywhere and name an encoding of its own. */
const unfolded = (bytes: Uint8Array, encoding = 'utf-8'): string =>
  latin1toString(bytes)
    .replace(/^\xef\xbb\xbf/gm, '')
    .replace(/\r+\n?/g, '\n')
    .replace(/^[^:\n]*QUOTED-PRINTABLE(?:.*=\n(?!END:))+/gim, (line) => line.replaceAll('=\n', ''))
    .replace(/\n[ \t]/g, '')
    .replace(/.+/g, (line) => textOf(line, encoding));

/** The text of a file, or of the calendars and contacts in a zip, with each line in one piece. */
export function* contentOf(bytes: Uint8Array): Sliced<string> {
  if (latin1toString(bytes.subarray(0, 4)) === 'PK\x03\x04') {
    const text = [...(yield* unpack(bytes, /\.(ics|vcf)$/i)).values()].join('\n');
    checkDateFileSize(text.length);
    return unfolded(new TextEncoder().encode(text));
  }
  const { text, encoding } = yield* decode(
    latin1fromString(latin1toString(bytes).replace(FOLD_IN_A_LETTER, '$1')),
  );
  return encoding.startsWith('UTF-16') ? unfolded(new TextEncoder().encode(text)) : unfolded(bytes, encoding);
}
