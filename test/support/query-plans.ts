/** The statements that a job runs, each as `[sql, params]`. */
export async function statementsOf(home, job) {
  const query = jest.spyOn(await home.services.database.open(), 'query');
  try {
    await job();
    return [...query.mock.calls];
  } finally {
    query.mockRestore();
  }
}

/** Every step of SQLite's plans for the statements that a job runs. */
export async function planOf(home, job) {
  const steps = [];
  for (const [statement, params] of await statementsOf(home, job)) {
    steps.push(...(await home.sql(`EXPLAIN QUERY PLAN ${statement}`, params)).map((row) => row[3]));
  }
  return steps;
}

/** The tables that a job reads from end to end, with no index. */
export async function tablesScannedBy(home, job) {
  const scanned = (await planOf(home, job)).flatMap(
    (step) => /^SCAN (\w+)( LEFT-JOIN)?$/.exec(step)?.[1] ?? [],
  );
  return [...new Set(scanned)];
}
