import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';

// ical.js gives up a whole file at one bad line, and does not know vCard 2.1. So each entry is cut out and
// handed to it alone, with only the lines that matter. Until then a character stands for a byte, because a
// line may be folded inside a letter, and may name an encoding of its own.

/** A file's lines, each in one piece. */
export const unfolded = (bytes: Uint8Array): string =>
  latin1toString(bytes)
    .replace(/^\xef\xbb\xbf/gm, '')
    .replace(/\r+\n?/g, '\n')
    .replace(/^[^:\n]*QUOTED-PRINTABLE(?:.*=\n(?!END:))+/gim, (line) => line.replaceAll('=\n', ''))
    .replace(/\n[ \t]/g, '');

/** Each entry of the kinds given, such as `VEVENT|VTODO`. One that was cut off lacks its END. */
export const blocksOf = (content: string, kinds: string): string[] =>
  `\n${content}`
    .split(new RegExp(`\\n(?=BEGIN:(?:${kinds})\\s)`, 'i'))
    .slice(1)
    .map((rest) => rest.replace(new RegExp(`(\\nEND:(?:${kinds}))[^]*`, 'i'), '$1'));

function decoded(line: string): string {
  const [head = ''] = line.split(':', 1);
  const bytes = /QUOTED-PRINTABLE/i.test(head)
    ? head +
      line
        .slice(head.length)
        .replace(/=([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    : line;
  const charset = /CHARSET="?([\w-]+)/i.exec(head)?.[1] ?? 'utf-8';
  return (
    legacyHookDecode(latin1fromString(bytes), charset)
      .replace(/[\0\r\n]/g, ' ')
      // vCard 2.1 has parameters with no name.
      .replace(/^[^:"]*:/, (start) => start.replace(/;[^=;:]*(?=[;:])/g, ''))
      .trimEnd()
  );
}

/** An entry's lines that start as wanted, as text. */
export const linesOf = (block: string, wanted: RegExp): string =>
  block
    .split('\n')
    .filter((line) => wanted.test(line))
    .map(decoded)
    .join('\n');

/** The value of one line, to name an entry that cannot be read. */
export const glimpseOf = (block: string, name: string): string =>
  legacyHookDecode(
    latin1fromString(new RegExp(`^${name}(?:;[^:\\n]*)?:(.*)`, 'im').exec(block)?.[1] ?? ''),
    'utf-8',
  );
