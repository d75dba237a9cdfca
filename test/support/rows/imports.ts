// prettier-ignore
export const ROWS = {
  imported_rows: [
    { id: 'e-refund', key: '2027-01-05 -0.3 vet', digest: 'a.b', reference: 'c.d', pending: 1, expense_id: 'e-refund' },
  ],
  filing_rules: [
    { subject: 'payee', key: 'vet', incoming: 1, name: 'Vet', treatment: 'refund', category_id: 'animals' },
  ],
};
