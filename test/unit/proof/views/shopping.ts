export const VIEWS = {
  [`status, name_key || '|' || unit_key, quantity FROM list_lines WHERE trip_id IS NULL`]: (ref) =>
    ['open', 'bought'].flatMap((status) => ref[status].map(({ key, quantity }) => [status, key, quantity])),
};
