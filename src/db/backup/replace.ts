import { brokenRule } from '@/domain/backup/backup';
import { RuleError } from '@/domain/rule-error';
import type { Connection } from '@/services/database';

import type { Writer } from '../database';
import { findViolations } from '../invariants/violations';
import { refillTables, type Table } from '../tables';
import { INCOMING } from './format';
import { recomputeKeys } from './rekey';
import { execQuietly } from '../transaction';

/** SQLite's complaints about a row, each with the name that a refusal gives the rule. */
const COMPLAINTS: [pattern: RegExp, suffix: string][] = [
  [/CHECK constraint failed: (\w+)/, ''],
  [/NOT NULL constraint failed: \w+\.(\w+)/, '_required'],
  [/UNIQUE constraint failed: \w+\.(\w+)/, '_unique'],
  [/cannot store \w+ value in \w+ column \w+\.(\w+)/, '_type'],
  [/(datatype) mismatch/, ''],
  [/non-deterministic use of (date)/, '_is_day'],
  [/(malformed) JSON/, '_json'],
];

function refuseRowsOf(table: string, error: unknown): never {
  for (const [pattern, suffix] of COMPLAINTS) {
    const [, name] = pattern.exec(String(error)) ?? [];
    if (name) throw brokenRule(table, name + suffix);
  }
  throw /no such (table|column)/.test(String(error)) ? new RuleError('backup.refusals.damaged') : error;
}

async function copyRows(connection: Connection, writer: Writer, tables: Table[]): Promise<void> {
  // Building an index over all the rows is several times faster than keeping it up row by row.
  // Partial ones stay, since each would read the whole table again for the few rows that it holds.
  const indexes = (await connection.query(
    `SELECT name, tbl_name, sql FROM main.sqlite_schema WHERE type = 'index' AND sql NOT GLOB 'CREATE INDEX * WHERE *'`,
  )) as [name: string, table: string, definition: string][];
  await connection.exec(indexes.map(([name]) => `DROP INDEX main."${name}"`).join(';'));

  for (const { name, columns } of tables) {
    // With `SELECT *` SQLite would move the rows without judging them.
    const list = (prefix: string): string => columns.map((column) => `${prefix}"${column}"`).join(', ');
    await connection
      .exec(
        `INSERT OR FAIL INTO main."${name}" (${list('')}) SELECT ${list('theirs.')} FROM ${INCOMING}."${name}" AS theirs NOT INDEXED`,
      )
      .catch((error: unknown) => refuseRowsOf(name, error));
  }
  await recomputeKeys(writer);

  for (const [, table, definition] of indexes) {
    await connection.exec(definition).catch((error: unknown) => refuseRowsOf(table, error));
  }
}

/**
 * Replaces every row with those of the database at `path`, in one transaction. The caller holds the
 * queue. `beforeCommit` runs once the new rows have passed every rule.
 */
export async function replaceRows(
  connection: Connection,
  writer: Writer,
  path: string,
  beforeCommit: () => Promise<void>,
): Promise<void> {
  await connection.query(`ATTACH ? AS ${INCOMING}`, [path]);
  try {
    // It is only read. With a journal it would tie our commit to a second file.
    await connection.exec(`PRAGMA ${INCOMING}.journal_mode = OFF`);
    await refillTables(connection, async (tables) => {
      await copyRows(connection, writer, tables);
      const [violation] = await findViolations(writer);
      if (violation) throw brokenRule(violation.table, violation.rule);
      await beforeCommit();
    });
  } finally {
    await execQuietly(connection, `DETACH ${INCOMING}`);
  }
}
