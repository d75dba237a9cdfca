import { getBillsOverview } from '@/db/bills/due';
import { getBudgetOverview } from '@/db/budgets/overview';
import { watchingBudgets } from '@/db/budgets/watching-budgets';
import { listRecentEntries } from '@/db/home';
import { listEntries, sumEntries } from '@/db/ledger/entries';
import { addExpense } from '@/db/ledger/expenses';
import { getCategoryChoice, listNoteSuggestions } from '@/db/ledger/habits';
import { listTrash, trashExpense } from '@/db/ledger/trash';
import { addTypedLine } from '@/db/paste/paste';
import { listTodaysTasks, tickTask } from '@/db/records/chore-tasks';
import { listChores } from '@/db/records/chores';
import { listCountedDates, listNextDates } from '@/db/records/dates';
import { countNotes, findMomentOnThisDay, listHomeNotes, listNotes } from '@/db/records/notes';
import { listRepairs, sumRepairs } from '@/db/records/repairs';
import { readAgenda } from '@/db/reminder/agenda';
import { readTodaysSummary } from '@/db/reminder/forecast';
import { listCravings } from '@/db/savings/craving-queries';
import { listJars } from '@/db/savings/jars';
import { getResistedTrend, sumResisted } from '@/db/savings/resisted';
import { listOffers } from '@/db/shopping/bought-before';
import { stepLine } from '@/db/shopping/edit-lines';
import { getGroceryBudget } from '@/db/shopping/estimate';
import { pageOfLines, summariseList } from '@/db/shopping/list';
import { tickLine, untickLine } from '@/db/shopping/ticks';
import { finishTrip, listTripLines } from '@/db/shopping/trips';
import { getHomeSpending, getStats } from '@/db/stats/stats';
import { getStockCounts } from '@/db/stock/alerts';
import { listItemsInDoubt } from '@/db/stock/check';
import { listHistory } from '@/db/stock/history';
import { getListedItem, listStock } from '@/db/stock/listing';
import { getPriceHistory } from '@/db/stock/prices';
import { stepItem } from '@/db/stock/quantities';
import { getWaste } from '@/db/stock/waste';
import { listPieces } from '@/db/wardrobe/pieces';
import { ALL_ENTRIES, entryFilterOf } from '@/domain/ledger/entry-filter';
import { monthsStartingOn } from '@/domain/months';
import { ONE } from '@/domain/quantity';
import { REMINDER_SUBJECTS } from '@/domain/settings';
import { STOCK_FILTERS } from '@/domain/stock/item';

const page = { limit: 40, offset: 0 };
const month = '2027-01';
const text = (typed) => ({ text: typed, language: 'en', marks: { decimal: '.', group: ',' } });

const finishWholeTrip = async (writer) =>
  finishTrip(writer, {
    date: writer.today,
    lines: (await listTripLines(writer)).map((line) => ({ ...line, expiryDate: '2027-02-01' })),
    expense: { categoryId: 'groceries', note: null, receipt: null },
  });

/** What each everyday screen reads and each everyday tap writes, as `[function, ...arguments]`. */
export function everydayJobs({ today, expenses, items: [item], lines, chores: [chore] }) {
  const line = lines.find(({ status }) => status === 'open');
  return {
    Home: [
      [readTodaysSummary, REMINDER_SUBJECTS, 3],
      ...[
        getHomeSpending,
        getStockCounts,
        listTodaysTasks,
        listNextDates,
        listRecentEntries,
        listHomeNotes,
      ].map((job) => [job]),
    ],
    Upcoming: [[readAgenda]],
    Shopping: [[pageOfLines, page], [summariseList], [getGroceryBudget], [listOffers]],
    Stock: STOCK_FILTERS.map((filter) => [listStock, page, filter, { text: '' }]),
    'the quick check': [[listItemsInDoubt]],
    'an item': [
      [getListedItem, item.id],
      [listHistory, page, item.id],
      [getPriceHistory, item.id],
    ],
    Wardrobe: [[listPieces, page, 'all', '']],
    Dates: [[listCountedDates]],
    Chores: [[listChores]],
    Notes: [[listNotes, page, null, ''], [countNotes, null], [findMomentOnThisDay]],
    Repairs: [[listRepairs, page], [sumRepairs]],
    Ledger: [
      [listEntries, page, ALL_ENTRIES],
      [sumEntries, entryFilterOf(monthsStartingOn(1), { month })],
      [listTrash, page],
    ],
    Stats: [
      [getStats, { unit: 'month', month }],
      [getWaste, month],
    ],
    Budgets: [[getBudgetOverview]],
    Bills: [[getBillsOverview]],
    Savings: [[listJars], [getResistedTrend]],
    Cravings: [[listCravings, page], [sumResisted]],
    'the keypad': [
      [getCategoryChoice, 'expense'],
      [listNoteSuggestions, 'cof'],
    ],
    'saving an expense': [[watchingBudgets, addExpense, { ...expenses.at(-1), id: 'new' }]],
    'deleting an expense': [[watchingBudgets, trashExpense, expenses[0].id]],
    'a chore tick': [[tickTask, { choreId: chore.id, date: today }, true]],
    'a stock step': [[stepItem, item.id, -1]],
    'a typed line': [[addTypedLine, 'typed', text('2 kg rice')]],
    'a line step': [[stepLine, line.id, ONE]],
    'a tick and its undo': [
      [tickLine, line.id],
      [untickLine, line.id],
    ],
    'Finish trip': [[finishWholeTrip]],
  };
}
