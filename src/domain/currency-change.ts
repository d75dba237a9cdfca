import type { Money } from './money';

/** What a change of currency would do. Face values are kept, and nothing is converted. */
export interface CurrencyChange {
  from: string;
  to: string;
  /** How many amounts lose decimals. */
  rounded: number;
  /** A few of the household's amounts, in minor units of each currency: rounded ones, if there are any. */
  examples: { before: Money; after: Money }[];
  /** How many jars rounding would take below zero. */
  correctedJars: number;
  /** Whether more decimals would take an amount past the limit. */
  tooLarge: boolean;
}
