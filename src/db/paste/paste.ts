import { and, eq, gte } from 'drizzle-orm';

import { splitAtAnd } from '@/domain/paste/pairs';
import { type PastedLine, withArrived } from '@/domain/paste/pasted-line';
import {
  type Destination,
  type ListText,
  MOST_LINES,
  problemOf,
  type ReadLine,
  readList,
  type Writing,
} from '@/domain/paste/read-list';
import { spanOf } from '@/domain/paste/stamp';
import { RuleError } from '@/domain/rule-error';
import { totalQuantity } from '@/domain/shopping/line';
import { foldKey, truncate } from '@/utils/text';

import { among } from '../conditions';
import type { Reader, Writer } from '../database';
import { arrivals, lines } from '../schema/shopping';
import { items, stockChanges } from '../schema/stock';
import { type ListChange, putOnList } from '../shopping/add-lines';
import { isOpen } from '../shopping/lines';
import { resolveLines } from '../shopping/resolve';
import { type Stocktake, takeStock } from '../stock/stocktake';

const QUOTED_LENGTH = 30;

// The writes take the text and read it themselves, so they never save a preview that has fallen behind.

/** Takes "milk and eggs" apart, unless the household has something of that very name. */
async function withPairsSplit({ db }: Reader, read: ReadLine[], writing: Writing): Promise<ReadLine[]> {
  const split = read.map((line) => ({ line, parts: splitAtAnd(line, writing) }));
  const keys = split.flatMap(({ line, parts }) => (parts.length > 1 ? foldKey(line.name) : []));
  if (keys.length === 0) return read;
  const own = await db
    .select({ key: items.nameKey })
    .from(items)
    .where(among(items.nameKey, keys))
    .union(
      db
        .select({ key: lines.nameKey })
        .from(lines)
        .where(and(isOpen, among(lines.nameKey, keys))),
    );
  return split.flatMap(({ line, parts }) =>
    own.some(({ key }) => key === foldKey(line.name)) ? line : parts,
  );
}

/** What a text means to this household. Null for one past the limit. */
export async function readAgainstStock(reader: Reader, typed: ListText): Promise<PastedLine[] | null> {
  const entries = readList(typed);
  const read = entries && (await withPairsSplit(reader, entries, typed));
  if (!read || read.length > MOST_LINES) return null;
  const resolved = await resolveLines(reader, read, {
    language: typed.language,
    groupOf: ({ problem, quantity, source, ticked, stamp }) =>
      problem || !quantity ? source : `${ticked} ${stamp}`,
  });
  const [since] = read
    .flatMap(({ ticked, stamp }) => (ticked ? spanOf(stamp, reader.today).earliest : []))
    .sort();
  const { earliest, latest } = arrivals;
  const earlier = since
    ? await reader.db
        .select({ earliest, latest, itemId: stockChanges.itemId, quantity: stockChanges.amount })
        .from(arrivals)
        .innerJoin(stockChanges, eq(stockChanges.id, arrivals.id))
        .where(gte(latest, since))
    : [];
  return withArrived(resolved, earlier, reader.today);
}

async function requireRead(reader: Reader, typed: ListText): Promise<PastedLine[]> {
  const read = await readAgainstStock(reader, typed);
  if (!read) throw new RuleError('paste.tooMany', { values: { limit: MOST_LINES } });
  return read;
}

/** The ticked or the unticked lines, once each of them can be saved, and then the others. */
export async function soundLines(
  reader: Reader,
  pasted: ListText,
  destination: Destination,
  ticked: boolean,
): Promise<[sound: PastedLine[], others: PastedLine[]]> {
  const read = await requireRead(reader, pasted);
  const wanted = read.filter((line) => line.ticked === ticked);
  const faulty = wanted.find((line) => problemOf(line, destination));
  if (faulty)
    throw new RuleError('paste.fixLine', { values: { start: truncate(faulty.source, QUOTED_LENGTH) } });
  return [
    wanted.map((line) => ({ ...line, quantity: totalQuantity([line]) })),
    read.filter((line) => line.ticked !== ticked),
  ];
}

/** The one-line field. Sent twice with one id, it counts once. */
export async function addTypedLine(writer: Writer, lineId: string, typed: ListText): Promise<ListChange> {
  const read = await requireRead(writer, typed);
  const problem = read.map((line) => problemOf(line, 'shopping')).find(Boolean);
  if (problem) throw problem;
  return putOnList(
    writer,
    read.map((line, index) => (index === 0 ? { ...line, lineId } : line)),
    'sum',
  );
}

/** Sets the list's quantities, so pasting twice changes nothing. */
export async function pasteToList(writer: Writer, pasted: ListText): Promise<ListChange> {
  const [wanted] = await soundLines(writer, pasted, 'shopping', false);
  return putOnList(writer, wanted, 'set');
}

export async function pasteToStock(writer: Writer, pasted: ListText): Promise<Stocktake> {
  const [counted] = await soundLines(writer, pasted, 'stock', false);
  return takeStock(writer, counted);
}
