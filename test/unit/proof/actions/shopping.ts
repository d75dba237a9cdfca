import { receiveBought, undoDelivery } from '@/db/paste/delivery';
import { addTypedLine, pasteToList, pasteToStock } from '@/db/paste/paste';
import { addLines, addMissingLines, undoListChange } from '@/db/shopping/add-lines';
import { dismissOffer, restoreOffer } from '@/db/shopping/bought-before';
import { editLine, removeLine, removeOpenLines, stepLine } from '@/db/shopping/edit-lines';
import { listLines } from '@/db/shopping/list';
import { listToRepeat, repeatLastTrip } from '@/db/shopping/repeat';
import { tickLine, untickLine } from '@/db/shopping/ticks';
import { addAllLow } from '@/db/stock/restock';
import { undoStocktake } from '@/db/stock/stocktake';

import { anItem } from './stock';
import { writtenIn } from '../../paste/written-in';
import { keyOf } from '../reference/basics';
import * as list from '../reference/list';
import { count } from '../reference/stock';
import { byId, nothing } from '../user';

const anOpenLine = (user) => user.oneOf(listLines, 'open');

/** Leaves out what would take or give a missing unit, which is a matter for the tests of resolving. */
async function unmistakable(user, basket) {
  const listed = (await user.home.read(listLines, 'open')).map(keyOf);
  return basket.filter((goods) => goods.unit && !listed.includes(keyOf({ ...goods, unit: '' })));
}

const aBasket = async (user) =>
  user.someOf(await unmistakable(user, user.basket())).map((goods) => ({ ...goods, id: user.newId() }));

const lineForm = async (user) => ({
  ...user.pick(await unmistakable(user, user.basket())),
  ...user.priced(),
  categoryId: user.chance(0.5) ? await user.categoryId('item') : null,
});

const textOf = (basket, mark = '-') =>
  writtenIn(
    'en',
    basket.map(({ name, quantity, unit }) => `${mark} ${name} ${quantity / 1000} ${unit}`.trim()).join('\n'),
  );

export const SHOPPING = [
  {
    write: addLines,
    undo: undoListChange,
    choose: async (user) => [{ ...(await lineForm(user)), lineId: user.newId() }],
    effect: list.add,
  },
  {
    write: addTypedLine,
    undo: undoListChange,
    choose: aBasket,
    args: (basket) => [basket[0].id, textOf(basket)],
    effect: list.add,
  },
  { write: addMissingLines, undo: undoListChange, odds: 0.3, choose: aBasket, effect: list.addMissing },
  { write: addAllLow, undo: undoListChange, odds: 0.3, args: () => [{ text: '' }], effect: list.addAllLow },
  {
    write: pasteToList,
    undo: undoListChange,
    choose: aBasket,
    args: (basket) => [textOf(basket)],
    effect: list.set,
  },
  {
    write: pasteToStock,
    undo: undoStocktake,
    choose: async (user) =>
      (await aBasket(user)).map((goods) => (user.chance(0.2) ? { ...goods, quantity: 0 } : goods)),
    args: (basket) => [textOf(basket)],
    effect: count,
  },
  {
    write: receiveBought,
    undo: undoDelivery,
    odds: 0.5,
    choose: aBasket,
    args: (basket) => [basket[0].id, textOf(basket, '- [x]'), true],
    effect: list.receive,
  },
  {
    write: editLine,
    choose: async (user) => ({ line: await anOpenLine(user), changes: await lineForm(user) }),
    args: ({ line, changes }) => [line.id, changes],
    effect: list.edit,
  },
  {
    write: stepLine,
    everyTapCounts: true,
    choose: async (user) => ({ line: await anOpenLine(user), by: user.pick([1000, -1000]) }),
    args: ({ line, by }) => [line.id, by],
    effect: list.step,
  },
  {
    write: removeLine,
    undo: undoListChange,
    odds: 0.5,
    choose: anOpenLine,
    args: byId,
    effect: list.removeLine,
  },
  { write: removeOpenLines, undo: undoListChange, odds: 0.2, args: nothing, effect: list.clear },
  {
    write: tickLine,
    undo: (writer, { id }) => untickLine(writer, id),
    choose: anOpenLine,
    args: byId,
    effect: list.tick,
  },
  {
    write: untickLine,
    endsUndo: true,
    odds: 0.5,
    choose: (user) => user.oneOf(listLines, 'bought'),
    args: byId,
    effect: list.untick,
  },
  {
    write: repeatLastTrip,
    undo: undoListChange,
    odds: 0.3,
    async choose(user) {
      const wanted = await user.home.read(listToRepeat);
      const isPlain = (await unmistakable(user, wanted)).length === wanted.length;
      return user.pick(isPlain && wanted.length > 0 ? [wanted] : []);
    },
    args: nothing,
    effect: list.addMissing,
  },
  {
    write: dismissOffer,
    undo: restoreOffer,
    odds: 0.2,
    choose: async (user) => ({ itemId: (await anItem(user)).id, daysSince: user.int(1, 30) }),
  },
];
