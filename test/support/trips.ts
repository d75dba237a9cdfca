import { finishTrip, listTripLines } from '@/db/shopping/trips';
import { listItemsInDoubt } from '@/db/stock/check';
import { fieldRules } from '@/domain/field-rules';
import { tripDayOf } from '@/domain/shopping/trip';
import { tripOf, tripSchema } from '@/domain/shopping/trip-form';
import { factsOf, keepingOf } from '@/domain/stock/keeping';
import { probablyGone } from '@/domain/stock/probably-gone';

import { openShopper } from './shopper';

const rules = fieldRules({ decimal: '.', group: ',' }, 2, ({ key }) => key);

const goodOf = ({ name, unit }) => factsOf(name, unit, 'en');
const keeping = (item) => keepingOf(item.shelfLife, goodOf(item), item.placeId === 'freezer');

/** A household that finishes its trips through the form, with the catalogue of goods. */
export async function openTripper() {
  const home = await openShopper();

  /** Saves Finish trip as it opens, but for what is `typed`. Its `edits` and `gone` go by name. */
  async function save({ usualDates = false, lineTotals = false, edits = {}, gone = {}, ...typed } = {}) {
    const lines = (await home.read(listTripLines)).map((line) => ({
      ...line,
      keeping: keeping(line.item),
      usualPlaceId: goodOf(line)?.place ?? null,
    }));
    const read = tripSchema(rules).parse({
      ...{ date: tripDayOf(lines), shop: '', receipt: '', note: '', categoryId: 'groceries' },
      ...{ recordsExpense: true, clearsOverdue: true, photos: [], ...typed },
      edits: Object.fromEntries(lines.map(({ id, name }) => [id, edits[name]])),
      gone: Object.fromEntries(lines.map(({ itemId, name }) => [itemId, gone[name]])),
    });
    return home.write(finishTrip, tripOf(read, { lines, overdue: [], usualDates }, { rules, lineTotals }));
  }

  async function shopOn(day, basket, typed?) {
    home.clock.set(day);
    for (const line of basket) await home.buy(...line);
    return save(typed);
  }

  /** What the quick check asks about on a day. */
  async function doubtsOn(day) {
    home.clock.set(day);
    return (await home.read(listItemsInDoubt))
      .map((item) => ({ item, portions: probablyGone(item, keeping(item), day, false) }))
      .filter(({ portions }) => portions.length > 0);
  }

  return { ...home, save, shopOn, doubtsOn };
}
