import { useTranslation } from 'react-i18next';

import { getPaidTrip, listReceiptOffers } from '@/db/people/receipts';
import { type PastedReceipt, type ReceiptOffer, receiptText } from '@/domain/people/receipt';
import type { Line } from '@/domain/shopping/line';
import { useServices } from '@/hooks/use-app';
import { useRead } from '@/hooks/use-read';
import { useFormat } from '@/hooks/use-settings';
import { bestOf } from '@/utils/collections';
import { localTimeAt } from '@/utils/local-time';

export const useReceiptOffers = (pasted: PastedReceipt[]): ReceiptOffer[] =>
  useRead(listReceiptOffers, pasted) ?? [];

/** The line that ends the text of these lines, if a finished trip bought some of them and cost something. */
export function useReceiptText(lines: readonly Line[] = []): string | null {
  const { t } = useTranslation();
  const { currency, marks } = useFormat();
  const { clock } = useServices();
  const [last] = bestOf(lines, ({ boughtAt }) => boughtAt ?? 0);
  const trip = useRead(getPaidTrip, last?.id ?? '');
  if (!trip || !last?.boughtAt) return null;
  return receiptText(
    { ...trip, currency, time: localTimeAt(last.boughtAt, clock.timeZone()).time },
    { total: t('receipt.total'), paidBy: t('sharing.paidBy'), mark: marks.decimal },
  );
}
