import { readdirSync } from 'node:fs';

import { openHousehold } from './household';

/**
 * Together they give every column of every table a value, and leave nothing for the catch-up of 8 January
 * 2027 to do. Each exports `ROWS` by table, and perhaps `SETTINGS` by column.
 */
const SUBJECTS = readdirSync(`${__dirname}/rows`).map((file) => module.require(`./rows/${file}`));

export const PHOTOS = new Map([
  ['coat.jpg', Uint8Array.from({ length: 40_000 }, (_, index) => (index * 7) % 256)],
  ['scarf.jpg', Uint8Array.of(0xff, 0xd8, 0, 0, 0xff, 0xd9)],
]);

export async function openFullHousehold() {
  const home = await openHousehold();
  await home.sql('PRAGMA foreign_keys = OFF');
  for (const [table, rows] of SUBJECTS.flatMap(({ ROWS = {} }) => Object.entries(ROWS))) {
    for (const row of rows) {
      const columns = Object.keys(row);
      await home.sql(
        `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`,
        Object.values(row),
      );
    }
  }
  await home.sql('PRAGMA foreign_keys = ON');
  for (const [column, value] of SUBJECTS.flatMap(({ SETTINGS = {} }) => Object.entries(SETTINGS))) {
    await home.sql(`UPDATE settings SET ${column} = ?`, [value]);
  }
  await home.sql(`UPDATE settings SET reminder_on = 1, muted_subjects = '["low"]', locale = 'en', theme = 'dark',
    usual_dates = 1, line_totals = 1,
    exported_on = '2027-01-08', export_snoozed_on = '2027-01-03', next_reminder_at = 1799485200000,
    reminded_on = '2027-01-08'`);
  for (const [name, bytes] of PHOTOS) await home.services.photos.write(name, bytes);
  return home;
}

/** Every column of the schema, as `[table, column, type]`. */
export const columnsOf = (home) =>
  home.sql(`SELECT own.name, field.name, field.type
    FROM sqlite_schema AS own, pragma_table_info(own.name) AS field WHERE own.type = 'table'`);
