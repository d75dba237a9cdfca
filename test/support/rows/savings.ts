const move = (id, jar, amount, rest = {}) => ({
  id,
  jar_id: jar,
  amount,
  date: '2027-01-04',
  created_at: 1,
  ...rest,
});
const craving = (id, name, status, rest) => ({
  id,
  name,
  status,
  threshold: 3,
  tags: '[]',
  search_text: name.toLowerCase(),
  created_at: 1,
  ...rest,
});

// prettier-ignore
export const ROWS = {
  cravings: [
    craving('lamp', 'Lamp', 'active', { thought_count: 4, last_reminded_count: 3, tags: '["wait_sale"]' }),
    craving('boots', 'Boots', 'resisted', { price: 4000, decided_on: '2027-01-04' }),
    craving('game', 'Game', 'bought', { price: 2999, decided_on: '2027-01-05', expense_id: 'e-craving' }),
  ],
  named_cravings: [{ craving_id: 'lamp', thought_count: 4 }],
  jars: [{ id: 'holiday', kind: 'goal', name: 'Holiday', goal: 150000, target_date: '2027-07-01', created_at: 1 }],
  jar_moves: [
    move('resisted', 'nest_egg', 4000, { craving_id: 'boots' }),
    move('saved', 'holiday', 10000, { note: 'Birthday money' }),
    move('out', 'holiday', -2050, { transfer_id: 'out' }),
    move('in', 'reward', 2050, { transfer_id: 'out' }),
    move('treat', 'reward', -450, { expense_id: 'e-reward' }),
    move('mended', 'reward', 100, { correction: 1 }),
  ],
};
