// prettier-ignore
export const ROWS = {
  pieces: ['coat', 'scarf'].map((id) => ({ id, name: id, type: 'outerwear', brand: 'Harlow', colour: 'Red',
    price: 9000, photo: `${id}.jpg`, tags: '["winter"]', search_text: id, created_at: 1 })),
  wears: [{ piece_id: 'coat', day: '2027-01-03' }],
  outfits: [{ id: 'walk', name: 'Sunday walk', created_at: 1 }],
  outfit_pieces: [{ outfit_id: 'walk', piece_id: 'coat' }],
};
