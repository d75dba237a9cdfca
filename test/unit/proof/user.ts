import { listCategories } from '@/db/categories';

import { keyOf, MOST_MONEY, MOST_QUANTITY, plusDays } from './reference/basics';

export const ALL = { limit: 10_000, offset: 0 };

// Few names, each in several spellings, so that records keep meeting.
const NAMES = ['Milk', 'milk', 'Äpfel', 'äpfel', 'ﾐﾙｸ', 'ミルク', 'Rice'];
const UNITS = ['L', 'ℓ', 'g', ''];

/** The screen offers nothing to do this to. */
export class NothingToChoose extends Error {}

/** Someone who chooses at random from what the screens show. One seed always makes the same choices. */
export function userOf(home, seed) {
  let state = seed;
  const random = () => {
    state = (state + 0x9e3779b9) | 0;
    const mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    return (Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97) >>> 0) / 2 ** 32;
  };
  const chance = (odds) => random() < odds;
  const int = (min, max) => min + Math.floor(random() * (max - min + 1));
  const pick = (options) => {
    if (options.length === 0) throw new NothingToChoose();
    return options[int(0, options.length - 1)];
  };
  const oneOf = async (query, ...args) => pick(await home.read(query, ...args));
  const today = () => new Date(home.clock.now()).toISOString().slice(0, 10);
  const quantity = () => (chance(0.02) ? MOST_QUANTITY : pick([100, 350, 1000, 1000, 2000, 3000, 75_000]));
  const goods = () => ({ name: pick(NAMES), unit: pick(UNITS), quantity: quantity() });

  return {
    home,
    chance,
    int,
    pick,
    oneOf,
    today,
    quantity,
    goods,
    newId: home.services.newId,
    maybe: (value) => (chance(0.6) ? value : null),
    /** At least one. */
    someOf: (options) => [...new Set([pick(options), ...options.filter(() => chance(0.5))])].slice(0, 4),
    /** The record that a form edits, or null when it adds one. */
    edited: async (query, ...args) => (chance(0.4) ? oneOf(query, ...args) : null),
    day: (from = -40, to = 5) => plusDays(today(), int(from, to)),
    text: () => `Text ${int(0, 1e9).toString(36)}`,
    price: () => int(1, 20_000),
    amount: () => (chance(0.01) ? MOST_MONEY : int(1, pick([200, 20_000]))),
    basket: () => [...new Map([goods(), goods(), goods()].map((one) => [keyOf(one), one])).values()],
    priced: () =>
      chance(0.6)
        ? { price: int(1, 900), priceQuantity: pick([1, 500, 1000]) }
        : { price: null, priceQuantity: null },
    categoryId: async (scope = 'expense') => (await oneOf(listCategories, scope)).id,
  };
}

export const byId = ({ id }) => [id];
export const nothing = () => [];
