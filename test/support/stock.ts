import { listHistory } from '@/db/stock/history';
import { getListedItem, listStock } from '@/db/stock/listing';
import { addPurchases } from '@/db/stock/purchases';
import { saveItem } from '@/db/stock/save-item';
import { blankItem, expiryOf } from '@/domain/stock/item';

import { openHousehold } from './household';

const EVERYTHING = { limit: 10_000, offset: 0 };

/** A filled-in item form. Its id is its name unless given. */
export const itemDraft = (name, unit, quantity, fields = {}) => ({
  ...blankItem(name, { name, unit }),
  quantity,
  expiryDate: null,
  ...fields,
});

/** A household with short ways to fill and read its stock. */
export async function openPantry(options?) {
  const home = await openHousehold(options);
  const item = (id) => home.read(getListedItem, id);
  const list = (filter = 'all', search = {}) =>
    home.read(listStock, EVERYTHING, filter, { text: '', ...search });
  const edited = async (id, changes) => {
    const saved = await item(id);
    return { ...saved, expiryDate: expiryOf(saved), ...changes };
  };
  return {
    ...home,
    item,
    list,
    edited,
    add: (...draft) => home.write(saveItem, itemDraft(...draft)),
    edit: async (id, changes) => home.write(saveItem, await edited(id, changes)),
    buy: (id, name, unit, quantity, priced = {}) =>
      home.write(addPurchases, [{ id, name, unit, quantity, ...priced }]),
    names: async (...view) => (await list(...view)).map(({ name }) => name),
    history: async (id) =>
      (await home.read(listHistory, EVERYTHING, id)).map(({ reason, amount }) => [reason, amount]),
  };
}
