import { trashExpense } from '@/db/ledger/trash';
import { listReceiptOffers } from '@/db/people/receipts';
import { LANGUAGES } from '@/domain/language';
import { readList } from '@/domain/paste/read-list';
import { receiptsIn, receiptText } from '@/domain/people/receipt';
import { i18n, switchLanguage } from '@/i18n/i18n';

import { openFlat } from './flat';
import { spend } from '../ledger/spend';

const when = { date: '2027-01-08', time: '10:31' };

test.each(LANGUAGES)('a total written in %s reads back, and is no line of the list', (language) => {
  switchLanguage(language);
  const words = { total: i18n.t('receipt.total'), paidBy: i18n.t('sharing.paidBy'), mark: ',' };
  for (const receipt of [
    { ...when, shop: 'Lidl (Nord), Hall 2', amount: 123_405, currency: 'EUR', payer: 'Ben: Jr.' },
    { ...when, shop: null, amount: 974, currency: 'JPY', payer: null },
  ]) {
    const text = `- [x] Milk 2 L\r\n${receiptText(receipt, words)} `;
    expect(receiptsIn(text)).toMatchObject([receipt]);
    expect(readList({ text, language: 'en', marks: { decimal: '.', group: ',' } })).toHaveLength(1);
  }
});

test('a pasted total is offered until it has been recorded', async () => {
  const home = await openFlat();
  const line = 'Total: 23.40 EUR, 2027-01-08 10:31. Paid by: Ben';
  const pasted = receiptsIn([line, line, line.replace('01-08', '01-15')].join('\n'));
  const statuses = async () => (await home.read(listReceiptOffers, pasted)).map(({ status }) => status);
  await spend(home, { id: pasted[0].id });
  expect(await statuses()).toEqual(['recorded', 'new']);
  await home.write(trashExpense, pasted[0].id);
  expect(await statuses()).toEqual(['trashed', 'new']);
});
