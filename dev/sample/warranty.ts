import type { Writer } from '@/db/database';
import { saveRepair } from '@/db/records/repairs';
import { saveItem } from '@/db/stock/save-item';
import { blankItem } from '@/domain/stock/item';
import { yearsAfter } from '@/domain/warranty';

import { daysAgo } from './history';

/** A vacuum cleaner whose warranty is running out, and which was once mended under it. */
export async function addSampleWarranty(writer: Writer, photos: string[]): Promise<void> {
  const [buyer, mender] = [daysAgo(writer, 685), daysAgo(writer, 200)];
  const itemId = writer.newId();
  await saveItem(buyer, {
    ...blankItem(itemId, { name: 'Vacuum cleaner', unit: '' }),
    quantity: 1000,
    price: 22_900,
    priceQuantity: 1000,
    purchaseDate: buyer.today,
    warrantyUntil: yearsAfter(buyer.today, 2),
    note: 'Serial VC-4471-0923. Bags: type G.',
    photos,
  });
  await saveRepair(mender, {
    id: writer.newId(),
    itemId,
    title: 'Cable will not rewind',
    vendor: 'Northmoor Service',
    location: null,
    cost: 0,
    status: 'done',
    openedOn: mender.today,
    closedOn: mender.today,
  });
}
