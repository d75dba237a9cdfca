import backup from './backup/ko.json';
import bills from './bills/ko.json';
import categories from './categories/ko.json';
import common from './common/ko.json';
import csv from './csv/ko.json';
import ledger from './ledger/ko.json';
import people from './people/ko.json';
import records from './records/ko.json';
import shopping from './shopping/ko.json';
import stock from './stock/ko.json';
import wardrobe from './wardrobe/ko.json';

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
