export const upgrade = ({ items, notes, repairs }) => ({
  items: items.map((item) => ({ ...item, note: null, warranty_until: null, photos: '[]' })),
  notes: notes.map((note) => ({ ...note, photos: '[]' })),
  repairs: repairs.map((repair) => ({ ...repair, item_id: null, photos: '[]' })),
});
