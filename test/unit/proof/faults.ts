/** Counts the statements on the household's database and on backup files, and fails the one that is asked for. */
export async function saboteurOf({ services: { database, backups } }) {
  const saboteur = { countdown: -1, failed: [] };
  const rigged = (connection) => {
    for (const method of ['exec', 'query']) {
      const run = connection[method];
      connection[method] = async (statement, params) => {
        if (saboteur.countdown-- !== 0) return run(statement, params);
        saboteur.failed.push(statement);
        throw new Error('disk I/O error');
      };
    }
    return connection;
  };
  rigged(await database.open());
  const { open } = backups;
  backups.open = (name, job) => open(name, (connection) => job(rigged(connection)));
  return saboteur;
}

/** Most writes would fit into the gaps of a full file, so here each row that changes needs a new page. */
export async function addBallast(home) {
  const tables = (await home.sql(`SELECT name FROM sqlite_schema WHERE type = 'table'`)).flat();
  const ballast = `INSERT INTO categories VALUES (hex(zeroblob(5000)), 'item', 'x', 'x', 0);
    DELETE FROM categories WHERE length(id) = 10000`;
  const triggers = tables.flatMap((table) =>
    ['INSERT', 'UPDATE', 'DELETE'].map((verb) => {
      const row = verb === 'INSERT' ? 'NEW' : 'OLD';
      const when = table === 'categories' ? `WHEN length(${row}.id) < 10000` : '';
      return `CREATE TEMP TRIGGER ${table}_${verb} AFTER ${verb} ON main.${table} ${when} BEGIN ${ballast}; END`;
    }),
  );
  await home.sql(triggers.join(';'));
}
