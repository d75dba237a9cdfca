import { listCategories } from '@/db/categories';
import { listAllExpenses, listAllItems } from '@/db/csv/export';
import type { Reader } from '@/db/database';
import { getSettings } from '@/db/settings';
import { CATEGORY_SCOPES } from '@/domain/category';
import { writeCsv } from '@/domain/csv/write-csv';
import { type MessageKey, RuleError } from '@/domain/rule-error';
import { expiryOf } from '@/domain/stock/item';
import { type Format, formatFor } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import { categoryName } from '@/i18n/names';

import type { AppContext } from './context';

interface Words {
  format: Format;
  /** A category's or a place's. */
  nameOf(id: string | null): string | undefined;
}

type Columns<Row> = [heading: MessageKey, cell: (row: Row, words: Words) => string | null | undefined][];

async function shareTable<Row>(
  { database, services }: AppContext,
  subject: string,
  query: (reader: Reader) => Promise<Row[]>,
  columns: Columns<Row>,
): Promise<void> {
  const names = new Map<string | null, string>();
  const { rows, settings, today } = await database.read(async (reader) => {
    for (const scope of CATEGORY_SCOPES) {
      for (const category of await listCategories(reader, scope))
        names.set(category.id, categoryName(i18n.t, category));
    }
    return { rows: await query(reader), settings: await getSettings(reader), today: reader.today };
  });
  if (rows.length === 0) throw new RuleError('csv.export.nothing');

  const words: Words = {
    format: formatFor(settings, services.locale(), today),
    nameOf: (id) => names.get(id),
  };
  const header = columns.map(([heading]) => i18n.t(heading));
  const cells = rows.map((row) => columns.map(([, cell]) => cell(row, words) ?? ''));
  await services.sharing.shareFile({
    name: `cubbybook-${subject}-${today}.csv`,
    mimeType: 'text/csv',
    text: writeCsv([header, ...cells], words.format.marks.decimal),
  });
}

/** `isOurExport` knows this file by the order of its columns. */
export const exportExpenses = (app: AppContext): Promise<void> =>
  shareTable(app, 'expenses', listAllExpenses, [
    ['fields.date', ({ date }) => date],
    ['csv.export.type', ({ refund }) => i18n.t(refund ? 'csv.export.refund' : 'csv.export.expense')],
    ['fields.amount', ({ amount }, { format }) => format.typedMoney(amount)],
    ['csv.export.currency', (_, { format }) => format.currency],
    ['fields.category', ({ categoryId }, { nameOf }) => nameOf(categoryId)],
    ['fields.note', ({ note }) => note],
  ]);

export const exportStock = (app: AppContext): Promise<void> =>
  shareTable(app, 'stock', listAllItems, [
    ['fields.name', ({ name }) => name],
    ['fields.quantity', ({ quantity }, { format }) => format.quantity(quantity)],
    ['fields.unit', ({ unit }) => unit],
    ['fields.category', ({ categoryId }, { nameOf }) => nameOf(categoryId)],
    ['fields.place', ({ placeId }, { nameOf }) => nameOf(placeId)],
    ['csv.export.minimum', ({ minStock }, { format }) => format.quantity(minStock)],
    ['csv.export.expiry', expiryOf],
    ['csv.export.purchased', ({ purchaseDate }) => purchaseDate],
    ['fields.price', ({ price }, { format }) => format.typedMoney(price)],
    ['csv.export.priceQuantity', ({ priceQuantity }, { format }) => format.quantity(priceQuantity)],
    ['csv.export.currency', ({ price }, { format }) => (price === null ? null : format.currency)],
    ['csv.export.usageCount', ({ usageCount }) => String(usageCount)],
    ['csv.export.favourite', ({ favourite }) => (favourite ? '★' : null)],
    ['fields.tags', ({ tags }) => tags.join(', ')],
  ]);
