import { listCategories } from '@/db/categories';
import { listCategoriesByNote, listRecorded } from '@/db/csv/import';
import type { Reader } from '@/db/database';
import { getSettings } from '@/db/settings';
import { type KnownCategories, unknownCategories } from '@/domain/csv/categories';
import { type CsvFile, type Preview, spanOf } from '@/domain/csv/preview';
import { type Choices, readCsv } from '@/domain/csv/read-csv';
import { markRecorded, PAIRING_DAYS } from '@/domain/csv/recorded';
import { isOurExport } from '@/domain/csv/write-csv';
import { CSV_LIMITS } from '@/domain/limits';
import { decimalsOf } from '@/domain/money';
import { RuleError } from '@/domain/rule-error';
import { i18n } from '@/i18n/i18n';
import { builtInNames, categoryName } from '@/i18n/names';
import { addDays } from '@/utils/days';

import type { AppContext } from './context';

async function knownCategories(reader: Reader): Promise<KnownCategories> {
  const categories = await listCategories(reader, 'expense');
  const translated = categories.filter(({ name }) => name === null);
  const names = [
    ...translated.flatMap(({ id }) => builtInNames(id).map((name) => ({ id, name }))),
    ...categories.map((category) => ({ id: category.id, name: categoryName(i18n.t, category) })),
  ];
  return { names, byNote: await listCategoriesByNote(reader) };
}

/** Reads a file and holds it against the ledger. Nothing is written. */
export async function previewCsv(
  { database, services }: AppContext,
  file: CsvFile,
  corrections: Partial<Choices>,
): Promise<Preview> {
  const { currency } = await database.read(getSettings);
  const reading = readCsv(file.bytes, currency, corrections);
  const read = reading.rows.flatMap(({ expense }) => expense ?? []);
  const [first, last] = spanOf(read) ?? [];
  const recorded =
    first && last
      ? await database.read(listRecorded, addDays(first, -PAIRING_DAYS), addDays(last, PAIRING_DAYS))
      : [];
  const known = await database.read(knownCategories);
  const id = services.newId();
  return {
    ...reading,
    id,
    file,
    corrections,
    known,
    rows: markRecorded(reading.rows, recorded, decimalsOf(currency)),
    newCategories: unknownCategories(read, known).map((name, index) => ({
      id: `${id}-${index}`,
      name,
      scope: 'expense',
      icon: 'pricetag',
    })),
    // A bank's dozens of categories are seldom wanted, but our own export must come back whole.
    addsCategories: isOurExport(reading.choices),
    included: new Set(),
  };
}

/** Lets the user pick a file, and previews it. Null on a cancel. */
export async function chooseCsv(app: AppContext): Promise<Preview | null> {
  const picked = await app.services.files.pick();
  if (!picked) return null;
  if (picked.size > CSV_LIMITS.megabytes * 2 ** 20) {
    throw new RuleError('csv.refusals.tooLarge', { values: { limit: CSV_LIMITS.megabytes } });
  }
  return previewCsv(app, { name: picked.name, bytes: await picked.bytes() }, {});
}
