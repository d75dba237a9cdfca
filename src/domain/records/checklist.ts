import { tidy } from '@/utils/text';

// A checklist is only text: `- [ ] passports`, and `- [x] passports` once ticked.

/** Keyboards for Chinese and Japanese type the wide forms. */
const BOX = /^(\s*(?:[-–*+•－ー]\s*)?[[［])([ 　xXｘ✓✔]?)([\]］])(?!\()/;
const BULLET = /^(\s*)(?:[-–*]\s+|[•・·]\s*)(?=\S)/;
const EMPTY_BOX = '- [ ] ';

export interface NoteLine {
  /** Its place among all the lines of the body. */
  index: number;
  text: string;
  /** Null if it has no box. */
  ticked: boolean | null;
}

/** A line's words, without its bullet or box. */
export const wordsIn = (line: string): string => tidy(line.replace(BOX.test(line) ? BOX : BULLET, ''));

/** The lines that have words. In a wishlist, each has a box whether or not one is written. */
export const noteLinesOf = (body: string, allBoxed: boolean): NoteLine[] =>
  body.split('\n').flatMap((line, index) => {
    const [text, mark] = [wordsIn(line), BOX.exec(line)?.[2]];
    return text === ''
      ? []
      : { index, text, ticked: mark === undefined && !allBoxed ? null : !!mark?.trim() };
  });

const boxed = (line: string): string =>
  BOX.test(line) ? line : line.replace(BULLET, '$1').replace(/^\s*/, `$&${EMPTY_BOX}`);

/** Ticks or unticks lines. One that no longer reads as it did is left alone. */
export function withTicks(
  body: string,
  chosen: readonly Pick<NoteLine, 'index' | 'text'>[],
  ticked: boolean,
): string {
  const lines = body.split('\n');
  for (const { index, text } of chosen) {
    const line = lines[index] ?? '';
    if (wordsIn(line) === text) lines[index] = boxed(line).replace(BOX, `$1${ticked ? 'x' : ' '}$3`);
  }
  return lines.join('\n');
}

export const tickedLinesOf = (body: string): NoteLine[] =>
  noteLinesOf(body, false).filter(({ ticked }) => ticked);

export interface Edit {
  body: string;
  caret: number;
}

/**
 * Gives a box to each selected line or, with nothing selected, to the lines around the caret, as far as a blank
 * line or a heading with a colon. If they all have one, a new line with a box follows.
 */
export function withBoxes(body: string, { start, end }: { start: number; end: number }): Edit {
  const lines = body.split('\n');
  const lineAt = (place: number): number => body.slice(0, place).split('\n').length - 1;
  const isItem = (index: number): boolean => /[^\s:：]\s*$/.test(lines[index] ?? '');
  let [first, last] = [lineAt(start), lineAt(end)];
  if (start === end && isItem(first)) {
    while (isItem(first - 1)) first--;
    while (isItem(last + 1)) last++;
  }

  const chosen = lines.slice(first, last + 1);
  const changed = chosen.map((line, index) =>
    isItem(first + index) || (start === end && line.trim() === '') ? boxed(line) : line,
  );
  if (changed.join() === chosen.join()) changed.push(EMPTY_BOX);
  const head = [...lines.slice(0, first), ...changed].join('\n');
  return { body: [head, ...lines.slice(last + 1)].join('\n'), caret: head.length };
}

/** What Enter does in a checklist: the new line gets a box, and on an empty box the list ends. Null for any other typing. */
export function afterEnter({ body, caret }: Edit, typed: string): Edit | null {
  const [head, tail] = [body.slice(0, caret), body.slice(caret)];
  const line = head.slice(head.lastIndexOf('\n') + 1);
  if (!BOX.test(line) || typed !== `${head}\n${tail}`) return null;
  const isEmpty = wordsIn(line + tail.split('\n', 1)[0]) === '';
  const start = isEmpty ? head.slice(0, -line.length) : `${head}\n${EMPTY_BOX}`;
  return { body: start + tail, caret: start.length };
}
