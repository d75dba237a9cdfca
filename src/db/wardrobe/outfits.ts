import { desc, eq, inArray, type SQL, sql } from 'drizzle-orm';

import { inDressingOrder, type Outfit, type Piece } from '@/domain/wardrobe/piece';
import { groupBy } from '@/utils/collections';

import { among } from '../conditions';
import type { Page, Reader, Writer } from '../database';
import { type Removed, removeRows } from '../removal';
import { pieceColumns } from './pieces';
import { outfitPieces, outfits, pieces } from '../schema/wardrobe';

async function outfitsWhere({ db }: Reader, where: SQL | undefined, page?: Page): Promise<Outfit[]> {
  const all = db
    .select({ id: outfits.id, name: outfits.name })
    .from(outfits)
    .where(where)
    .orderBy(desc(outfits.createdAt));
  const rows = await (page ? all.limit(page.limit).offset(page.offset) : all);
  const ids = rows.map(({ id }) => id);
  const worn = await db
    .select({ outfitId: outfitPieces.outfitId, piece: pieceColumns })
    .from(outfitPieces)
    .innerJoin(pieces, eq(pieces.id, outfitPieces.pieceId))
    .where(among(outfitPieces.outfitId, ids))
    .orderBy(pieces.name);
  const byOutfit = groupBy(worn, ({ outfitId }) => outfitId);
  return rows.map((outfit) => ({
    ...outfit,
    pieces: inDressingOrder(byOutfit.get(outfit.id)?.map(({ piece }) => piece) ?? []),
  }));
}

/** The newest first. */
export const listOutfits = (reader: Reader, page: Page): Promise<Outfit[]> =>
  outfitsWhere(reader, undefined, page);

export function listOutfitsWith(reader: Reader, page: Page, pieceId: string): Promise<Outfit[]> {
  const ids = reader.db
    .select({ id: outfitPieces.outfitId })
    .from(outfitPieces)
    .where(eq(outfitPieces.pieceId, pieceId));
  return outfitsWhere(reader, inArray(outfits.id, ids), page);
}

export async function getOutfit(reader: Reader, id: string): Promise<Outfit | null> {
  const [outfit = null] = await outfitsWhere(reader, eq(outfits.id, id));
  return outfit;
}

/** A piece that was deleted while the builder was open is left out. */
export async function saveOutfit({ db, now }: Writer, { id, name, ...outfit }: Outfit<Piece>): Promise<void> {
  const pieceIds = outfit.pieces.map((piece) => piece.id);
  await db
    .insert(outfits)
    .values({ id, name, createdAt: now })
    .onConflictDoUpdate({ target: outfits.id, set: { name } });
  await db.delete(outfitPieces).where(eq(outfitPieces.outfitId, id));
  await db
    .insert(outfitPieces)
    .select(sql`SELECT ${id}, ${pieces.id} FROM ${pieces} WHERE ${among(pieces.id, pieceIds)}`);
}

export const deleteOutfit = (writer: Writer, id: string): Promise<Removed | null> =>
  removeRows(writer, [outfits, eq(outfits.id, id)], [outfitPieces, eq(outfitPieces.outfitId, id)]);
