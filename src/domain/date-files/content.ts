import { getBOMEncoding, legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';

import { mapSliced, type Sliced } from '@/utils/slices';

import { checkDateFileSize } from './reading';
import { unpack } from '../csv/formats/archive';
import { decode } from '../csv/formats/decode';

/** A line that is not plain ASCII, and names no encoding of its own. */
const IN_FILES_ENCODING = /^(?![^:]*CHARSET=).*[\x80-\xff]/i;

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
const unfoldedLines = (bytes: Uint8Array): string[] =>
  latin1toString(bytes)
    .replace(/^\xef\xbb\xbf/gm, '')
    .replace(/\r+\n?/g, '\n')
    .replace(/^[^:\n]*QUOTED-PRINTABLE(?:.*=\n(?!END:))+/gim, (line) => line.replaceAll('=\n', ''))
    .replace(/\n[ \t]/g, '')
    .split('\n');

/** What is zipped or in UTF-16 has no lines to find until it is UTF-8. */
function* inPlainBytes(bytes: Uint8Array): Sliced<Uint8Array> {
  if (getBOMEncoding(bytes)?.startsWith('utf-16')) return new TextEncoder().encode(legacyHookDecode(bytes));
  if (latin1toString(bytes.subarray(0, 4)) !== 'PK\x03\x04') return bytes;
  const text = [...(yield* unpack(bytes, /\.(ics|vcf)$/i)).values()].join('\n');
  checkDateFileSize(text.length);
  return new TextEncoder().encode(text);
}

/** The text of a file, or of the calendars and contacts in a zip, with each line in one piece. */
export function* contentOf(bytes: Uint8Array): Sliced<string> {
  const lines = unfoldedLines(yield* inPlainBytes(bytes));
  const unknown = lines.filter((line) => IN_FILES_ENCODING.test(line)).join('\n');
  const encoding = unknown ? (yield* decode(latin1fromString(`${unknown}\n`))).encoding : 'utf-8';
  return (yield* mapSliced(lines, (line) => textOf(line, encoding))).join('\n');
}
