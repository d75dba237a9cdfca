import { getTableColumns, sql } from 'drizzle-orm';

import type { Reader } from './database';
import { TAG_COLUMNS } from './schema/all';

const MOST_OFFERED = 50;

/** The household's tags, those on the newest records first. */
export async function listRecentTags({ db }: Reader): Promise<string[]> {
  const tagged = TAG_COLUMNS.map((tags) => {
    const { updatedAt, createdAt } = getTableColumns(tags.table);
    return sql`SELECT ${tags} AS tags, ${updatedAt ?? createdAt} AS at FROM ${tags.table} WHERE ${tags} <> '[]'`;
  });
  const rows = await db.values<[string]>(sql`
    SELECT tag.value FROM (${sql.join(tagged, sql` UNION ALL `)}) AS record, json_each(record.tags) AS tag
    GROUP BY tag.value ORDER BY max(record.at) DESC LIMIT ${MOST_OFFERED}`);
  return rows.map(([tag]) => tag);
}
