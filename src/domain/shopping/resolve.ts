import { bestOf, groupBy, sumOf } from '@/utils/collections';
import { foldKey } from '@/utils/text';

import { singularUnit } from '../paste/singular-unit';
import { unitKeyOf } from '../paste/units';
import { isSmallUnit, ONE, type Quantity } from '../quantity';
import { found } from '../rule-error';
import { joinedNotes, type NewLine } from './line';
import { type KnownItem, type OpenLine, quantityMeant, type Resolved } from './resolved';
import { itemKey, type Named } from '../stock/item';

/** What the household has under the names in question. */
export interface Knowledge {
  /** The last bought first. */
  items: KnownItem[];
  open: OpenLine[];
  /** Equal for two ways of writing a name. */
  keyOf(name: string): string;
  /** Whether it is bought by the piece as well as by weight or packet, as apples and eggs are. */
  isSoldLoose(name: string): boolean;
  /** Where a name goes that has no filed item or line. */
  categoryOf(name: string, unit?: string): string | null;
}

/** One name and unit: an item, an open line, both, or something new. */
interface Thing extends Named {
  item: KnownItem | null;
  listed: OpenLine | null;
  /** Listed and wanted so far. */
  quantity: Quantity;
}

/** Fewer grams or millilitres than this are more likely pieces: "500 g tomatoes" and "6 tomatoes" are two lines. */
const FEWEST_GRAMS = 20 * ONE;

const PIECES = ['', 'pc'];
const WEIGHTS = ['kg', 'lb', 'pfund', 'livre', '斤', '근'];

function thingsIn({ items, open }: Knowledge): Thing[] {
  const things = new Map<string, Thing>();
  for (const item of items)
    things.set(itemKey(item), { name: item.name, unit: item.unit, item, listed: null, quantity: 0 });
  for (const listed of open) {
    const { name, unit, quantity } = listed;
    things.set(itemKey(listed), {
      name,
      unit,
      quantity,
      listed,
      item: things.get(itemKey(listed))?.item ?? null,
    });
  }
  return [...things.values()];
}

/** "7 Up" holds no amount, and "Tea (mint)" no note, if that is what an item or a line is called. */
function withWholeName<Wanted extends NewLine>(line: Wanted, names: Set<string>): Wanted {
  const { name, note, phrase } = line;
  if (phrase && phrase !== name && names.has(foldKey(phrase))) {
    return { ...line, name: phrase, quantity: ONE, unit: '', omits: 'amount', note: null, shop: undefined };
  }
  return phrase && note && names.has(foldKey(`${name} (${note})`))
    ? { ...line, name: `${name} (${note})`, note: null }
    : line;
}

/** "3 apples" are not 3 kg, nor "6 eggs" six boxes. "Apples 3" may well be, and "2 spinach" are two bags. */
function countsPieces({ name, quantity, omits, phrase }: NewLine, unit: string): boolean {
  const key = unitKeyOf(unit);
  if (omits !== 'unit' || !phrase || phrase.startsWith(name) || PIECES.includes(key)) return false;
  return WEIGHTS.includes(key) || quantity > 2 * ONE || /s\b/.test(name);
}

/** Which of the things of its name a line means. */
function thingMeant(line: NewLine, namesakes: readonly Thing[], keepsBlank: boolean): Thing | undefined {
  const same = namesakes.find((thing) => itemKey(thing) === itemKey(line));
  if (line.exact || (same && !line.omits)) return same;

  const isPieces = line.omits !== 'amount' && line.quantity < FEWEST_GRAMS;
  const fitting = namesakes.filter(({ unit, item }) =>
    line.unit || (keepsBlank && !line.omits)
      ? unitKeyOf(unit) === unitKeyOf(line.unit)
      : item || !(isPieces && isSmallUnit(unit)),
  );
  const preferences: ((thing: Thing) => boolean)[] = [
    ({ quantity }) => quantity > 0,
    ({ item }) => !!item?.lastBought,
    ({ item, unit }) => !item?.lastBought && unit === '',
  ];
  // A plain "milk" on the list says nothing of a unit, so "2 L milk" is more of it.
  const isVague = ({ item, unit, quantity }: Thing): boolean =>
    !keepsBlank && !item && unit === '' && quantity === ONE;
  return preferences.reduce((left, prefers) => bestOf(left, prefers), fitting)[0] ?? namesakes.find(isVague);
}

function joined<Wanted extends NewLine>(
  thing: Thing,
  parts: Wanted[],
  knowledge: Knowledge,
): Resolved<Wanted> {
  const { name, unit, item, listed } = thing;
  const packed = { unit, lastQuantity: item?.lastQuantity ?? null, packSize: item?.packSize ?? null };
  const isAmountGiven = parts.some(({ omits }) => omits !== 'amount');
  // Beside "500 g flour", a plain "flour" is no further gram.
  const isCovered = isSmallUnit(unit) && isAmountGiven;
  const quantityOf = (part: Wanted): Quantity => {
    if (part.unit !== '') return part.quantity;
    return part.omits === 'amount' && isCovered ? 0 : quantityMeant(part, packed);
  };
  const first = found(parts[0]);
  return {
    ...first,
    ...(!first.exact && { name, unit }),
    quantity: sumOf(parts, quantityOf),
    omits: isAmountGiven ? undefined : 'amount',
    note: joinedNotes(parts.map(({ note }) => note)),
    shop: parts.find(({ shop }) => shop !== undefined)?.shop,
    parts,
    item,
    listed,
    usual: {
      categoryId: item?.categoryId ?? listed?.categoryId ?? knowledge.categoryOf(name, unit),
      shop: item?.shop ?? listed?.shop ?? item?.comingShop ?? null,
    },
  };
}

/**
 * Makes one thing one line and one item. Each name and unit becomes that of the open line or the item
 * that it means, and those that mean the same are summed, unless `groupOf` keeps them apart.
 */
export function resolve<Wanted extends NewLine>(
  wanted: readonly Wanted[],
  knowledge: Knowledge,
  groupOf: (line: Wanted) => string = () => '',
): Resolved<Wanted>[] {
  const known = thingsIn(knowledge);
  const names = new Set(known.map(({ name }) => foldKey(name)));
  const keyOf = ({ name }: Named): string => knowledge.keyOf(name);
  const byKey = groupBy(known, keyOf);
  const lines = wanted.map((line) => withWholeName(line, names));
  // A shared list that has both "Milk 2 L" and "Milk 3" means two things by them.
  const keepBlank = new Set(
    [...groupBy(lines, keyOf)]
      .filter(([, same]) => same.some(({ unit }) => unit) && same.some(({ unit, omits }) => !unit && !omits))
      .map(([key]) => key),
  );

  const meant = lines.map((line) => {
    const key = keyOf(line);
    const namesakes = byKey.get(key) ?? [];
    const candidates = namesakes.filter(
      ({ unit }) => !(countsPieces(line, unit) && knowledge.isSoldLoose(line.name)),
    );
    let thing = thingMeant(line, candidates, keepBlank.has(key));
    if (!thing) {
      thing = { name: line.name, unit: line.unit, item: null, listed: null, quantity: 0 };
      byKey.set(key, [...namesakes, thing]);
    }
    // Until there is an item, "1 can" may still become "3 cans". A symbol such as kg has no plural.
    const isPlural =
      thing.unit.length > 2 &&
      singularUnit(line.unit) !== line.unit &&
      singularUnit(thing.unit) === thing.unit;
    if (!thing.item && (thing.unit === '' || isPlural)) thing.unit = line.unit;
    thing.quantity += line.quantity;
    return { line, thing };
  });
  return [...groupBy(meant, ({ line, thing }) => `${itemKey(thing)}\n${groupOf(line)}`).values()].map(
    (same) =>
      joined(
        found(same[0]).thing,
        same.map(({ line }) => line),
        knowledge,
      ),
  );
}
