import { listCategories } from '@/db/categories';
import { type ExportedEntry, listAllItems, listExportedEntries } from '@/db/csv/export';
import type { Reader } from '@/db/database';
import { getSettings } from '@/db/settings';
import { CATEGORY_SCOPES } from '@/domain/category';
import { type Cell, writeCsv } from '@/domain/csv/write-csv';
import { decimalsOf } from '@/domain/money';
import { type MessageKey, RuleError } from '@/domain/rule-error';
import { expiryOf, type StockItem } from '@/domain/stock/item';
import { fixedNumber } from '@/domain/typed-number';
import { type Format, formatFor } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import { categoryName } from '@/i18n/names';
import { runnerOf } from '@/utils/slices';

import type { AppContext } from './context';

interface Table<Row> {
  subject: string;
  query(reader: Reader): Promise<Row[]>;
  headings: MessageKey[];
  /** `names` has those of categories and places. */
  speller(format: Format, names: Map<string | null, string>): (row: Row) => Cell[];
}

async function shareTable<Row>({ database, services }: AppContext, table: Table<Row>): Promise<void> {
  const names = new Map<string | null, string>();
  const { rows, settings, today } = await database.read(async (reader) => {
    for (const scope of CATEGORY_SCOPES) {
      for (const category of await listCategories(reader, scope))
        names.set(category.id, categoryName(i18n.t, category));
    }
    return { rows: await table.query(reader), settings: await getSettings(reader), today: reader.today };
  });
  if (rows.length === 0) throw new RuleError('csv.export.nothing');

  const format = formatFor(settings, services.locale(), today);
  const header = table.headings.map((heading) => i18n.t(heading));
  await services.sharing.shareFile({
    name: `cubbybook-${table.subject}-${today}.csv`,
    mimeType: 'text/csv',
    text: await runnerOf()(writeCsv(header, rows, table.speller(format, names), format.marks.decimal)),
  });
}

/** `own-export.ts` reads this file back, and knows it by its first six headings. A new column goes last. */
export const exportExpenses = (app: AppContext): Promise<void> =>
  shareTable<ExportedEntry>(app, {
    subject: 'expenses',
    query: listExportedEntries,
    headings: [
      'fields.date',
      'csv.export.type',
      'fields.amount',
      'csv.export.currency',
      'fields.category',
      'fields.note',
      'fields.tags',
      'csv.export.originalAmount',
      'csv.export.originalCurrency',
      'csv.export.rate',
    ],
    speller({ currency, typedMoney, marks }, names) {
      const kinds = {
        expense: i18n.t('csv.kinds.expense'),
        refund: i18n.t('csv.kinds.refund'),
        income: i18n.t('csv.kinds.income'),
      };
      return ([date, kind, amount, categoryId, note, tags, original, abroad, rate]) => [
        date,
        kinds[kind],
        typedMoney(amount),
        currency,
        names.get(categoryId),
        note,
        tags && (JSON.parse(tags) as string[]).join(', '),
        abroad && fixedNumber(original ?? 0, decimalsOf(abroad), marks.decimal),
        abroad,
        rate?.replace('.', marks.decimal),
      ];
    },
  });

export const exportStock = (app: AppContext): Promise<void> =>
  shareTable<StockItem>(app, {
    subject: 'stock',
    query: listAllItems,
    headings: [
      'fields.name',
      'fields.quantity',
      'fields.unit',
      'fields.category',
      'fields.place',
      'csv.export.minimum',
      'csv.export.expiry',
      'csv.export.purchased',
      'fields.price',
      'csv.export.priceQuantity',
      'csv.export.currency',
      'csv.export.usageCount',
      'csv.export.favourite',
      'fields.tags',
    ],
    speller: (format, names) => (item) => [
      item.name,
      format.quantity(item.quantity),
      item.unit,
      names.get(item.categoryId),
      names.get(item.placeId),
      format.quantity(item.minStock),
      expiryOf(item),
      item.purchaseDate,
      format.typedMoney(item.price),
      format.quantity(item.priceQuantity),
      item.price === null ? null : format.currency,
      String(item.usageCount),
      item.favourite ? '★' : null,
      item.tags.join(', '),
    ],
  });
