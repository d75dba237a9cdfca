import { importExpenses } from '@/db/csv/import';
import { listEntries } from '@/db/ledger/entries';
import { saveExpense } from '@/db/ledger/expenses';
import { decide, nameOf, sectionsOf } from '@/domain/csv/groups';
import { ALL_ENTRIES } from '@/domain/ledger/entry-filter';
import { previewCsv } from '@/workflows/csv-import';

export const sheet = (...rows) => ['Date,Amount,Note,Category', ...rows].join('\n');
export const reasonsOf = ({ rows }) => rows.map(({ reason }) => reason ?? 'new');

export const preview = (home, text, options?) =>
  previewCsv(home, { name: 'bank.csv', bytes: Buffer.from(text) }, options);
export const commit = (home, previewed) => home.write(importExpenses, previewed, () => {});
export const importText = async (home, text) => commit(home, await preview(home, text));

/** The live entries, the oldest first. */
export const entriesOf = async (home) =>
  (await home.read(listEntries, { limit: 10_000, offset: 0 }, ALL_ENTRIES)).reverse();

export const groupsIn = (previewed, subject = 'payee') =>
  sectionsOf(previewed.rows, subject, previewed).flatMap(({ groups }) => groups);

/** A preview after a decision on each of the groups named. */
export const decided = (previewed, decisions, subject?) =>
  groupsIn(previewed, subject)
    .filter((group) => decisions[nameOf(group)])
    .reduce((current, group) => decide(current, group, decisions[nameOf(group)]), previewed);

export const answered = (previewed, answer) =>
  decide(
    previewed,
    { rows: previewed.rows.filter(({ reason }) => reason === 'similar') },
    { included: answer === 'different' },
  );

export async function record(home, fields) {
  const expense = {
    id: home.services.newId(),
    amount: 280,
    refund: false,
    categoryId: 'transport',
    date: '2027-01-04',
    note: null,
    source: 'manual',
    ...fields,
  };
  await home.write(saveExpense, expense);
  return expense.id;
}
