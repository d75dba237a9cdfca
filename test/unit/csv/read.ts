import { readCsv } from '@/domain/csv/read-csv';

/** What the reader makes of a file: its question, or each row as an expense or as why it is left out. */
export function read(content, currency = 'EUR', corrections = {}) {
  const { question, rows } = readCsv(Buffer.from(content), currency, corrections);
  if (question) return `asks ${question}`;
  return rows.map(
    ({ expense, reason }) =>
      reason ?? `${expense.date} ${expense.refund ? '-' : ''}${expense.amount} ${expense.note}`,
  );
}
