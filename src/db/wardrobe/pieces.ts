import { and, asc, desc, eq, type SQL, sql } from 'drizzle-orm';

import {
  type Arrangement,
  NEWEST_FIRST,
  type Piece,
  type PieceType,
  type WornPiece,
} from '@/domain/wardrobe/piece';
import type { Day } from '@/utils/days';

import { matching } from '../conditions';
import type { Page, Reader, Writer } from '../database';
import { type Removed, removeRows } from '../removal';
import { searchTextFor } from '../schema/traits';
import { outfitPieces, pieces, wears } from '../schema/wardrobe';

// The tables are named in full, as Drizzle leaves them out of a select list.
export const timesWorn = sql<number>`(SELECT count(*) FROM wears WHERE wears.piece_id = pieces.id)`;
const lastWorn = sql<Day | null>`(SELECT max(wears.day) FROM wears WHERE wears.piece_id = pieces.id)`;

const ORDERS: Record<Arrangement['order'], SQL[]> = {
  newest: [],
  mostWorn: [desc(timesWorn), desc(lastWorn)],
  leastWorn: [asc(timesWorn), asc(lastWorn)],
};

export const pieceColumns = {
  id: pieces.id,
  name: pieces.name,
  type: pieces.type,
  brand: pieces.brand,
  colour: pieces.colour,
  price: pieces.price,
  photo: pieces.photo,
  tags: pieces.tags,
  wears: timesWorn,
  lastWorn,
};

export const listPieces = (
  { db, today }: Reader,
  page: Page,
  type: PieceType | 'all',
  typed: string,
  { order, unworn }: Arrangement = NEWEST_FIRST,
): Promise<WornPiece[]> =>
  db
    .select(pieceColumns)
    .from(pieces)
    .where(
      and(
        type === 'all' ? undefined : eq(pieces.type, type),
        matching(pieces.searchText, typed),
        unworn ? sql`ifnull(${lastWorn}, '') <= date(${today}, '-1 year')` : undefined,
      ),
    )
    .orderBy(...ORDERS[order], desc(pieces.createdAt))
    .limit(page.limit)
    .offset(page.offset);

export const getPiece = async ({ db }: Reader, id: string): Promise<WornPiece | null> =>
  (await db.select(pieceColumns).from(pieces).where(eq(pieces.id, id)).get()) ?? null;

export async function savePiece({ db, now }: Writer, { id, ...piece }: Piece): Promise<void> {
  const fields = { ...piece, searchText: searchTextFor(pieces, piece) };
  await db
    .insert(pieces)
    .values({ id, ...fields, createdAt: now })
    .onConflictDoUpdate({ target: pieces.id, set: fields });
}

/** Takes the piece out of its outfits too. Its photo stays, for Undo and for safety copies. */
export const deletePiece = (writer: Writer, id: string): Promise<Removed | null> =>
  removeRows(
    writer,
    [pieces, eq(pieces.id, id)],
    [outfitPieces, eq(outfitPieces.pieceId, id)],
    [wears, eq(wears.pieceId, id)],
  );
