import { desc, sql } from 'drizzle-orm';

import type { Money } from '@/domain/money';
import type { Span } from '@/domain/months';
import type { Balances, PersonsShare } from '@/domain/people/balances';
import { addTo, type Shares, sumShares } from '@/domain/people/division';
import { fewestPayments, settles } from '@/domain/people/settle';
import { groupBy, sumOf } from '@/utils/collections';

import { type Reader, remembered } from '../database';
import { listPeople } from './people';
import { entryColumns } from '../ledger/entries';
import { liveBetween } from '../ledger/sums';
import { categories } from '../schema/categories';
import { expenses } from '../schema/expenses';
import { repayments } from '../schema/people';

/** An edit of an old repayment makes it the latest, so the plan in force may be an earlier one's. */
const PLANS_TRIED = 5;

/** Entries that are divided alike. Years of them make only a few such rows. */
type Alike = [division: string, refund: number, amounts: string, ...rest: string[]];

function sharesIn(groups: readonly Alike[]): Shares {
  const shares: Shares = new Map();
  for (const [division, refund, amounts] of groups) {
    sumShares(JSON.parse(amounts), JSON.parse(division)).forEach((share, id) =>
      addTo(shares, id, refund ? -share : share),
    );
  }
  return shares;
}

/** What each has paid, less their shares. It sums every shared entry, and a repayment leaves it as it is. */
const sumSharedEntries = remembered(async ({ db }): Promise<ReadonlyMap<string, Money>> => {
  const [groups, payments] = await Promise.all([
    db.values<Alike>(sql`
      SELECT division, refund, json_group_array(amount) FROM ${expenses} INDEXED BY expenses_by_division
      WHERE division IS NOT NULL AND deleted_on IS NULL GROUP BY division, refund`),
    db.values<[string, Money]>(sql`
      SELECT paid_by, sum(iif(refund, -amount, amount)) FROM ${expenses} INDEXED BY expenses_by_payer
      WHERE paid_by IS NOT NULL AND deleted_on IS NULL GROUP BY paid_by`),
  ]);
  const balances: Shares = new Map(payments);
  sharesIn(groups).forEach((share, id) => addTo(balances, id, -share));
  return balances;
});

/** What each has paid and repaid, less their shares and what they were paid back. */
export const getBalances = remembered(async (reader): Promise<Balances> => {
  const { db } = reader;
  const [people, ofEntries, repaid, latest] = await Promise.all([
    listPeople(reader),
    sumSharedEntries(reader),
    db.values<[string, Money]>(sql`
      SELECT from_id, sum(amount) FROM ${repayments} GROUP BY from_id
      UNION ALL SELECT to_id, -sum(amount) FROM ${repayments} GROUP BY to_id`),
    db
      .select({ plan: repayments.plan })
      .from(repayments)
      .orderBy(desc(sql`rowid`))
      .limit(PLANS_TRIED),
  ]);
  const balances: Shares = new Map(people.map(({ id }) => [id, ofEntries.get(id) ?? 0]));
  for (const [id, amount] of repaid) addTo(balances, id, amount);
  return {
    accounts: people.map((person) => ({ ...person, balance: balances.get(person.id) ?? 0 })),
    plan: latest.find(({ plan }) => settles(plan, balances))?.plan ?? fewestPayments(balances),
  };
});

/** Each person's part of what was spent in a span, by category. Those with none are left out. */
export async function listPersonsShares(reader: Reader, { from, to }: Span): Promise<PersonsShare[]> {
  const { db } = reader;
  const [people, known, groups] = await Promise.all([
    listPeople(reader),
    db.select(entryColumns.category).from(categories),
    db.values<Alike>(sql`
      SELECT division, refund, json_group_array(amount), category_id FROM ${expenses} INDEXED BY expenses_shared_by_date
      WHERE paid_by IS NOT NULL AND ${liveBetween(from, to)} GROUP BY category_id, division, refund`),
  ]);
  const byCategory = groupBy(groups, ([, , , categoryId]) => categoryId);
  const divided = known.map((category) => ({
    category,
    shares: sharesIn(byCategory.get(category.id) ?? []),
  }));
  return people.flatMap((person) => {
    const own = divided
      .map(({ category, shares }) => ({ category, total: shares.get(person.id) ?? 0 }))
      .filter(({ total }) => total !== 0)
      .sort((a, b) => b.total - a.total);
    return own.length > 0 ? { person, total: sumOf(own, ({ total }) => total), categories: own } : [];
  });
}
