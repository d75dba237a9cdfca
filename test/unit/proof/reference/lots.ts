import { keyOf, MOST_QUANTITY, refuseIf, serial, sum, without } from './basics';

// An item's stock is its lots: a quantity for each kind of pack. Its history is a serial for each change.

/** Sorts after every date. */
export const UNDATED = 'undated';

export const lotOf = ({ expiryDate, openedOn = null, estimated = false }) =>
  expiryDate ? `${expiryDate} ${openedOn ?? 'sealed'} ${Number(estimated)}` : UNDATED;

export const quantityOf = ({ lots }) => sum(Object.values(lots));
export const packsOf = ({ lots }) => without(Object.keys(lots), UNDATED).sort();
export const datesOf = (item) => packsOf(item).map((lot) => lot.slice(0, 10));
export const itemNamed = (ref, named) => ref.items.find(({ key }) => key === keyOf(named));
export const itemChangedBy = (ref, change) => ref.items.find(({ history }) => history.includes(change));

export function newItem(ref, named) {
  const blank = {
    lots: {},
    history: [],
    byHand: {},
    minStock: null,
    price: null,
    usageCount: 0,
    touched: false,
  };
  ref.items.push({ ...blank, id: serial(), key: keyOf(named) });
  return ref.items.at(-1);
}

export function put(item, quantity, date?) {
  if (quantity > 0) item.lots[date ?? UNDATED] = (item.lots[date ?? UNDATED] ?? 0) + quantity;
  refuseIf(quantityOf(item) > MOST_QUANTITY);
}

/** Takes as much as there is, from the earliest lot unless given another order. */
export function take(item, wanted, dates = Object.keys(item.lots).sort()) {
  const taken = { lots: {} };
  for (const date of dates) {
    const part = Math.min(item.lots[date] ?? 0, wanted - quantityOf(taken));
    put(taken, part, date);
    item.lots[date] -= part;
    if (!item.lots[date]) delete item.lots[date];
  }
  return taken;
}

export function noteChange(item) {
  item.history.push(serial());
  return item.history.at(-1);
}

/** Undo puts what left on top of whatever is there by then. */
export function lower(ref, item, amount, dates?) {
  const taken = take(item, amount, dates);
  const change = quantityOf(taken) > 0 && noteChange(item);
  return () => {
    const holder = itemChangedBy(ref, change);
    if (!holder) return;
    for (const [date, quantity] of Object.entries(taken.lots)) put(holder, quantity, date);
    holder.history = without(holder.history, change);
  };
}

export function buy(ref, goods) {
  const item = itemNamed(ref, goods) ?? newItem(ref, goods);
  put(item, goods.quantity);
  return { change: noteChange(item), quantity: goods.quantity };
}

/** Down to 0 at most. The item goes too if nothing else ever happened to it. */
export function takeBack(ref, { change, quantity }) {
  const item = itemChangedBy(ref, change);
  if (!item) return;
  if (quantity > quantityOf(item)) noteChange(item);
  take(item, quantity, Object.keys(item.lots).sort().reverse());
  item.history = without(item.history, change);
  if (!item.touched && item.history.length === 0) ref.items = without(ref.items, item);
}

/** A move against today's last move by hand takes that back first. */
export function adjust(ref, item, quantity) {
  for (;;) {
    const change = Math.max(...item.history);
    const last = item.byHand[change];
    const against = last?.day === ref.today && last.amount * (quantity - quantityOf(item)) < 0;
    if (!against || last.amount > quantityOf(item)) break;
    item.history = without(item.history, change);
    take(item, Math.max(0, last.amount), Object.keys(item.lots).sort().reverse());
    for (const [lot, part] of Object.entries(last.lots)) put(item, part, lot);
  }
  const amount = quantity - quantityOf(item);
  const { lots } = take(item, Math.max(0, -amount));
  put(item, amount);
  if (amount !== 0) item.byHand[noteChange(item)] = { day: ref.today, amount, lots };
}

/** For a change whose Undo lasts only until the next, and so simply puts everything back. */
export const undoable = (change) => (ref, choice) => {
  const { items, open, bought } = ref;
  const before = JSON.stringify({ items, open, bought });
  const undoRest = change(ref, choice);
  return () => {
    Object.assign(ref, JSON.parse(before));
    undoRest?.();
  };
};
