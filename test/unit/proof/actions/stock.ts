import { deleteItem, restoreItem } from '@/db/stock/delete-item';
import { amendChange, listHistory } from '@/db/stock/history';
import { listStock } from '@/db/stock/listing';
import { countUse, setFavourite, uncountUse } from '@/db/stock/marks';
import {
  addPack,
  editPortion,
  setItemQuantity,
  stepItem,
  throwOut,
  throwOutPack,
  undoTaking,
} from '@/db/stock/quantities';
import { mergeItem, saveItem } from '@/db/stock/save-item';
import { portionsOf } from '@/domain/stock/holding';
import { blankItem, expiryOf, reasonsFor } from '@/domain/stock/item';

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
    async choose(user) {
      const saved = await user.edited(listItems);
      const others = (await user.home.read(listItems)).filter(({ id }) => id !== saved?.id);
      return itemForm(user, saved, user.pick(others));
    },
    args: ({ draft }) => [draft],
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
    undo: undoTaking,
    everyTapCounts: true,
    choose: async (user) => ({ item: await anItem(user), direction: user.pick([1, -1]) }),
    args: ({ item, direction }) => [item.id, direction],
    effect: stock.step,
  },
  {
    write: setItemQuantity,
    undo: undoTaking,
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
    args: ({ item, pack }) => [item.id, pack.expiryDate],
    effect: stock.throwOutPack,
  },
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
      const change = await user.oneOf(listHistory, ALL, (await anItem(user)).id);
      return { id: change.id, reason: user.pick(reasonsFor(change)), ...user.priced() };
    },
  },
];
