const person = (id, name, rest) => ({ id, name, search_text: id, usual_share: 1, created_at: 1, ...rest });
const division = '{"weights":[["ana",2],["ben",1]],"first":1}';

// prettier-ignore
export const ROWS = {
  people: [
    person('ana', 'Ana', { colour: 'blue', me: 1, archived: 0 }),
    person('ben', 'Ben', { colour: 'green', me: 0, archived: 1, joined_on: '2026-03-01', left_on: '2027-01-01' }),
  ],
  repayments: [{ id: 'paid-back', from_id: 'ben', to_id: 'ana', amount: 500, date: '2027-01-06', note: 'Cash',
    plan: '[{"fromId":"ben","toId":"ana","amount":31167}]', created_at: 1 }],
};

export const SHARED = { paid_by: 'ana', division };
