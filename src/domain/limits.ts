/** Forms, readers and the schema all take their limits from here. Lengths are in code points. */
export const LIMITS = {
  /** Minor units. */
  amount: 100_000_000_000,
  /** Thousandths: a million units. */
  quantity: 1_000_000_000,
  name: 80,
  unit: 24,
  /** The short note on an expense or a jar move. */
  memo: 500,
  noteBody: 20_000,
  tag: 40,
  tags: 20,
} as const;

export const CSV_LIMITS = { megabytes: 5, rows: 100_000 } as const;
