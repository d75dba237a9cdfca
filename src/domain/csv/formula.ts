/** Text that a spreadsheet would run as a formula. An export puts an apostrophe before it. */
export const FORMULA_START = /^'*[=+\-@＝＋－＠]/;

/** A cell without what kept a spreadsheet from changing it: that apostrophe, or a bank's `="…"`. */
export const unguarded = (cell: string): string =>
  cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell.replace(/^="(.*)"$/, '$1');
