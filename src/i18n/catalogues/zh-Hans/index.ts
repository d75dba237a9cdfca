import backup from './backup.json';
import bills from './bills.json';
import budgets from './budgets.json';
import categories from './categories.json';
import chores from './chores.json';
import common from './common.json';
import cravings from './cravings.json';
import csv from './csv.json';
import dates from './dates.json';
import ledger from './ledger.json';
import notes from './notes.json';
import paste from './paste.json';
import reminder from './reminder.json';
import repairs from './repairs.json';
import savings from './savings.json';
import search from './search.json';
import settings from './settings.json';
import shopping from './shopping.json';
import stats from './stats.json';
import stock from './stock.json';
import wardrobe from './wardrobe.json';

export default {
  ...common,
  stock,
  categories,
  shopping,
  paste,
  wardrobe,
  search,
  ledger,
  bills,
  stats,
  budgets,
  savings,
  cravings,
  dates,
  chores,
  notes,
  repairs,
  reminder,
  settings,
  backup,
  csv,
};
