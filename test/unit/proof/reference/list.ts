import { keyOf, MOST_QUANTITY, refuseIf, serial, sum, without } from './basics';
import { buy, itemChangedBy, quantityOf, takeBack } from './lots';

const canBeListed = (quantity) => quantity > 0 && quantity <= MOST_QUANTITY;
const lineOf = (ref, key) => ref.open.find((line) => line.key === key);

function pull(ref, named) {
  const line = lineOf(ref, keyOf(named));
  ref.open = without(ref.open, line);
  return line;
}

/** One open line a key: two that meet become a new one. */
function relist(ref, { id, key, quantity }) {
  const listed = lineOf(ref, key);
  if (listed) Object.assign(listed, { id: serial(), quantity: listed.quantity + quantity });
  else ref.open.push({ id, key, quantity });
  refuseIf(lineOf(ref, key).quantity > MOST_QUANTITY);
}

/** Undo takes back the difference, and never removes a line that was there before. */
function change(ref, key, quantityAfter) {
  const before = lineOf(ref, key)?.quantity ?? 0;
  const more = quantityAfter(before) - before;
  if (more === 0) return () => {};
  relist(ref, { id: serial(), key, quantity: more });
  const { id } = lineOf(ref, key);
  return () => {
    const line = ref.open.find((other) => other.id === id);
    if (before === 0) ref.open = without(ref.open, line);
    else if (line) line.quantity = canBeListed(line.quantity - more) ? line.quantity - more : before;
  };
}

const changing = (combine) => (ref, wanted) => {
  const keyed = wanted.map((goods) => [goods.key ?? keyOf(goods), goods.quantity]);
  const undos = [...new Map(keyed).keys()].map((key) =>
    change(ref, key, (listed) =>
      combine(listed, sum(keyed.map(([other, more]) => (other === key ? more : 0)))),
    ),
  );
  return () => undos.forEach((undo) => undo());
};

export const add = changing((listed, quantity) => listed + quantity);
export const addMissing = changing((listed, quantity) => listed || quantity);
export const set = changing((_, quantity) => quantity);

export const lowItems = (ref) =>
  ref.items.filter((item) => item.minStock !== null && quantityOf(item) <= item.minStock);

function enoughOf(item) {
  const [step, lacking] = [item.key.endsWith('|g') ? 50_000 : 1000, item.minStock - quantityOf(item)];
  return lacking < step ? step : lacking + step;
}

export const addAllLow = (ref) =>
  addMissing(
    ref,
    lowItems(ref).map((item) => ({
      key: item.key,
      quantity: enoughOf(item),
    })),
  );

export const edit = (ref, { line, changes }) =>
  relist(ref, { ...pull(ref, line), key: keyOf(changes), quantity: changes.quantity });

export function followItem(ref, from, to) {
  const line = pull(ref, from);
  if (line) relist(ref, { ...line, key: keyOf(to) });
}

export function step(ref, { line: named, by }) {
  const line = lineOf(ref, keyOf(named));
  if (canBeListed(line.quantity + by)) line.quantity += by;
}

function close(ref, lines) {
  ref.open = ref.open.filter((line) => !lines.includes(line));
  return () => void ref.open.push(...lines.filter(({ key }) => !lineOf(ref, key)));
}

export const clear = (ref) => close(ref, ref.open);
export const removeLine = (ref, named) => close(ref, [lineOf(ref, keyOf(named))]);

export function untick(ref, { id }) {
  const line = ref.bought.find(({ lineId }) => lineId === id);
  if (!line) return;
  const { key } = itemChangedBy(ref, line.change) ?? line;
  ref.bought = without(ref.bought, line);
  takeBack(ref, line);
  relist(ref, { ...line, key });
}

export function tick(ref, named) {
  const line = pull(ref, named);
  ref.bought.push({ ...line, ...buy(ref, { ...named, quantity: line.quantity }), lineId: named.id });
  return () => untick(ref, named);
}

export function receive(ref, delivered) {
  const purchases = delivered.map((goods) => buy(ref, goods));
  const undos = delivered.map((goods) => {
    const line = lineOf(ref, keyOf(goods));
    if (line?.quantity > goods.quantity) return change(ref, line.key, (listed) => listed - goods.quantity);
    return close(ref, line ? [line] : []);
  });
  return () => {
    purchases.forEach((purchase) => takeBack(ref, purchase));
    undos.forEach((undo) => undo());
  };
}
