import { expect } from '../app';
import { chooseFile } from '../choose-file';
import { tour } from './tour';

const LONG = 'A rather long title that someone typed because every single word of it mattered.';

const openRow = async (app, name) => {
  await app.screen.getByRole('button', { name }).click();
  await expect(app.button('Delete')).toBeVisible();
};

tour('Records with nothing in it', async ({ app, look }) => {
  await app.open('/records/notes');
  await expect(app.button('Add first note')).toBeVisible();
  await look('notes-empty');
  await app.goTo('Home');
  await app.button('Add first note').scrollIntoViewIfNeeded();
  await look('home-records-empty');
});

tour('Dates and Chores of the sample household', async ({ app, look }) => {
  await app.open('/records/dates');
  await app.loadSample();
  await expect(app.screen).toContainText('in 6 days');
  await look('dates');
  await openRow(app, 'Mia’s birthday');
  await look('date-editor');
  await app.press('Back');

  await app.goTo('Chores');
  await expect(app.screen).toContainText('was due Jan 6');
  await look('chores');
  await openRow(app, /^Put the bins out$/);
  await look('chore-editor');
  await app.press('Back');

  await app.goTo('Home');
  await app.screen.getByText('Weekends away').scrollIntoViewIfNeeded();
  await look('home-records');
});

tour('Notes and Repairs of the sample household', async ({ app, look }) => {
  await app.open('/records/notes');
  await app.loadSample();
  await expect(app.screen).toContainText('On this day in 2025');
  await look('notes');
  await openRow(app, 'Leo rode');
  await look('note-editor');
  await app.press('Back');

  await app.goTo('Repairs');
  await expect(app.screen).toContainText('Dripping tap');
  await look('repairs');
  await openRow(app, 'Dishwasher pump');
  await look('repair-editor');
});

tour('Records with long titles and large amounts', async ({ app, look }) => {
  await app.open('/records/dates');
  await app.loadSample();
  for (const table of ['date_events', 'chores', 'notes', 'repairs'])
    await app.sql(`UPDATE ${table} SET title = ?`, [LONG]);
  await app.sql('UPDATE repairs SET cost = 99999999900, vendor = ?', [LONG]);
  for (const segment of ['Dates', 'Chores', 'Notes', 'Repairs']) {
    await app.goTo(segment);
    await expect(app.screen).toContainText(LONG);
    await look(`${segment.toLowerCase()}-long`);
  }
});

tour('Common chores, Home’s cards, a lunar date and a calendar file', async ({ app, look }) => {
  await app.open('/records/chores');
  await expect(app.screen).toContainText('Common chores');
  await look('chores-empty');
  await app.goTo('Home');
  for (const name of ['Dismiss welcome', 'Arrange Home']) await app.press(name);
  await look('home-arrange');
  await app.press('Close');

  for (const name of ['Add first date', 'More']) await app.press(name);
  await app.choose('Korean lunar');
  await app.press('Lunar date: None');
  await look('lunar-date');

  await app.open('/dates/files');
  const events = ['Trip', 'Choir\nRRULE:FREQ=WEEKLY'].map(
    (lines) => `BEGIN:VEVENT\nDTSTART:20260509\nSUMMARY:${lines}\nEND:VEVENT\n`,
  );
  await chooseFile(app, 'Choose file', 'family.ics', events.join(''));
  await expect(app.button('Import 1 date')).toBeVisible();
  await look('dates-preview');
});
