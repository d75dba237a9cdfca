import type { Writer } from '@/db/database';
import { expenses } from '@/db/schema/expenses';
import { items } from '@/db/schema/stock';
import { updateSettings } from '@/db/settings';

import { addSampleBills } from './bills';
import { addSampleBudgets } from './budgets';
import { addSampleLedger } from './ledger';
import { addSamplePeople } from './people';
import { addSampleRecords } from './records';
import { addSampleSavings } from './savings';
import { addSampleShopping } from './shopping';
import { addSampleStock } from './stock';
import { addSampleWardrobe } from './wardrobe';
import { addSampleWarranty } from './warranty';

/** A family of four, some months into using the app. Its dates count back from today. */
export async function addSampleHousehold(writer: Writer, receipts: string[] = []): Promise<void> {
  if ((await writer.db.$count(items)) + (await writer.db.$count(expenses)) > 0) {
    throw new Error('The sample needs an empty household. Use Erase all in Settings first.');
  }
  await addSampleStock(writer);
  await addSampleShopping(writer);
  await addSampleWardrobe(writer);
  await addSampleLedger(writer);
  await addSampleBills(writer);
  await addSampleBudgets(writer);
  await addSampleSavings(writer);
  await addSampleRecords(writer);
  await addSamplePeople(writer);
  await addSampleWarranty(writer, receipts);
  await updateSettings(writer, { showsWelcome: false });
}
