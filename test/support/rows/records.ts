// prettier-ignore
export const ROWS = {
  date_events: [{ id: 'wedding', title: 'Wedding', date: '2019-03-14', yearly: 1, pinned: 1, warn_days: 7,
    tags: '["us"]', search_text: 'wedding\nus', created_at: 1 }],
  chores: [
    { id: 'bins', title: 'Bins', cycle: 'weekly', every: 1, weekdays: '[1,4]', starts_on: '2027-01-04',
      search_text: 'bins', created_at: 1 },
    { id: 'filter', title: 'Filter', cycle: 'monthly', every: 2, weekdays: '[]', month_day: 31,
      starts_on: '2027-01-04', search_text: 'filter', created_at: 1 },
  ],
  chore_tasks: [{ chore_id: 'bins', date: '2027-01-07', status: 'done' }],
  notes: [{ id: 'wifi', kind: 'note', title: 'Wi-Fi', pinned: 1, open_count: 3, date: '2027-01-02',
    updated_at: 1, tags: '["home"]', preview: '007', body: '007', search_text: 'wi-fi\nhome\n007' }],
};
