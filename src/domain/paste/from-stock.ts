import { groupBy } from '@/utils/collections';
import { foldKey } from '@/utils/text';

import { ONE } from '../quantity';
import type { ReadLine } from './read-list';
import { type KnownItem, quantityMeant } from '../shopping/suggestion';

/** The names to look up in stock for `completeFromStock`. */
export const namesIn = (read: readonly ReadLine[]): string[] =>
  read.flatMap(({ name, phrase }) => (phrase === null ? [] : [name, phrase]));

/**
 * A line with no unit takes that of the one stock item of its name. A line that is an item's whole
 * name, as "7 Up" is, was not an amount after all.
 */
export function completeFromStock(read: readonly ReadLine[], stock: readonly KnownItem[]): ReadLine[] {
  const byName = groupBy(stock, ({ name }) => foldKey(name));
  return read.map((typed) => {
    const { phrase } = typed;
    if (phrase === null) return typed;
    const isName = byName.has(foldKey(phrase));
    const line = isName ? { ...typed, name: phrase, quantity: ONE, unit: '', problem: null } : typed;
    const [item, another] = byName.get(foldKey(line.name)) ?? [];
    if (!item || another || line.unit !== '') return line;
    return { ...line, unit: item.unit, quantity: quantityMeant(line.quantity, item) };
  });
}
