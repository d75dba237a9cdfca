import type { Day } from '@/utils/days';

import type { Entry } from '../ledger/expense';
import type { Money } from '../money';
import { addTo, type Shares, sharesOf } from './division';
import type { Person } from './person';
import { balancesAfter, type Transfer } from './settle';

/** Money that one person gave another. It is never spending. */
export interface Repayment extends Transfer {
  id: string;
  date: Day;
  note: string | null;
}

export interface Account extends Person {
  /** Above zero, the others owe them this. */
  balance: Money;
}

export interface Balances {
  accounts: Account[];
  /** The payments that would settle everything. */
  plan: Transfer[];
}

/** Something that moved the balances. */
export type Dealing = Entry | Repayment;

export const isRepayment = (dealing: Dealing): dealing is Repayment => 'fromId' in dealing;

export interface Statement extends Balances {
  since: Day;
  /** From that day on, the oldest first. */
  dealings: Dealing[];
}

/** One person's part of a period's spending. */
export interface PersonsShare {
  person: Person;
  total: Money;
  categories: { category: Entry['category']; total: Money }[];
}

/** What it did to each balance. */
export function effectOf(dealing: Dealing): Shares {
  if (isRepayment(dealing)) return balancesAfter(new Map(), [dealing]);
  const { amount, paidBy, division, refund } = dealing;
  if (!paidBy || !division) return new Map();
  const sign = refund ? -1 : 1;
  const effect: Shares = new Map([[paidBy, sign * amount]]);
  sharesOf(amount, division).forEach((share, id) => addTo(effect, id, -sign * share));
  return effect;
}

export const balancesOf = (accounts: readonly Account[]): Shares =>
  new Map(accounts.map(({ id, balance }) => [id, balance]));

/** The balances before the first of a statement's dealings. */
export function broughtForward({ accounts, dealings }: Statement): Shares {
  const balances = balancesOf(accounts);
  for (const dealing of dealings) effectOf(dealing).forEach((amount, id) => addTo(balances, id, -amount));
  return balances;
}
