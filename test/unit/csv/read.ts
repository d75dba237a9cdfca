import { utils, write } from '@e965/xlsx';

import { readSource } from '@/domain/csv/formats/source';
import { readTables } from '@/domain/csv/reading';

/** Does sliced work in one go. */
export function finish(work) {
  for (let step = work.next(); ; step = work.next()) if (step.done) return step.value;
}

export const readingOf = (content, currency = 'EUR', corrections = {}) =>
  finish(readTables(finish(readSource(Buffer.from(content), corrections)), currency, { 0: corrections }));

/** What the reader makes of a file: its question, or each row as an expense, as "income" or as why it is left out. */
export function read(content, currency?, corrections?) {
  const { tables, rows } = readingOf(content, currency, corrections);
  const { question } = tables.find((table) => table.question) ?? {};
  if (question) return `asks ${question}`;
  return rows.map(
    ({ expense: { date, kind, amount, note } = {}, reason }) =>
      reason ?? (kind === 'income' ? kind : `${date} ${kind === 'refund' ? '-' : ''}${amount} ${note}`),
  );
}

export function workbookOf(bookType, sheets, properties = {}) {
  const book = { ...utils.book_new(), Workbook: properties };
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return write(book, { bookType, type: 'buffer', compression: true });
}
