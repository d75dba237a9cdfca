// ical.js gives up a whole file at one bad line, and does not know vCard 2.1. So each entry is cut out and
// handed to it alone, with only the lines that matter.

/** Each entry of the kinds given, such as `VEVENT|VTODO`. One that was cut off lacks its END. */
export const blocksOf = (content: string, kinds: string): string[] =>
  `\n${content}`
    .split(new RegExp(`\\n(?=BEGIN:(?:${kinds})\\s)`, 'i'))
    .slice(1)
    .map((rest) => rest.replace(new RegExp(`(\\nEND:(?:${kinds}))[^]*`, 'i'), '$1'));

/** An entry's lines that start as wanted, without vCard 2.1's parameters that have no name. */
export const linesOf = (block: string, wanted: RegExp): string =>
  block
    .split('\n')
    .filter((line) => wanted.test(line))
    .map((line) => line.replace(/^[^:"]*:/, (start) => start.replace(/;[^=;:]*(?=[;:])/g, '')).trimEnd())
    .join('\n');

/** The value of one line, to name an entry that cannot be read. */
export const glimpseOf = (block: string, name: string): string =>
  new RegExp(`^${name}(?:;[^:\\n]*)?:(.*)`, 'im').exec(block)?.[1] ?? '';
