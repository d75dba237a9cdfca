import { type Day, dayOfMonth, monthOf, monthsBetween } from '@/utils/days';

import type { Money } from '../money';

export const JAR_KINDS = ['goal', 'nest_egg', 'reward'] as const;

/** The household has exactly one of each, under these ids. */
export const NEST_EGG_ID = 'nest_egg';
export const REWARD_FUND_ID = 'reward';

export interface Jar {
  id: string;
  kind: (typeof JAR_KINDS)[number];
  /** Null on the nest egg and the reward fund, whose names are translated. */
  name: string | null;
  goal: Money | null;
  /** The day by which the goal is to be reached. */
  targetDate: Day | null;
  /** Of the moves whose day has come. */
  balance: Money;
  /** What the moves dated after today add to that, or take from it. */
  planned: Money;
}

/** What the user says about a goal jar. */
export interface JarDetails {
  id: string;
  name: string;
  goal: Money | null;
  targetDate?: Day | null;
}

/** What the user says about a move. */
export interface MoveDetails {
  id: string;
  jarId: string;
  /** Negative for a withdrawal. */
  amount: Money;
  date: Day;
  note: string | null;
}

export interface Move extends MoveDetails {
  craving: { id: string; name: string } | null;
  /** Set on both halves of a move between jars. */
  transferId: string | null;
  /** The far end of that, unless it was deleted. */
  otherJar: Pick<Jar, 'kind' | 'name'> | null;
  /** What the ledger holds for it. Only a treat from format 1 can differ from that. */
  recorded: Money | null;
  /** Made by a change of currency. */
  correction: boolean;
}

/** What a jar still lacks. 0 when its goal is reached or it has none. */
export const lackOf = ({ goal, balance }: Jar): Money => Math.max(0, (goal ?? 0) - balance);

/** What a jar holds today and has not promised to a later move. */
export const uncommittedIn = ({ balance, planned }: Jar): Money => balance + Math.min(0, planned);

/**
 * What must go in each month to reach the goal by its date, rounded up. A part of a month counts as
 * one. Null if nothing is lacking, or there is no date or it has passed.
 */
export function monthlyNeedOf(jar: Jar, today: Day): Money | null {
  const { targetDate } = jar;
  if (targetDate === null || targetDate < today || lackOf(jar) === 0) return null;
  const whole = monthsBetween(monthOf(today), monthOf(targetDate));
  const months = dayOfMonth(targetDate) > dayOfMonth(today) ? whole + 1 : whole;
  return Math.ceil(lackOf(jar) / Math.max(1, months));
}

export const isRewardSpent = ({
  jarId,
  amount,
  transferId,
}: Pick<Move, 'jarId' | 'amount' | 'transferId'>): boolean =>
  jarId === REWARD_FUND_ID && amount < 0 && transferId === null;
