import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import * as bills from './bills';
import * as budgets from './budgets';
import * as categories from './categories';
import * as chores from './chores';
import * as dates from './dates';
import * as expenses from './expenses';
import * as imports from './imports';
import * as notes from './notes';
import * as people from './people';
import * as repairs from './repairs';
import * as savings from './savings';
import * as settings from './settings';
import * as shopping from './shopping';
import * as stock from './stock';
import { type HasTraits, TRAITS, type Traits } from './traits';
import * as wardrobe from './wardrobe';

/** Every table. Migrations are generated from this, so a table that is not here does not exist. */
export const SCHEMA: Record<string, SQLiteTable & HasTraits> = {
  ...bills,
  ...budgets,
  ...categories,
  ...chores,
  ...dates,
  ...expenses,
  ...imports,
  ...notes,
  ...people,
  ...repairs,
  ...savings,
  ...settings,
  ...shopping,
  ...stock,
  ...wardrobe,
};

export const TABLES = Object.values(SCHEMA);

const columnsWhere = (isWanted: (traits: Traits, field: string) => boolean): SQLiteColumn[] =>
  TABLES.flatMap((table) =>
    Object.entries(getTableColumns(table)).flatMap(([field, column]) =>
      isWanted(table[TRAITS], field) ? column : [],
    ),
  );

export const MONEY_COLUMNS = columnsWhere(({ numbers }, field) => numbers[field] === 'money');

export const PHOTO_COLUMNS = columnsWhere(({ photos }, field) => photos.includes(field));

export const TAG_COLUMNS = columnsWhere(({ tags }, field) => tags.includes(field));
