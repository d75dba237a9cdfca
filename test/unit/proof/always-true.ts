import { getBudgetOverview } from '@/db/budgets/overview';
import { findViolations } from '@/db/invariants/violations';
import { sumEntries } from '@/db/ledger/entries';
import { getMonths } from '@/db/months';
import { getStatement } from '@/db/people/dealings';
import { readForecast, readTodaysSummary } from '@/db/reminder/forecast';
import { sumResisted } from '@/db/savings/resisted';
import { getSettings } from '@/db/settings';
import { listLines } from '@/db/shopping/list';
import { tickLine, untickLine } from '@/db/shopping/ticks';
import { getStats } from '@/db/stats/stats';
import { entryFilterOf } from '@/domain/ledger/entry-filter';
import { balancesOf, broughtForward } from '@/domain/people/balances';
import { settles } from '@/domain/people/settle';
import { summaryFor, totalOf } from '@/domain/reminder/summary';
import { REMINDER_SUBJECTS } from '@/domain/settings';
import { i18n } from '@/i18n/i18n';
import { reminderText } from '@/i18n/reminder-text';
import { FIRST_DAY } from '@/utils/days';
import { catchUp } from '@/workflows/catch-up';
import { reminderPlanner, turnReminderOn } from '@/workflows/plan-reminder';

import { attentionOf } from './reference/attention';
import { dayIn, sum } from './reference/basics';
import { budgetsIn, TOTAL } from './reference/budgets';
import * as household from './reference/household';
import { monthOf, totalsOf } from './reference/ledger';
import { resistedPrices } from './reference/savings';
import { outcomeOf } from './table';
import { viewOfDatabase, viewOfReference } from './views';
import { exported, importInto } from '../../support/backups';
import { dump, openHousehold } from '../../support/household';
import { statementsOf } from '../../support/query-plans';

/** sql.js keeps every file in memory until it is closed. */
export async function discard({ services: { backups } }) {
  for (const file of await backups.list()) await backups.remove(file);
}

/** The balances sum to zero, the statement's lines add up to them, and Settle up clears them. */
const soundnessOf = (statement) => ({
  sumOfBalances: sum(statement.accounts.map(({ balance }) => balance)),
  unexplained: [...broughtForward(statement)].filter(([, amount]) => amount !== 0),
  planSettles: settles(statement.plan, balancesOf(statement.accounts)),
});

let violationsQuery;

/** In one transaction and with the longest statement built once, because this follows every action. */
async function inspect(home, month) {
  violationsQuery ??= (await statementsOf(home, () => home.read(findViolations)))[0];
  const connection = await home.services.database.open();
  return home.write(async (reader) => {
    const { total, income, ranking } = await getStats(reader, { unit: 'month', month });
    const { budgets } = await getBudgetOverview(reader, month);
    return {
      view: await viewOfDatabase(connection),
      violations: await connection.query(...violationsQuery),
      total,
      income,
      budgets: Object.fromEntries(
        budgets.map(({ category, carried, limit, spent }) => [
          category?.id ?? TOTAL,
          { carried, limit, spent },
        ]),
      ),
      ofCategories: sum(ranking.map((category) => category.total)),
      ofEntries: (await sumEntries(reader, entryFilterOf(await getMonths(reader), { month }))).total,
      resisted: await sumResisted(reader),
      ...soundnessOf(await getStatement(reader, FIRST_DAY)),
    };
  });
}

/**
 * The reference has no way to hold stock below zero, packs beyond their item, two instances in a
 * month, two expenses for an instance or two moves for a craving, so agreeing with it rules those out.
 */
export async function expectAgreement({ home, ref, user }) {
  const month = monthOf(ref, user.day(-45, 0));
  const [spent, resisted] = [totalsOf(ref, ({ income }) => !income)[month] ?? 0, resistedPrices(ref)];
  const { view, ...figures } = await inspect(home, dayIn(month, 1).slice(0, 7));
  expect(view).toBe(viewOfReference(ref));
  expect(figures).toEqual({
    violations: [],
    total: spent,
    income: totalsOf(ref, ({ income }) => income)[month] ?? 0,
    budgets: budgetsIn(ref, month),
    ofCategories: spent,
    ofEntries: spent,
    resisted: { count: resisted.length, amount: sum(resisted) },
    sumOfBalances: 0,
    unexplained: [],
    planSettles: true,
  });
}

async function tickThenUndoChangesNothing({ home }) {
  const before = await dump(home);
  for (const { id } of (await home.read(listLines, 'open')).slice(0, 3)) {
    if (await outcomeOf(home.write(tickLine, id))) await home.write(untickLine, id);
  }
  expect(await dump(home)).toEqual(before);
}

async function exportsAndImportsEqual({ home, ref }) {
  const other = await openHousehold({ now: ref.today, currency: 'GBP' });
  await importInto(other, await exported(home));
  household.exportBackup(ref);
  expect(await dump(other)).toEqual(await dump(home));
  const photos = Object.values(ref.pieces).flatMap(({ photo }) => photo ?? []);
  expect(other.services.photos.files).toEqual(
    new Map(photos.map((name) => [name, home.services.photos.files.get(name)])),
  );
  await discard(other);
}

async function reminderMatchesOpeningTheApp({ home, ref, user }) {
  await turnReminderOn(home);
  await reminderPlanner(home)();
  const { lookAheadDays, mutedSubjects } = await home.read(getSettings);
  const forecast = await home.read(readForecast, REMINDER_SUBJECTS, { length: 31, lookAheadDays });

  ref.today = user.day(1, user.pick([3, 30]));
  home.clock.set(ref.today);
  await catchUp(home);
  household.catchUp(ref);
  expect(summaryFor(forecast, ref.today).counts).toEqual(attentionOf(ref));
  expect((await home.read(readTodaysSummary, REMINDER_SUBJECTS, lookAheadDays)).counts).toEqual(
    attentionOf(ref),
  );

  const subjects = REMINDER_SUBJECTS.filter((subject) => !mutedSubjects.includes(subject));
  const shown = await home.read(readTodaysSummary, subjects, lookAheadDays);
  expect(home.services.reminders.on(ref.today)?.title).toBe(
    totalOf(shown) > 0 ? reminderText(i18n.t, shown).title : undefined,
  );
}

/** Too costly to follow every action, so they are actions of their own. */
export const PROBES = [tickThenUndoChangesNothing, exportsAndImportsEqual, reminderMatchesOpeningTheApp];
