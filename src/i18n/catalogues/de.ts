import backup from './backup/de.json';
import bills from './bills/de.json';
import categories from './categories/de.json';
import common from './common/de.json';
import csv from './csv/de.json';
import ledger from './ledger/de.json';
import people from './people/de.json';
import records from './records/de.json';
import shopping from './shopping/de.json';
import stock from './stock/de.json';
import wardrobe from './wardrobe/de.json';

export default {
  ...common,
  ...categories,
  ...stock,
  ...shopping,
  ...wardrobe,
  ...ledger,
  ...bills,
  ...records,
  ...backup,
  ...csv,
  ...people,
};
