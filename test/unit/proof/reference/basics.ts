// The reference is the household as plain data, kept by the rules alone. It imports nothing of the app's.
// A change that offers Undo returns the function that takes it back.

export const MOST_QUANTITY = 1e9;
export const MOST_MONEY = 1e11;
const DAY_MS = 86_400_000;

export const emptyReference = () => ({
  began: '2027-01-08',
  decimals: 2,
  lookAheadDays: 3,
  items: [],
  open: [],
  bought: [],
  /** By note, since the app makes up some of the ids. */
  expenses: {},
  deletedCategories: [],
  budgets: {},
  bills: {},
  people: {},
  repayments: {},
  jars: { nest_egg: { goal: null }, reward: { goal: null } },
  moves: [],
  cravings: {},
  chores: {},
  dates: {},
  notes: {},
  repairs: {},
  pieces: {},
  outfits: {},
});

export class Refusal extends Error {}

export function refuseIf(condition) {
  if (condition) throw new Refusal();
}

let lastSerial = 0;
export const serial = () => ++lastSerial;

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const without = (list, one) => list.filter((other) => other !== one);

/** Deletes a record. Its Undo yields to one that was saved in its place. */
export function remove(ref, kind, id) {
  const record = ref[kind][id];
  delete ref[kind][id];
  return () => void (ref[kind][id] ??= record);
}

export const plusDays = (day, count) => new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const daysFrom = (first, day) => (Date.parse(day) - Date.parse(first)) / DAY_MS;

/** Months are numbered from year 0. */
export const monthNumber = (day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;

/** A day that the month lacks falls on its last. */
export function dayIn(month, day) {
  const year = Math.floor(month / 12);
  const instant = Math.min(Date.UTC(year, month % 12, day), Date.UTC(year, (month % 12) + 1, 0));
  return new Date(instant).toISOString().slice(0, 10);
}

export const keyOf = ({ name, unit }) => `${name}|${unit}`.normalize('NFKC').toLowerCase();

export const rowsOf = (records, cells) =>
  Object.entries(records).map(([id, record]) => [id, ...cells(record)]);
