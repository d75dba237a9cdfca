import { eq } from 'drizzle-orm';

import { completeFromStock, namesIn } from '@/domain/paste/from-stock';
import {
  type Destination,
  MOST_LINES,
  problemOf,
  type ReadLine,
  readList,
  type ListText,
} from '@/domain/paste/read-list';
import { RuleError } from '@/domain/rule-error';
import { summedByKey } from '@/domain/shopping/line';
import { truncate } from '@/utils/text';

import type { Reader, Writer } from '../database';
import { stockChanges } from '../schema/stock';
import { addLines, type ListChange, setLines, undoListChange } from '../shopping/add-lines';
import { removeOpenLines } from '../shopping/edit-lines';
import { isOpenFor } from '../shopping/lines';
import { listItemsNamed } from '../shopping/suggestions';
import { addPurchases, takeBackPurchases } from '../stock/purchases';
import { type Stocktake, takeStock } from '../stock/stocktake';

const QUOTED_LENGTH = 30;

// The writes take the text and read it themselves, so they never save a preview that has fallen behind.

/** Null for a text past the limit. */
export async function readAgainstStock(reader: Reader, typed: ListText): Promise<ReadLine[] | null> {
  const read = readList(typed);
  return read?.length ? completeFromStock(read, await listItemsNamed(reader, namesIn(read))) : read;
}

async function requireRead(reader: Reader, typed: ListText): Promise<ReadLine[]> {
  const read = await readAgainstStock(reader, typed);
  if (!read) throw new RuleError('paste.tooMany', { values: { limit: MOST_LINES } });
  return read;
}

/** The ticked or the unticked lines, once each of them can be saved. */
async function soundLines(
  reader: Reader,
  pasted: ListText,
  destination: Destination,
  ticked: boolean,
): Promise<ReadLine[]> {
  const read = (await requireRead(reader, pasted)).filter((line) => line.ticked === ticked);
  const faulty = read.find((line) => problemOf(line, destination));
  if (faulty)
    throw new RuleError('paste.fixLine', { values: { start: truncate(faulty.source, QUOTED_LENGTH) } });
  return read;
}

/** The one-line field. Sent twice with one id, it counts once. */
export async function addTypedLine(writer: Writer, lineId: string, typed: ListText): Promise<ListChange> {
  const read = await requireRead(writer, typed);
  const problem = read.map((line) => problemOf(line, 'shopping')).find(Boolean);
  if (problem) throw problem;
  return addLines(
    writer,
    read.map((line, index) => (index === 0 ? { ...line, lineId } : line)),
  );
}

/** Sets the list's quantities, so pasting twice changes nothing. */
export const pasteToList = async (writer: Writer, pasted: ListText): Promise<ListChange> =>
  setLines(writer, await soundLines(writer, pasted, 'shopping', false));

export const pasteToStock = async (writer: Writer, pasted: ListText): Promise<Stocktake> =>
  takeStock(writer, summedByKey(await soundLines(writer, pasted, 'stock', false)));

/** Someone else's shopping, kept for Undo. */
interface Delivery {
  purchaseIds: string[];
  closed: ListChange;
}

/** Adds the ticked lines to stock and closes their open lines, outside any trip. Null for an id that came before. */
export async function receiveBought(writer: Writer, id: string, pasted: ListText): Promise<Delivery | null> {
  if ((await writer.db.$count(stockChanges, eq(stockChanges.id, id))) > 0) return null;
  const bought = await soundLines(writer, pasted, 'stock', true);
  const purchases = bought.map((line, index) => ({ ...line, id: index === 0 ? id : writer.newId() }));
  await addPurchases(writer, purchases);
  return {
    purchaseIds: purchases.map((purchase) => purchase.id),
    closed: await removeOpenLines(writer, isOpenFor(bought)),
  };
}

export async function undoDelivery(writer: Writer, { purchaseIds, closed }: Delivery): Promise<void> {
  await takeBackPurchases(writer, purchaseIds);
  await undoListChange(writer, closed);
}
