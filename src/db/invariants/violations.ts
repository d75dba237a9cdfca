import { codes } from 'currency-codes';
import { inArray, not, sql } from 'drizzle-orm';

import { HOME_CARDS } from '@/domain/home';
import { LIMITS } from '@/domain/limits';
import { REMINDER_SUBJECTS } from '@/domain/settings';

import { among } from '../conditions';
import type { Reader } from '../database';
import { BILLS_INVARIANTS } from './bills';
import { CATEGORIES_INVARIANTS } from './categories';
import { LEDGER_INVARIANTS } from './ledger';
import { PEOPLE_INVARIANTS } from './people';
import { PHOTOS_INVARIANTS } from './photos';
import { RECORDS_INVARIANTS } from './records';
import { forbidden, type Invariant, listOf, required, type Violation } from './rules';
import { SAVINGS_INVARIANTS } from './savings';
import { SHOPPING_INVARIANTS } from './shopping';
import { STOCK_INVARIANTS } from './stock';
import { TAG_COLUMNS } from '../schema/all';
import { settings } from '../schema/settings';

const invariants = (): Invariant[] => [
  required(settings, 'one_row', sql`${settings.id} = 1`),
  forbidden(settings, 'currency_known', not(among(settings.currency, codes()))),
  listOf(settings.mutedSubjects, inArray(sql`entry.value`, [...REMINDER_SUBJECTS])),
  listOf(settings.cardOrder, inArray(sql`entry.value`, [...HOME_CARDS])),
  listOf(settings.hiddenCards, inArray(sql`entry.value`, [...HOME_CARDS])),

  ...TAG_COLUMNS.map((tags) =>
    listOf(tags, sql`entry.type = 'text' AND length(entry.value) BETWEEN 1 AND ${LIMITS.tag}`),
  ),
  ...PHOTOS_INVARIANTS,
  ...CATEGORIES_INVARIANTS,
  ...LEDGER_INVARIANTS,
  ...BILLS_INVARIANTS,
  ...SHOPPING_INVARIANTS,
  ...STOCK_INVARIANTS,
  ...RECORDS_INVARIANTS,
  ...SAVINGS_INVARIANTS,
  ...PEOPLE_INVARIANTS,
];

/** Every foreign key and rule across rows that the data breaks. Sound data gives none. */
export async function findViolations({ db }: Reader): Promise<Violation[]> {
  const orphans = sql`SELECT DISTINCT "table", 'refers_to_' || parent FROM pragma_foreign_key_check(NULL, 'main')`;
  const others = invariants().map(({ table, rule, broken }) => sql`SELECT ${table}, ${rule} WHERE ${broken}`);
  const rows = await db.values<[string, string]>(sql.join([orphans, ...others], sql` UNION ALL `));
  return rows.map(([table, rule]) => ({ table, rule }));
}
