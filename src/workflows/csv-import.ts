import { BUILT_IN_CATEGORIES, OTHER_INCOME, UNCATEGORIZED } from '@/constants/categories';
import { listCategories } from '@/db/categories';
import { hasImported, listEntriesLike, listFiledNotes, listKnownRows } from '@/db/csv/household';
import type { Database } from '@/db/database';
import { listRules } from '@/db/payees/rules';
import { getSettings } from '@/db/settings';
import type { CategoryDraft } from '@/domain/category';
import { type KnownCategories, MOST_NEW, scopeOf, unknownCategories } from '@/domain/csv/categories';
import { readSource, type Source, type TextChoices } from '@/domain/csv/formats/source';
import { byRules } from '@/domain/csv/groups';
import { digestOf } from '@/domain/csv/identity';
import type { CsvFile, Preview } from '@/domain/csv/preview';
import { type Corrections, readTables } from '@/domain/csv/reading';
import { markRecorded } from '@/domain/csv/recorded';
import { PAIRING_DAYS } from '@/domain/csv/similar';
import { isEntryRow, type PreviewRow, spanOf } from '@/domain/csv/twins';
import { ENTRY_KINDS, type EntryKind } from '@/domain/ledger/expense';
import { CSV_LIMITS } from '@/domain/limits';
import { decimalsOf } from '@/domain/money';
import { payeeOf, withoutNumbers } from '@/domain/payees/payee';
import { withChanges } from '@/domain/payees/rule';
import { RuleError } from '@/domain/rule-error';
import { i18n } from '@/i18n/i18n';
import { builtInNames, categoryIdFor, categoryName } from '@/i18n/names';
import type { PickedFile } from '@/services/files';
import { addDays } from '@/utils/days';
import { memoize } from '@/utils/memoize';
import { mapSliced, type Runner, runnerOf } from '@/utils/slices';

import type { AppContext } from './context';

/** About how often a file's rows are gone through. */
const PASSES = 9;

export interface ReadOptions {
  text?: TextChoices;
  corrections?: Corrections;
  /** The file's cells from an earlier reading, if `text` is as it was then. */
  source?: Source;
  /** Gets a share from 0 to 1 at each pause, and may throw to end the reading. */
  onProgress?(share: number): void;
}

async function knownCategories(database: Database, run: Runner): Promise<Preview['known']> {
  const known = async (scope: EntryKind, fallback: string): Promise<KnownCategories> => {
    const categories = await database.read(listCategories, scope);
    const translated = categories.filter(({ name }) => name === null);
    const names = [
      ...translated.flatMap(({ id }) => builtInNames(id).map((name) => ({ id, name }))),
      ...categories.map((category) => ({ id: category.id, name: categoryName(i18n.t, category) })),
    ];
    const builtIn = BUILT_IN_CATEGORIES.filter((category) => category.scope === scope);
    const byGuess = new Map(builtIn.map(({ id }) => [id, categoryIdFor(id, categories)]));
    return { names, byPayee: new Map(), byGuess, fallback };
  };
  const [expense, income] = [await known('expense', UNCATEGORIZED), await known('income', OTHER_INCOME)];
  const payeeIn = memoize(payeeOf);
  await run(
    mapSliced((await database.read(listFiledNotes)).reverse(), ([note, categoryId, earned]) => {
      const { key } = payeeIn(withoutNumbers(note));
      if (key) (earned ? income : expense).byPayee.set(key, categoryId);
    }),
  );
  return { expense, income };
}

async function heldAgainstLedger(
  database: Database,
  run: Runner,
  { rows, decimals, own }: Pick<Preview, 'rows' | 'decimals' | 'own'>,
): Promise<PreviewRow[]> {
  const read = rows.filter(isEntryRow);
  if (read.length === 0) return rows;
  const [first, last] = spanOf(read);
  const [from, to] = [addDays(first, -PAIRING_DAYS), addDays(last, PAIRING_DAYS)];
  const digests = new Map<PreviewRow, string>();
  if (await database.read(hasImported)) {
    await run(mapSliced(read, (row) => digests.set(row, digestOf(row.line, row.expense))));
  }
  const known = await database.read(listKnownRows, from, to, [...digests.values()]);
  const amounts = [...new Set(read.map(({ expense }) => expense.amount))];
  const entries = await database.read(listEntriesLike, from, to, amounts);
  return run(markRecorded({ rows, digests, own }, { known, entries, decimals }));
}

function newCategoriesIn({
  id,
  rows,
  known,
  own,
}: Pick<Preview, 'id' | 'rows' | 'known' | 'own'>): CategoryDraft[] {
  const filed = rows
    .filter(isEntryRow)
    .filter(({ reason, expense }) => expense.category && (!reason || reason === 'similar'));
  const drafts = ENTRY_KINDS.flatMap((scope) => {
    const expenses = filed.map(({ expense }) => expense).filter(({ kind }) => scopeOf(kind) === scope);
    return unknownCategories(expenses, known[scope]).map((name) => ({ name, scope, icon: 'label' }));
  });
  return drafts.length > MOST_NEW && !own
    ? []
    : drafts.map((draft, index) => ({ ...draft, id: `${id}-${index}` }));
}

/** Reads a file in slices and holds it against the ledger. Nothing is written. */
export async function previewCsv(
  { database, services }: AppContext,
  file: CsvFile,
  { text = {}, corrections = {}, onProgress, ...earlier }: ReadOptions = {},
): Promise<Preview> {
  const run = runnerOf((passes) => onProgress?.(Math.min(passes / PASSES, passes / (passes + 1))));
  const { currency } = await database.read(getSettings);
  const source = earlier.source ?? (await run(readSource(file.bytes, text)));
  const reading = await run(readTables(source, currency, corrections));
  const { own } = reading;
  const decimals = decimalsOf(currency);

  const rules = await database.read(listRules);
  const treatments = withChanges(own ? [] : rules.filter(({ treatment }) => treatment), []);
  const ruled =
    treatments.size > 0
      ? await run(mapSliced(reading.rows, (row) => byRules(row, treatments)))
      : reading.rows;
  const rows = await heldAgainstLedger(database, run, { rows: ruled, decimals, own });
  const known = await knownCategories(database, run);
  const id = services.newId();
  return {
    ...reading,
    ...{ id, file, source, text, corrections, rows, decimals, known, rules },
    newCategories: newCategoriesIn({ id, rows, known, own }),
    // A bank's dozens of categories are seldom wanted, but our own export must come back whole.
    addsCategories: own,
    decisions: new Map(),
    ruleChanges: [],
  };
}

/** Previews a file that was picked, or opened from another app. */
export async function openCsv(app: AppContext, picked: PickedFile, options?: ReadOptions): Promise<Preview> {
  if (picked.size > CSV_LIMITS.megabytes * 2 ** 20) {
    throw new RuleError('csv.refusals.tooLarge', { values: { limit: CSV_LIMITS.megabytes } });
  }
  return previewCsv(app, { name: picked.name, bytes: await picked.bytes() }, options);
}
