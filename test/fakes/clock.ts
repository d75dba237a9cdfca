/** Stands still but for a millisecond at each reading, so that records keep their order. */
export function fakeClock(start, zone) {
  let instant;
  const clock = {
    now: () => instant++,
    timeZone: () => zone,
    /** To an ISO instant, or to noon UTC of a day. */
    set(moment) {
      instant = Date.parse(moment.includes('T') ? moment : `${moment}T12:00:00Z`);
    },
  };
  clock.set(start);
  return clock;
}
