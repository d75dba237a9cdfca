export const upgrade = ({ list_lines }) => ({
  list_lines: list_lines.map((line) => ({ ...line, shop: null, note: null })),
});
