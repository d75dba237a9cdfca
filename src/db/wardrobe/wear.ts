import { and, between, count, eq, sql } from 'drizzle-orm';

import { RuleError } from '@/domain/rule-error';
import { type Day, firstDayOf, lastDayOf, type Month } from '@/utils/days';

import { among } from '../conditions';
import type { Reader, Writer } from '../database';
import { pieces, wears } from '../schema/wardrobe';

// Wear belongs to pieces alone. Wearing an outfit is wearing the pieces that it has at that moment.

export interface Wear {
  pieceIds: string[];
  day: Day;
}

const changed = (rows: { id: string }[], day: Day): Wear | null =>
  rows.length > 0 ? { pieceIds: rows.map(({ id }) => id), day } : null;

/** Gives the pieces that did not have the day yet, for Undo, or null if all had. */
export async function addWear(writer: Writer, wear: Wear): Promise<Wear | null> {
  if (wear.day > writer.today) throw new RuleError('wear.future');
  return restoreWear(writer, wear);
}

/** Takes any day, since one that was removed may date from when the clock was ahead. */
export async function restoreWear({ db }: Writer, { pieceIds, day }: Wear): Promise<Wear | null> {
  const added = await db
    .insert(wears)
    .select(sql`SELECT ${pieces.id}, ${day} FROM ${pieces} WHERE ${among(pieces.id, pieceIds)}`)
    .onConflictDoNothing()
    .returning({ id: wears.pieceId });
  return changed(added, day);
}

/** Gives the pieces that had the day, for Undo, or null if none had. */
export async function removeWear({ db }: Writer, { pieceIds, day }: Wear): Promise<Wear | null> {
  const removed = await db
    .delete(wears)
    .where(and(among(wears.pieceId, pieceIds), eq(wears.day, day)))
    .returning({ id: wears.pieceId });
  return changed(removed, day);
}

/** The days of a month on which all these pieces were worn. */
export async function listDaysWorn({ db }: Reader, pieceIds: string[], month: Month): Promise<Day[]> {
  const rows = await db
    .select({ day: wears.day })
    .from(wears)
    .where(and(among(wears.pieceId, pieceIds), between(wears.day, firstDayOf(month), lastDayOf(month))))
    .groupBy(wears.day)
    .having(eq(count(), pieceIds.length));
  return rows.map(({ day }) => day);
}
