import backup from './backup/en.json';
import bills from './bills/en.json';
import categories from './categories/en.json';
import common from './common/en.json';
import csv from './csv/en.json';
import ledger from './ledger/en.json';
import people from './people/en.json';
import records from './records/en.json';
import shopping from './shopping/en.json';
import stock from './stock/en.json';
import wardrobe from './wardrobe/en.json';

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
