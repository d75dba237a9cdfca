import { readdirSync } from 'node:fs';

/** Each query of the database, with the rows that the reference expects of it. */
const VIEWS = Object.assign(
  {},
  ...readdirSync(`${__dirname}/views`).map((file) => jest.requireActual(`./views/${file}`).VIEWS),
);

const textOf = (query, rows) => [query, ...rows.map((row) => JSON.stringify(row)).sort()].join('\n  ');

/** The household as text, in the same words from either side. */
export const viewOfReference = (ref) =>
  Object.entries(VIEWS)
    .map(([query, rows]) => textOf(query, rows(ref)))
    .join('\n');

export async function viewOfDatabase(connection) {
  const views = Object.keys(VIEWS).map(async (query) =>
    textOf(query, await connection.query(`SELECT ${query}`)),
  );
  return (await Promise.all(views)).join('\n');
}
