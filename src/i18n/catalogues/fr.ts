import backup from './backup/fr.json';
import bills from './bills/fr.json';
import categories from './categories/fr.json';
import common from './common/fr.json';
import csv from './csv/fr.json';
import ledger from './ledger/fr.json';
import people from './people/fr.json';
import records from './records/fr.json';
import shopping from './shopping/fr.json';
import stock from './stock/fr.json';
import wardrobe from './wardrobe/fr.json';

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
