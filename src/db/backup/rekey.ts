import { sql } from 'drizzle-orm';

import { foldKey } from '@/utils/text';

import type { Writer } from '../database';
import { lines } from '../schema/shopping';
import { items } from '../schema/stock';

type Spelling = [name: string, unit: string, nameKey: string, unitKey: string, rowIds: string];

/** Works out the keys of items and list lines from their names, since a file's own cannot be trusted. */
export async function recomputeKeys({ db }: Writer): Promise<void> {
  for (const table of [items, lines]) {
    const spellings = await db.values<Spelling>(
      sql`SELECT name, unit, name_key, unit_key, json_group_array(rowid) FROM ${table} GROUP BY 1, 2, 3, 4`,
    );
    const corrections = spellings.flatMap(([name, unit, nameKey, unitKey, rowIds]) => {
      const keys = [foldKey(name), foldKey(unit)];
      if (keys[0] === nameKey && keys[1] === unitKey) return [];
      return (JSON.parse(rowIds) as number[]).map((rowId) => [rowId, ...keys]);
    });
    await db.run(sql`
      UPDATE ${table} SET name_key = value ->> 1, unit_key = value ->> 2
      FROM json_each(${JSON.stringify(corrections)}) WHERE ${table}.rowid = value ->> 0`);
  }
}
