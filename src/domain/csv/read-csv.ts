import { truncate } from '@/utils/text';

import { decimalsOf } from '../money';
import type { Column } from './columns';
import { decode } from './decode';
import { type Layout, type Question, survey } from './layout';
import type { Separator } from './lines';
import { type ReadRow, readRows } from './rows';
import { tableOf } from './table';

/** Everything that the reader decides about a file. */
export interface Choices extends Layout {
  encoding: string;
  separator: Separator;
}

export interface Reading {
  choices: Choices;
  /** While there is one, there are no rows. */
  question: Question | undefined;
  columns: Column[];
  likelyAmounts: Column[];
  /** How the text begins, by which a wrong encoding or separator can be seen. */
  opening: string;
  rows: ReadRow[];
}

const OPENING_LENGTH = 400;

/** Reads a file of expenses from any bank, app or sheet. It throws only a `RuleError`, to refuse the file. */
export function readCsv(bytes: Uint8Array, currency: string, corrections: Partial<Choices> = {}): Reading {
  const { text, encoding } = decode(bytes, corrections.encoding);
  const table = tableOf(text, corrections.separator);
  const found = survey(table, decimalsOf(currency), corrections);
  return {
    choices: { ...found.layout, encoding, separator: table.separator },
    question: found.question,
    columns: found.columns,
    likelyAmounts: found.likelyAmounts,
    opening: truncate(
      text
        .trim()
        .slice(0, 2 * OPENING_LENGTH)
        .replace(/[\r\n]+/g, '\n'),
      OPENING_LENGTH,
    ),
    rows: readRows(table, found, currency),
  };
}
