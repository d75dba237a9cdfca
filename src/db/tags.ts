import { sql } from 'drizzle-orm';

import type { Reader } from './database';
import { dateEvents } from './schema/dates';
import { notes } from './schema/notes';
import { items } from './schema/stock';
import { pieces } from './schema/wardrobe';

const MOST_OFFERED = 50;

/** The household's tags, those on the newest records first. */
export async function listRecentTags({ db }: Reader): Promise<string[]> {
  const tagged = [items, pieces, dateEvents, notes].map((table) => {
    const at = 'updatedAt' in table ? table.updatedAt : table.createdAt;
    return sql`SELECT ${table.tags} AS tags, ${at} AS at FROM ${table} WHERE ${table.tags} <> '[]'`;
  });
  const rows = await db.values<[string]>(sql`
    SELECT tag.value FROM (${sql.join(tagged, sql` UNION ALL `)}) AS record, json_each(record.tags) AS tag
    GROUP BY tag.value ORDER BY max(record.at) DESC LIMIT ${MOST_OFFERED}`);
  return rows.map(([tag]) => tag);
}
