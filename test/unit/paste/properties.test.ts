import fc from 'fast-check';

import { pasteToList } from '@/db/paste/paste';
import { addLines } from '@/db/shopping/add-lines';
import { removeOpenLines } from '@/db/shopping/edit-lines';
import { listLines } from '@/db/shopping/list';
import { readName, readUnit } from '@/domain/field-rules';
import { LANGUAGES } from '@/domain/language';
import { LIMITS } from '@/domain/limits';
import { readList } from '@/domain/paste/read-list';
import { sharedList } from '@/domain/paste/shared-text';
import { itemKey } from '@/domain/stock/item';
import { tidy } from '@/utils/text';

import { writtenIn } from './written-in';
import { runs } from '../../support/property';
import { openShopper } from '../../support/shopper';

const PIECES = [
  ...'  -*•.,;:()/%x×½０２0127两半本盒개、，',
  'Milk',
  '[x]',
  '[ ]',
  '1.250',
  '1,5',
  ' 2 ',
  ' kg',
  ' of ',
  '한 ',
  '🥛',
  ' @',
  '"',
  ' size',
];
const awkward = (maxLength, extra = []) =>
  fc.string({
    maxLength,
    size: 'max',
    unit: fc.oneof(
      { arbitrary: fc.constantFrom(...PIECES, ...extra), weight: 6 },
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    ),
  });

/** What a form would save of these texts. */
const savedBy = (rule, texts) =>
  texts
    .map((typed) => {
      try {
        return rule(typed);
      } catch {
        return null;
      }
    })
    .filter((saved) => saved !== null);

const language = fc.constantFrom(...LANGUAGES);
const line = fc.record({
  name: savedBy(readName, awkward(8)),
  unit: savedBy(readUnit, awkward(3)),
  quantity: fc.oneof(fc.integer({ min: 1, max: 9999 }), fc.integer({ min: 1, max: LIMITS.quantity })),
  status: fc.constantFrom('open', 'bought'),
});
const list = fc.uniqueArray(line, { selector: itemKey, maxLength: 8 });
const sharing = (sender) => ({
  mark: writtenIn(sender, '').marks.decimal,
  boughtTitle: '購入済み',
  timeZone: 'UTC',
});
const goodsOf = (lines) => lines.map(({ name, unit, quantity }) => ({ name, unit, quantity }));

test.each(LANGUAGES)('what is shared in %s reads back the same in any language', (sender) => {
  fc.assert(
    fc.property(list, language, (unsorted, receiver) => {
      const lines = [...unsorted].sort((a, b) => b.status.localeCompare(a.status));
      const read = readList(writtenIn(receiver, sharedList(lines, sharing(sender))));
      expect(goodsOf(read)).toEqual(goodsOf(lines));
      expect(read.map(({ ticked }) => (ticked ? 'bought' : 'open'))).toEqual(
        lines.map(({ status }) => status),
      );
    }),
    runs(150),
  );
});

test('share on one phone then paste on another gives the same list', async () => {
  const [mine, theirs] = [await openShopper(), await openShopper()];
  await fc.assert(
    fc.asyncProperty(list, language, language, async (lines, sender, receiver) => {
      await Promise.all([mine, theirs].map((home) => home.write(removeOpenLines)));
      await mine.write(addLines, lines);
      const text = sharedList(await mine.read(listLines), sharing(sender));
      await theirs.write(pasteToList, writtenIn(receiver, text));
      const listOf = async (home) => new Set(goodsOf(await home.read(listLines)));
      expect(await listOf(theirs)).toEqual(await listOf(mine));
    }),
    runs(60),
  );
});

test('the reader never throws or drops anything, and gives only what can be saved or says why not', () => {
  const substanceOf = (text) => tidy(text).replace(/[\s,;、，；]/g, '');
  fc.assert(
    fc.property(awkward(40, ['\n', '\n', '\n', '\r\n', '\n- ']), language, (text, reader) => {
      const read = readList(writtenIn(reader, text));
      expect(read.length).toBeGreaterThanOrEqual(text.split('\n').filter(tidy).length);
      expect(substanceOf(read.map(({ source }) => source).join(''))).toBe(substanceOf(text));
      for (const { name, unit, quantity } of read.filter(({ problem }) => !problem)) {
        expect([readName(name), readUnit(unit)]).toEqual([name, unit]);
        expect(Number.isInteger(quantity) && quantity >= 0 && quantity <= LIMITS.quantity).toBe(true);
      }
    }),
    runs(1500),
  );
});

test('the reader comes to an end on long repetitive lines, which make patterns backtrack', () => {
  fc.assert(
    fc.property(
      awkward(3),
      awkward(2),
      fc.constantFrom(290, 20_000),
      language,
      (piece, ending, length, reader) => {
        const text = `${''.padEnd(length, piece)}${ending}!`;
        expect(readList(writtenIn(reader, text))).not.toEqual([]);
      },
    ),
    runs(300),
  );
});
