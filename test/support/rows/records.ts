// prettier-ignore
export const ROWS = {
  date_events: [{ id: 'wedding', title: 'Wedding', date: '2019-03-14', yearly: 1, pinned: 1, warn_days: 7,
    tags: '["us"]', search_text: 'wedding\nus', created_at: 1 },
    { id: 'nainai', title: '奶奶', date: '1950-09-14', yearly: 1, pinned: 0, tags: '[]', counts_years: 0, counts_up: 1,
      lunar: '{"calendar":"chinese","month":8,"leap":false,"day":3}', time: '18:30', note: 'Noodles',
      import_key: 'a@b', search_text: '奶奶\nnoodles', created_at: 1 }],
  chores: [
    { id: 'bins', title: 'Bins', cycle: 'weekly', every: 1, weekdays: '[1,4]', starts_on: '2027-01-04',
      rota: '["ben","ana"]', search_text: 'bins', created_at: 1 },
    { id: 'filter', title: 'Filter', cycle: 'monthly', every: 2, weekdays: '[]', month_day: 31,
      week_start: 0, due_on: '2026-12-31',
      starts_on: '2027-01-04', search_text: 'filter', created_at: 1 },
  ],
  chore_tasks: [{ chore_id: 'bins', date: '2027-01-07', status: 'done', stands_for: '2027-01-11',
    done_by: 'ana', turn_of: 'ana' }],
  notes: [{ id: 'wifi', kind: 'note', title: 'Wi-Fi', pinned: 1, open_count: 3, titled: 1,
    happened_on: '2020-05-01', date: '2027-01-02',
    updated_at: 1, tags: '["home"]', preview: '007', body: '007', search_text: 'wi-fi\nhome\n007' }],
};

export const SETTINGS = { card_order: '["chores"]', hidden_cards: '["spending"]', shows_welcome: 1 };
