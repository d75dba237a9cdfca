import type { Day } from '@/utils/days';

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
  balance: Money;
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
  /** The far end of a move between jars. */
  otherJar: Pick<Jar, 'kind' | 'name'> | null;
  /** Whether the ledger holds a live expense for it. */
  recorded: boolean;
  /** Made by a change of currency. */
  correction: boolean;
}

/** What a jar still lacks. 0 when its goal is reached or it has none. */
export const lackOf = ({ goal, balance }: Jar): Money => Math.max(0, (goal ?? 0) - balance);

export const isRewardSpent = ({
  jarId,
  amount,
  otherJar,
}: Pick<Move, 'jarId' | 'amount' | 'otherJar'>): boolean =>
  jarId === REWARD_FUND_ID && amount < 0 && otherJar === null;
