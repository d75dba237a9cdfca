import { groupBy } from '@/utils/collections';
import { foldKey } from '@/utils/text';

import { ONE } from '../quantity';
import { PLURAL_ENDINGS } from './list-words';
import type { ReadLine } from './read-list';
import { type KnownItem, quantityMeant } from '../shopping/suggestion';

/** The names to look up in stock for `completeFromStock`. */
export const namesIn = (read: readonly ReadLine[]): string[] =>
  read.flatMap(({ name, phrase }) => (phrase === null ? [] : [name, phrase]));

/** Whether a typed unit is the item's, but for a plural ending or an abbreviation's dot. */
function isFormOf(typed: string, { unit }: KnownItem): boolean {
  const [shorter, longer] = [typed, unit].map((form) => foldKey(form).replace(/\.$/, '')).sort();
  return !!shorter && PLURAL_ENDINGS.some((ending) => shorter + ending === longer);
}

function withUnitFrom(namesakes: readonly KnownItem[], line: ReadLine): ReadLine {
  const [item, another] = namesakes.filter((known) => line.unit === '' || isFormOf(line.unit, known));
  if (!item || another) return line;
  return {
    ...line,
    unit: item.unit,
    quantity: line.unit ? line.quantity : quantityMeant(line.quantity, item),
  };
}

/**
 * A line with no unit takes that of the one stock item of its name, and "2 cans" go to an item kept by
 * the can. A line that is an item's whole name, as "7 Up" is, holds no amount after all.
 */
export function completeFromStock(read: readonly ReadLine[], stock: readonly KnownItem[]): ReadLine[] {
  const byName = groupBy(stock, ({ name }) => foldKey(name));
  return read.map((typed) => {
    const { phrase } = typed;
    if (phrase === null) return typed;
    const isName = byName.has(foldKey(phrase));
    const line = isName ? { ...typed, name: phrase, quantity: ONE, unit: '', problem: null } : typed;
    return withUnitFrom(byName.get(foldKey(line.name)) ?? [], line);
  });
}
