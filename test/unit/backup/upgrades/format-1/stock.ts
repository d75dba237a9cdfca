const withCells = (rows, cells) => rows.map((row) => ({ ...row, ...cells }));

export const upgrade = ({ items, packs, stock_changes, trips, settings }) => ({
  items: withCells(items, {
    shop: null,
    picture: null,
    keeps_opened: null,
    checked_on: null,
    left_unfiled: 0,
  }),
  packs: withCells(packs, { place_id: null, opened_on: null, estimated: 0 }),
  stock_changes: withCells(stock_changes, { guessed: 0, taken_packs: null }),
  trips: withCells(trips, { shop: null }),
  settings: withCells(settings, { usual_dates: 0, line_totals: 0 }),
});
