import { and, desc, eq } from 'drizzle-orm';

import type { Piece, PieceType } from '@/domain/wardrobe/piece';

import { matching } from '../conditions';
import type { Page, Reader, Writer } from '../database';
import { type Removed, removeRows } from '../removal';
import { searchTextFor } from '../schema/traits';
import { outfitPieces, pieces } from '../schema/wardrobe';

export const pieceColumns = {
  id: pieces.id,
  name: pieces.name,
  type: pieces.type,
  brand: pieces.brand,
  colour: pieces.colour,
  photo: pieces.photo,
  tags: pieces.tags,
};

/** The newest first. */
export const listPieces = (
  { db }: Reader,
  page: Page,
  type: PieceType | 'all',
  typed: string,
): Promise<Piece[]> =>
  db
    .select(pieceColumns)
    .from(pieces)
    .where(and(type === 'all' ? undefined : eq(pieces.type, type), matching(pieces.searchText, typed)))
    .orderBy(desc(pieces.createdAt))
    .limit(page.limit)
    .offset(page.offset);

export const getPiece = async ({ db }: Reader, id: string): Promise<Piece | null> =>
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
  removeRows(writer, [pieces, eq(pieces.id, id)], [outfitPieces, eq(outfitPieces.pieceId, id)]);
