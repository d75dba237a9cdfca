import { addDays, type Day } from '@/utils/days';
import { memoize } from '@/utils/memoize';

import type { Facts } from '../goods/good';
import { findGood } from '../goods/match';
import type { Language } from '../language';
import { isSmallUnit, ONE, type Quantity } from '../quantity';
import type { Pack, Portion } from './holding';

/** What keeps no longer than this is a fresh good. */
const FRESH_DAYS = 90;
const FROZEN_DAYS = 90;
const THAWED_DAYS = 2;

/** What the catalogue knows of an item. Its unit counts too: tomatoes in cans are not fresh. */
export const factsOf = memoize((name: string, unit: string, language: Language): Facts | null =>
  findGood(unit ? `${name}, ${unit}` : name, language),
);

export const isFresh = (days: number | null): days is number => days !== null && days <= FRESH_DAYS;

export const daysFrozen = (good: Facts | null): number => good?.keeps.frozen ?? FROZEN_DAYS;

export const daysThawed = (good: Facts | null): number =>
  Math.min(good?.keeps.fresh ?? THAWED_DAYS, THAWED_DAYS);

/** How an item keeps: as it did last time in this household, or else as such a good does where it is kept. */
export interface Keeping {
  days: number | null;
  /** It is not used up. */
  durable: boolean;
}

export const keepingOf = (ownDays: number | null, good: Facts | null, inFreezer: boolean): Keeping => ({
  days: ownDays ?? (inFreezer ? daysFrozen(good) : (good?.keeps.fresh ?? null)),
  durable: good?.durable ?? false,
});

/** Once opened, a portion lasts until its date or for so many days, whichever ends first. */
export function opened(portion: Portion, today: Day, days: number): Pack {
  const { expiryDate } = portion;
  const limit = addDays(today, days);
  return expiryDate !== null && expiryDate < limit
    ? { ...portion, expiryDate, openedOn: today }
    : { ...portion, expiryDate: limit, openedOn: today, estimated: false };
}

/** What is usually opened at a time: one of what is counted, and all of what is in grams or millilitres. */
export const amountOpened = ({ quantity }: Portion, unit: string): Quantity =>
  isSmallUnit(unit) || quantity % ONE !== 0 ? quantity : ONE;

/** The parts of a quantity that are worth one tap: one, half and all. */
export function likelyParts(quantity: Quantity, unit: string): Quantity[] {
  const half = quantity % ONE === 0 && quantity > ONE ? Math.floor(quantity / ONE / 2) * ONE : quantity / 2;
  const one = isSmallUnit(unit) ? [] : [Math.min(ONE, quantity)];
  return [...new Set([...one, half, quantity])].filter(Number.isInteger).sort((a, b) => a - b);
}
