import { restoreSnapshot } from '@/db/snapshot';
import { deleteItem, restoreItem } from '@/db/stock/delete-item';
import { amendChange, listHistory } from '@/db/stock/history';
import { listStock } from '@/db/stock/listing';
import { countUse, setFavourite, uncountUse } from '@/db/stock/marks';
import { addPack, editPortion } from '@/db/stock/packs';
import {
  finishItem,
  setItemQuantity,
  stepItem,
  throwOut,
  throwOutPack,
  undoTaking,
} from '@/db/stock/quantities';
import { mergeItem, saveItem } from '@/db/stock/save-item';
import { portionsOf } from '@/domain/stock/holding';
import { blankItem, expiryOf, reasonsFor } from '@/domain/stock/item';

import { UPKEEP } from './upkeep';
import * as stock from '../reference/stock';
import { ALL, byId } from '../user';

const listItems = (reader) => listStock(reader, ALL, 'all', { text: '' });
export const anItem = (user) => user.oneOf(listItems);
const anAmountOfIt = async (user) => ({
  item: await anItem(user),
  quantity: user.quantity(),
  id: user.newId(),
});
const aPack = (user) => ({ quantity: user.quantity(), expiryDate: user.maybe(user.day(-3, 12)) });

async function itemForm(user, saved, { name, unit }) {
  const before = saved ?? blankItem(user.newId(), { name, unit });
  const priced = user.priced();
  const quantity = user.pick([before.quantity, user.quantity(), user.quantity()]);
  const date = user.pick([expiryOf(before), null, user.day(-3, 12)]);
  const draft = {
    ...before,
    ...priced,
    name,
    unit,
    quantity,
    expiryDate: before.packs.length > 1 || date === expiryOf(before) ? undefined : date,
    minStock: user.maybe(2000),
    categoryId: user.chance(0.5) ? await user.categoryId('item') : null,
    placeId: user.chance(0.3) ? await user.categoryId('place') : null,
  };
  return { saved, draft };
}

export const STOCK = [
  {
    write: saveItem,
    async choose(user) {
      const saved = await user.edited(listItems);
      return itemForm(user, saved, user.maybe(saved) ?? user.goods());
    },
    args: ({ draft }) => [draft],
    effect: stock.save,
  },
  {
    write: mergeItem,
    undo: restoreSnapshot,
    untilNextWrite: true,
    async choose(user) {
      const saved = await user.edited(listItems);
      const others = (await user.home.read(listItems)).filter(({ id }) => id !== saved?.id);
      return itemForm(user, saved, user.pick(others));
    },
    args: ({ saved, draft }) => [draft, !saved],
    effect: stock.merge,
  },
  { write: deleteItem, undo: restoreItem, odds: 0.3, choose: anItem, args: byId, effect: stock.deleteItem },
  {
    write: countUse,
    undo: uncountUse,
    everyTapCounts: true,
    choose: anItem,
    args: byId,
    effect: stock.countUse,
  },
  {
    write: setFavourite,
    odds: 0.3,
    choose: anItem,
    args: ({ id, favourite }) => [id, !favourite],
    effect: stock.touch,
  },
  {
    write: stepItem,
    undo: restoreSnapshot,
    untilNextWrite: true,
    everyTapCounts: true,
    choose: async (user) => ({ item: await anItem(user), direction: user.pick([1, -1]) }),
    args: ({ item, direction }) => [item.id, direction],
    effect: stock.step,
  },
  {
    write: setItemQuantity,
    undo: restoreSnapshot,
    untilNextWrite: true,
    choose: anAmountOfIt,
    args: ({ item, quantity }) => [item.id, quantity],
    effect: stock.setQuantity,
  },
  {
    write: throwOut,
    undo: undoTaking,
    choose: anAmountOfIt,
    args: ({ item, quantity, id }) => [item.id, quantity, id],
    effect: stock.throwOut,
  },
  {
    write: throwOutPack,
    undo: undoTaking,
    choose: async (user) =>
      user.pick(
        (await user.home.read(listItems)).flatMap((item) => item.packs.map((pack) => ({ item, pack }))),
      ),
    args: ({ item, pack }) => [item.id, pack],
    effect: stock.throwOutPack,
  },
  { write: finishItem, undo: undoTaking, odds: 0.4, choose: anItem, effect: stock.finish },
  {
    write: addPack,
    choose: async (user) => ({ item: await anItem(user), pack: aPack(user), id: user.newId() }),
    args: ({ item, pack, id }) => [item.id, pack, id],
    effect: stock.addPack,
  },
  {
    write: editPortion,
    async choose(user) {
      const item = await anItem(user);
      return { item, before: user.pick(portionsOf(item)), after: aPack(user) };
    },
    args: ({ item, before, after }) => [item.id, before, after],
    effect: stock.editPortion,
  },
  {
    write: amendChange,
    odds: 0.3,
    async choose(user) {
      const item = await anItem(user);
      const byHand = (await user.home.sql('SELECT id FROM stock_changes WHERE taken_packs NOT NULL')).flat();
      const history = await user.home.read(listHistory, ALL, item.id);
      const change = user.pick(history.filter(({ id }) => !byHand.includes(id)));
      // The reference keeps no prices in its history, so this is one that is not the item's.
      const priced = change.amount < 0 && change.price !== item.price ? user.priced() : {};
      return { ...change, reason: user.pick(reasonsFor(change)), ...priced };
    },
  },
  ...UPKEEP,
];
