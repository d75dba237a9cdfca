export const upgrade = ({ items, trips }) => ({
  items: items.map((item) => ({ ...item, shop: null, picture: null })),
  trips: trips.map((trip) => ({ ...trip, shop: null })),
});
