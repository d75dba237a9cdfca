import { keyOf, plusDays, refuseIf, without } from './basics';
import { followItem } from './list';
import {
  adjust,
  buy,
  itemNamed,
  lotOf,
  lower,
  newItem,
  noteChange,
  packsOf,
  put,
  quantityOf,
  take,
  takeBack,
  UNDATED,
  undoable,
} from './lots';

function countOne(ref, { quantity, ...named }) {
  const item = itemNamed(ref, named);
  const more = quantity - (item ? quantityOf(item) : 0);
  if (item && more <= 0) return lower(ref, item, -more);
  const purchase = buy(ref, { ...named, quantity: more });
  return () => takeBack(ref, purchase);
}

export const setQuantity = undoable((ref, { item, quantity }) => adjust(ref, itemNamed(ref, item), quantity));

export function step(ref, { item, direction }) {
  const quantity = quantityOf(itemNamed(ref, item)) + direction * (item.unit === 'g' ? 50_000 : 1000);
  return setQuantity(ref, { item, quantity: Math.max(0, quantity) });
}

export const throwOut = (ref, { item, quantity }) => lower(ref, itemNamed(ref, item), quantity);

export const throwOutPack = (ref, { item, pack }) =>
  lower(ref, itemNamed(ref, item), pack.quantity, [lotOf(pack)]);

export const finish = (ref, item) => lower(ref, itemNamed(ref, item), Infinity);

export function addPack(ref, { item: named, pack }) {
  const item = itemNamed(ref, named);
  put(item, pack.quantity, lotOf(pack));
  noteChange(item);
}

export function editPortion(ref, { item: named, before, after }) {
  const item = Object.assign(itemNamed(ref, named), { touched: true });
  refuseIf(!before.expiryDate && after.quantity > before.quantity);
  const taken = take(item, (before.expiryDate ? before : after).quantity, [lotOf(before)]);
  const estimated = before.estimated && after.expiryDate === before.expiryDate;
  put(item, after.quantity, lotOf({ ...before, ...after, estimated }));
  if (quantityOf(taken) !== after.quantity) noteChange(item);
}

export const move = undoable((ref, { item: named, from, to }) => {
  const item = Object.assign(itemNamed(ref, named), { touched: true });
  refuseIf(to.quantity > from.quantity);
  take(item, to.quantity, [lotOf(from)]);
  put(item, to.quantity, lotOf(to));
});

export function open(ref, { item, from, quantity, days }) {
  const limit = plusDays(ref.today, days);
  const dated = from.expiryDate && from.expiryDate < limit ? from : { expiryDate: limit };
  return move(ref, { item, from, to: { ...dated, quantity, openedOn: ref.today } });
}

/** What is gone leaves. What is still there loses any estimate that it has outlived. */
export function answer(ref, answers) {
  for (const { named, gone } of answers) {
    const item = itemNamed(ref, named);
    for (const portion of gone) take(item, portion.quantity, [lotOf(portion)]);
    const outlived = packsOf(item).filter((lot) => lot.endsWith(' 1') && lot < ref.today);
    if (gone.length > 0) noteChange(item);
    else put(item, quantityOf(take(item, Infinity, outlived)));
  }
}

export function count(ref, counted) {
  const falls = ({ quantity, ...named }) => quantity < quantityOf(itemNamed(ref, named) ?? { lots: {} });
  const risesFirst = [...counted].sort((a, b) => falls(a) - falls(b));
  const undos = risesFirst.map((goods) => countOne(ref, goods));
  return () => undos.forEach((undo) => undo());
}

/** A new date in the form covers the whole quantity, unless the old one covered only a part. */
function fillIn(ref, item, { quantity, expiryDate, minStock, price, usageCount, ...named }) {
  const wasPart = UNDATED in item.lots && packsOf(item).length > 0;
  adjust(ref, item, quantity);
  if (expiryDate !== undefined) {
    refuseIf(expiryDate && quantity === 0);
    const [lot] = packsOf(item);
    const dated = take(item, Infinity, wasPart && lot ? [lot] : undefined);
    put(item, quantityOf(dated), lotOf({ expiryDate, openedOn: lot?.split(' ')[1] }));
  }
  return Object.assign(item, { key: keyOf(named), minStock, price, usageCount, touched: true });
}

export function save(ref, { saved, draft }) {
  const [item, namesake] = [saved && itemNamed(ref, saved), itemNamed(ref, draft)];
  if (namesake && namesake !== item) return;
  const filled = fillIn(ref, item ?? newItem(ref, draft), draft);
  if (saved) followItem(ref, saved, draft);
  else filled.byHand = {};
}

export const merge = undoable((ref, { saved, draft }) => {
  const other = itemNamed(ref, draft);
  ref.items = without(ref.items, other);
  save(ref, { saved, draft });
  const item = itemNamed(ref, draft);
  for (const [date, quantity] of Object.entries(other.lots)) put(item, quantity, date);
  item.history.push(...other.history);
  item.byHand = {};
  item.id = other.id;
  item.minStock = other.minStock ?? item.minStock;
  item.price = other.price ?? item.price;
  item.usageCount += other.usageCount;
});

export const touch = (ref, named) => void (itemNamed(ref, named).touched = true);

export function countUse(ref, named) {
  touch(ref, named);
  itemNamed(ref, named).usageCount++;
  const { id, usageCount } = itemNamed(ref, named);
  return () => {
    const item = ref.items.find((other) => other.id === id);
    if (item?.usageCount === usageCount) item.usageCount--;
  };
}

export function deleteItem(ref, named) {
  const item = itemNamed(ref, named);
  ref.items = without(ref.items, item);
  return () => {
    refuseIf(itemNamed(ref, named));
    ref.items.push(item);
  };
}
