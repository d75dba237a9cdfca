export const upgrade = ({ settings, chores, chore_tasks, date_events, notes }) => ({
  settings: settings.map((row) => ({ ...row, card_order: '[]', hidden_cards: '[]', shows_welcome: 0 })),
  chores: chores.map((row) => ({ ...row, week_start: 1, due_on: null })),
  chore_tasks: chore_tasks.map((row) => ({ ...row, stands_for: null })),
  date_events: date_events.map((row) => ({
    ...row,
    lunar: null,
    counts_years: 1,
    counts_up: Number(Date.parse(row.date) <= row.created_at),
    time: null,
    import_key: null,
    note: null,
  })),
  notes: notes.map((row) => ({ ...row, titled: 0, happened_on: row.kind === 'moment' ? row.date : null })),
});
