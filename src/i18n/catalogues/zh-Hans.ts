import backup from './backup/zh-Hans.json';
import bills from './bills/zh-Hans.json';
import categories from './categories/zh-Hans.json';
import common from './common/zh-Hans.json';
import csv from './csv/zh-Hans.json';
import ledger from './ledger/zh-Hans.json';
import people from './people/zh-Hans.json';
import records from './records/zh-Hans.json';
import shopping from './shopping/zh-Hans.json';
import stock from './stock/zh-Hans.json';
import wardrobe from './wardrobe/zh-Hans.json';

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
