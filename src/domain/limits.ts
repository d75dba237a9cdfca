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

/** For a file to import. A workbook is a packed file, and has a second limit for what it unpacks to. */
export const CSV_LIMITS = {
  megabytes: 50,
  unpackedMegabytes: 50,
  /** For a file that a library has to go through in one step. */
  wholeMegabytes: 10,
  rows: 200_000,
  columns: 100,
} as const;
