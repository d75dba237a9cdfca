import type { Connection } from '@/services/database';

interface Table {
  /** What follows its name in CREATE TABLE. */
  definition: string;
  columns: string[];
}

export interface Structure {
  tables: Map<string, Table>;
  indexes: { name: string; table: string; sql: string }[];
}

/** In backticks, because SQLite reads an unknown name in double quotes as a string. */
const quoted = (name: string): string => `\`${name}\``;

export async function structureOf(connection: Connection): Promise<Structure> {
  const rows = (await connection.query(`
    SELECT type, name, tbl_name, sql, (SELECT json_group_array(name) FROM pragma_table_info(own.name))
    FROM sqlite_schema AS own WHERE sql IS NOT NULL ORDER BY name`)) as [
    string,
    string,
    string,
    string,
    string,
  ][];
  const structure: Structure = { tables: new Map(), indexes: [] };
  for (const [type, name, table, sql, columns] of rows) {
    const definition = sql.slice(sql.indexOf('(')).replace(/(?:["`]\w+["`]\.)?["`](\w+)["`]/g, quoted('$1'));
    if (type === 'index') structure.indexes.push({ name, table, sql });
    else structure.tables.set(name, { definition, columns: JSON.parse(columns) });
  }
  return structure;
}

/** The columns, as `table.column`, whose values the change would lose. */
export const lostColumns = (from: Structure, to: Structure): string[] =>
  [...from.tables].flatMap(([name, { columns }]) =>
    columns.flatMap((column) => (to.tables.get(name)?.columns.includes(column) ? [] : `${name}.${column}`)),
  );

/** Only the columns that both have are copied, so a new one takes its default. Rows keep their order. */
function rebuildTable(name: string, old: Table | undefined, { definition, columns }: Table): string[] {
  const [table, draft] = [quoted(name), quoted(`new_${name}`)];
  if (!old) return [`CREATE TABLE ${table} ${definition}`];
  const kept = columns
    .filter((column) => old.columns.includes(column))
    .map(quoted)
    .join(', ');
  return [
    `CREATE TABLE ${draft} ${definition}`,
    `INSERT INTO ${draft} (${kept}) SELECT ${kept} FROM ${table} ORDER BY rowid`,
    `DROP TABLE ${table}`,
    `ALTER TABLE ${draft} RENAME TO ${table}`,
  ];
}

/** The statements that give a database another structure. */
export function statementsBetween(from: Structure, to: Structure): string[] {
  const differs = (name: string): boolean =>
    from.tables.get(name)?.definition !== to.tables.get(name)?.definition;
  const onlyIn = (one: Structure, other: Structure): Structure['indexes'] =>
    one.indexes.filter(
      ({ table, sql }) => differs(table) || !other.indexes.some((index) => index.sql === sql),
    );
  return [
    ...onlyIn(from, to).map(({ name }) => `DROP INDEX ${quoted(name)}`),
    ...[...from.tables.keys()].flatMap((name) => (to.tables.has(name) ? [] : `DROP TABLE ${quoted(name)}`)),
    ...[...to.tables].flatMap(([name, table]) =>
      differs(name) ? rebuildTable(name, from.tables.get(name), table) : [],
    ),
    ...onlyIn(to, from).map(({ sql }) => sql),
  ];
}

/**
 * The migration from a database to the wanted structure. Each step is SQL that runs before the tables
 * are rebuilt and, below a line `-- rebuild`, after. Only a line `-- drops table.column` lets one go.
 */
export async function migrationFor(
  database: Connection,
  wanted: Structure,
  steps: string[],
): Promise<string> {
  const halves = steps.map((step) => step.split(/^-- rebuild$/m));
  const [before = '', after = ''] = [0, 1].map((half) =>
    halves.flatMap((step) => step[half]?.trim() || []).join('\n\n'),
  );
  await database.exec(before);
  const present = await structureOf(database);

  const lost = lostColumns(present, wanted).filter(
    (name) => !before.split('\n').includes(`-- drops ${name}`),
  );
  if (lost.length > 0) throw new Error(`The migration would lose ${lost.join(', ')}`);
  const rebuild = statementsBetween(present, wanted)
    .map((statement) => `${statement};`)
    .join('\n');
  return [before, rebuild, after].filter(Boolean).join('\n\n');
}
