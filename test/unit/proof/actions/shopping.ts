import { addTypedLine, pasteToList, pasteToStock, receiveBought, undoDelivery } from '@/db/paste/paste';
import { addLines, addMissingLines, undoListChange } from '@/db/shopping/add-lines';
import { dismissOffer, restoreOffer } from '@/db/shopping/buy-again';
import { editLine, removeLine, removeOpenLines, stepLine } from '@/db/shopping/edit-lines';
import { listLines } from '@/db/shopping/list';
import { tickLine, untickLine } from '@/db/shopping/ticks';
import { finishTrip } from '@/db/shopping/trips';
import { addAllLow } from '@/db/stock/restock';
import { undoStocktake } from '@/db/stock/stocktake';

import { anItem } from './stock';
import { writtenIn } from '../../paste/written-in';
import * as list from '../reference/list';
import { count } from '../reference/stock';
import { byId, nothing } from '../user';

const anOpenLine = (user) => user.oneOf(listLines, 'open');
const aBasket = (user) => user.basket().map((goods) => ({ ...goods, id: user.newId() }));

const lineForm = async (user) => ({
  ...user.goods(),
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
    choose: (user) => user.basket().map((goods) => (user.chance(0.2) ? { ...goods, quantity: 0 } : goods)),
    args: (basket) => [textOf(basket)],
    effect: count,
  },
  {
    write: receiveBought,
    undo: undoDelivery,
    odds: 0.5,
    choose: aBasket,
    args: (basket) => [basket[0].id, textOf(basket, '- [x]')],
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
    write: finishTrip,
    odds: 0.4,
    async choose(user) {
      const [priced, expiryDate] = [user.priced(), user.maybe(user.day(0, 12))];
      const lines = user.someOf(await user.home.read(listLines, 'bought')).map(({ id }) => ({
        id,
        expiryDate,
        ...(user.chance(0.8) ? priced : { price: null, priceQuantity: null }),
      }));
      const receipt = user.chance(0.3) ? user.amount() : null;
      const expense = { categoryId: await user.categoryId(), note: user.text(), receipt };
      return { date: user.day(), lines, expense: user.chance(0.8) ? expense : null };
    },
    effect: list.finishTrip,
  },
  {
    write: dismissOffer,
    undo: restoreOffer,
    odds: 0.2,
    choose: async (user) => ({ itemId: (await anItem(user)).id, daysSince: user.int(1, 30) }),
  },
];
