import type { Day } from '@/utils/days';

import type { CategoryDraft } from '../category';
import type { EntryKind } from '../ledger/expense';
import type { Money } from '../money';
import { filerOf, type KnownCategories, scopeOf } from './categories';
import { type FilingRule, type RuleChange, withChanges } from '../payees/rule';
import type { Source, TextChoices } from './formats/source';
import type { Corrections, Reading } from './reading';
import { type EntryRow, isEntryRow, type PreviewRow } from './twins';
import type { Kind } from './verdicts';

export interface CsvFile {
  name: string;
  bytes: Uint8Array;
}

/** The user's word on a row. */
export interface Decision {
  included?: boolean;
  kind?: Kind;
  /** Its category, for as long as it is of that kind. */
  categories?: Partial<Record<EntryKind, string>>;
}

/** A file as it would be imported. */
export interface Preview extends Reading {
  /** Every record that the import makes has an id that begins with this one. */
  id: string;
  file: CsvFile;
  source: Source;
  /** What the user has corrected of how it is read. */
  text: TextChoices;
  corrections: Corrections;
  rows: PreviewRow[];
  decimals: number;
  known: Record<EntryKind, KnownCategories>;
  rules: FilingRule[];
  newCategories: CategoryDraft[];
  addsCategories: boolean;
  decisions: ReadonlyMap<PreviewRow, Decision>;
  /** What the decisions on whole groups add to the rules. */
  ruleChanges: RuleChange[];
}

type Decided = Pick<Preview, 'decisions'>;

export const isIncluded = ({ decisions }: Decided, row: PreviewRow): row is EntryRow =>
  isEntryRow(row) && (decisions.get(row)?.included ?? !row.reason);

export const kindIn = ({ decisions }: Decided, row: EntryRow): Kind =>
  decisions.get(row)?.kind ?? row.expense.kind;

/** A row that is left out and that an import notes all the same, so that the next file leaves it out too. */
export function isNoted({ decisions }: Decided, row: PreviewRow): boolean {
  const included = decisions.get(row)?.included;
  if (row.twin && row.reason !== 'similar') return !!row.pairs && !included;
  return included === false;
}

/** An entry that was pending, and posted with another amount. */
export interface Posting {
  id: string;
  from: Money;
  to: Money;
}

const postingOf = ({ twin, expense }: EntryRow): Posting[] =>
  twin?.expenseId && twin.known?.pending && Math.abs(twin.signed) !== expense.amount
    ? [{ id: twin.expenseId, from: Math.abs(twin.signed), to: expense.amount }]
    : [];

export const postingsIn = (preview: Pick<Preview, 'rows' | 'decisions'>): Posting[] =>
  preview.rows
    .filter((row) => isNoted(preview, row))
    .filter(isEntryRow)
    .flatMap(postingOf);

/** What a file's rows are filed by before the user has decided anything. */
export type Filing = Pick<Preview, 'known' | 'rules' | 'own'>;

/** Gives each row its category. */
export function categoriesIn(preview: Filing & Partial<Preview>): (row: EntryRow) => string {
  const { known, newCategories = [], addsCategories, decisions = new Map<PreviewRow, Decision>() } = preview;
  const rules = withChanges(preview.rules, preview.ruleChanges ?? []);
  const filerFor = (scope: EntryKind): ReturnType<typeof filerOf> => {
    const added = newCategories.filter((category) => addsCategories && category.scope === scope);
    return filerOf(scope, { ...known[scope], names: [...known[scope].names, ...added] }, rules, preview.own);
  };
  const filers = { expense: filerFor('expense'), income: filerFor('income') };
  return (row) => {
    const scope = scopeOf(kindIn({ decisions }, row));
    return decisions.get(row)?.categories?.[scope] ?? filers[scope](row.expense);
  };
}

/** What an import would add. */
export interface Tally {
  /** Refunds are among them, and are taken off the total. */
  expenses: number;
  total: Money;
  incomes: number;
  income: Money;
  span: [first: Day, last: Day] | null;
  leftOut: number;
  /** Similar rows that the user has yet to call the same or different. */
  unanswered: number;
  /** Rows that the file left in doubt and the user has not touched, and those that could not be read. */
  unsure: number;
  noted: number;
}

const isUnsure = ({ reason, doubtful }: PreviewRow): boolean =>
  reason ? reason === 'unclear' || reason === 'unreadable' : !!doubtful;

export function tallyOf(preview: Pick<Preview, 'rows' | 'decisions'>): Tally {
  const tally: Tally = {
    expenses: 0,
    total: 0,
    incomes: 0,
    income: 0,
    span: null,
    leftOut: 0,
    unanswered: 0,
    unsure: 0,
    noted: 0,
  };
  preview.rows.forEach((row) => {
    if (row.reason === 'similar' && preview.decisions.get(row)?.included === undefined)
      return tally.unanswered++;
    if (isUnsure(row) && !preview.decisions.has(row)) tally.unsure++;
    if (!isIncluded(preview, row)) {
      tally.noted += Number(isNoted(preview, row));
      return tally.leftOut++;
    }
    const { amount, date } = row.expense;
    const kind = kindIn(preview, row);
    tally[kind === 'income' ? 'incomes' : 'expenses']++;
    tally[kind === 'income' ? 'income' : 'total'] += kind === 'refund' ? -amount : amount;
    tally.span ??= [date, date];
    if (date < tally.span[0]) tally.span[0] = date;
    if (date > tally.span[1]) tally.span[1] = date;
  });
  return tally;
}
