import backup from './backup/zh-Hant.json';
import bills from './bills/zh-Hant.json';
import categories from './categories/zh-Hant.json';
import common from './common/zh-Hant.json';
import csv from './csv/zh-Hant.json';
import ledger from './ledger/zh-Hant.json';
import people from './people/zh-Hant.json';
import records from './records/zh-Hant.json';
import shopping from './shopping/zh-Hant.json';
import stock from './stock/zh-Hant.json';
import wardrobe from './wardrobe/zh-Hant.json';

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
