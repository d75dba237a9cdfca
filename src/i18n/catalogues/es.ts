import backup from './backup/es.json';
import bills from './bills/es.json';
import categories from './categories/es.json';
import common from './common/es.json';
import csv from './csv/es.json';
import ledger from './ledger/es.json';
import people from './people/es.json';
import records from './records/es.json';
import shopping from './shopping/es.json';
import stock from './stock/es.json';
import wardrobe from './wardrobe/es.json';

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
