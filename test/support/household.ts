import { startUp } from '@/workflows/start-up';

import { fakeServices } from '../fakes/services';

/**
 * A started app with no screens, on 8 January 2027 unless told otherwise. It is a workflow's
 * context, with `read`, `write`, `clock` and `sql` at hand.
 */
export async function openHousehold(options?) {
  const services = await fakeServices(options);
  const app = await startUp(services);
  return {
    ...app,
    read: app.database.read,
    write: app.database.write,
    clock: services.clock,
    sql: (statement, params?) => app.database.exclusive((connection) => connection.query(statement, params)),
  };
}

/** Every row of every table, to compare two states. */
export async function dump(home) {
  const tables = {};
  for (const [name] of await home.sql(`SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`)) {
    tables[name] = await home.sql(`SELECT * FROM "${name}" ORDER BY 1, 2`);
  }
  return tables;
}

/** The same of any database, with each row's cells by name, in the order in which the rows were added. */
export async function cellsOf(connection) {
  const tables = {};
  for (const [name] of await connection.query(`SELECT name FROM sqlite_schema WHERE type = 'table'`)) {
    const columns = (await connection.query('SELECT name FROM pragma_table_info(?)', [name])).flat();
    const rows = await connection.query(`SELECT * FROM "${name}" ORDER BY rowid`);
    tables[name] = rows.map((row) => Object.fromEntries(columns.map((column, at) => [column, row[at]])));
  }
  return tables;
}
