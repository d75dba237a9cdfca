import { keyOf, refuseIf, without } from './basics';
import { followItem } from './list';
import {
  buy,
  datesOf,
  itemNamed,
  lower,
  newItem,
  noteChange,
  put,
  quantityOf,
  take,
  takeBack,
  UNDATED,
} from './lots';

export function setQuantity(ref, { item: named, quantity }) {
  const item = itemNamed(ref, named);
  const more = quantity - (item ? quantityOf(item) : 0);
  if (item && more <= 0) return lower(ref, item, -more);
  const purchase = buy(ref, { ...named, quantity: more });
  return () => takeBack(ref, purchase);
}

export function step(ref, { item, direction }) {
  const quantity = quantityOf(itemNamed(ref, item)) + direction * (item.unit === 'g' ? 50_000 : 1000);
  return setQuantity(ref, { item, quantity: Math.max(0, quantity) });
}

export const throwOut = (ref, { item, quantity }) => lower(ref, itemNamed(ref, item), quantity);

export const throwOutPack = (ref, { item, pack }) =>
  lower(ref, itemNamed(ref, item), Infinity, [pack.expiryDate]);

export function addPack(ref, { item: named, pack }) {
  const item = itemNamed(ref, named);
  put(item, pack.quantity, pack.expiryDate);
  noteChange(item);
}

export function editPortion(ref, { item: named, before, after }) {
  const item = Object.assign(itemNamed(ref, named), { touched: true });
  refuseIf(!before.expiryDate && after.quantity > before.quantity);
  take(item, (before.expiryDate ? before : after).quantity, [before.expiryDate ?? UNDATED]);
  put(item, after.quantity, after.expiryDate);
}

export function count(ref, counted) {
  const falls = ({ quantity, ...named }) => quantity < quantityOf(itemNamed(ref, named) ?? { lots: {} });
  const risesFirst = [...counted].sort((a, b) => falls(a) - falls(b));
  const undos = risesFirst.map((item) => setQuantity(ref, { item, quantity: item.quantity }));
  return () => undos.forEach((undo) => undo());
}

/** A new date in the form covers the whole quantity, unless the old one covered only a part. */
function fillIn(item, { quantity, expiryDate, minStock, price, usageCount, ...named }) {
  const [date] = datesOf(item);
  const wasPart = UNDATED in item.lots;
  take(item, Math.max(0, quantityOf(item) - quantity));
  put(item, quantity - quantityOf(item));
  if (expiryDate !== undefined) {
    refuseIf(expiryDate && quantity === 0);
    put(item, quantityOf(take(item, Infinity, wasPart && item.lots[date] ? [date] : undefined)), expiryDate);
  }
  return Object.assign(item, { key: keyOf(named), minStock, price, usageCount, touched: true });
}

export function save(ref, { saved, draft }) {
  const [item, namesake] = [saved && itemNamed(ref, saved), itemNamed(ref, draft)];
  if (namesake && namesake !== item) return;
  fillIn(item ?? newItem(ref, draft), draft);
  if (saved) followItem(ref, saved, draft);
}

export function merge(ref, { saved, draft }) {
  const other = itemNamed(ref, draft);
  ref.items = without(ref.items, other);
  save(ref, { saved, draft });
  const item = itemNamed(ref, draft);
  for (const [date, quantity] of Object.entries(other.lots)) put(item, quantity, date);
  item.history.push(...other.history);
  item.minStock ??= other.minStock;
  item.price ??= other.price;
  item.usageCount += other.usageCount;
}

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
