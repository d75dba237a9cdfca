import backup from './backup/ja.json';
import bills from './bills/ja.json';
import categories from './categories/ja.json';
import common from './common/ja.json';
import csv from './csv/ja.json';
import ledger from './ledger/ja.json';
import people from './people/ja.json';
import records from './records/ja.json';
import shopping from './shopping/ja.json';
import stock from './stock/ja.json';
import wardrobe from './wardrobe/ja.json';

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
