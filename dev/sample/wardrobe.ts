import type { Writer } from '@/db/database';
import { saveOutfit } from '@/db/wardrobe/outfits';
import { savePiece } from '@/db/wardrobe/pieces';
import { addWear } from '@/db/wardrobe/wear';
import type { PieceType } from '@/domain/wardrobe/piece';
import { addDays } from '@/utils/days';

import { daysAgo } from './history';

const PIECES: [name: string, type: PieceType, colour: string, brand: string | null, ...tags: string[]][] = [
  ['Merino jumper', 'tops', 'Forest green', 'Fell & Fold', 'winter'],
  ['Rain jacket', 'outerwear', 'Yellow', 'Northmoor', 'school'],
  ['Straight jeans', 'bottoms', 'Blue', 'Millhouse'],
  ['Oxford shirt', 'tops', 'White', 'Harlow', 'work'],
  ['Chelsea boots', 'shoes', 'Brown', 'Cobble Lane', 'winter'],
  ['Wool scarf', 'accessories', 'Red', null, 'winter', 'gift'],
  ['Wool coat', 'outerwear', 'Camel', 'Harlow', 'winter', 'work'],
  ['Party dress', 'tops', 'Pink', 'Little Wren', 'birthday'],
  ['Chinos', 'bottoms', 'Navy', 'Millhouse', 'work'],
  ['Trainers', 'shoes', 'White', 'Stride'],
  ['Cotton T-shirt', 'tops', 'Orange', 'Millhouse', 'summer'],
  ['Leather bag', 'accessories', 'Black', 'Cobble Lane', 'work'],
  ['Pleated skirt', 'bottoms', 'Purple', 'Little Wren'],
  ['Bobble hat', 'accessories', 'Grey', 'Fell & Fold', 'winter'],
  ['Hiking shorts', 'bottoms', 'Olive', 'Northmoor', 'summer'],
  ['Sunglasses', 'accessories', 'Brown', null, 'summer'],
  ['Field watch', 'accessories', 'Olive', null, 'gift'],
];

const PRICES: Record<string, number> = {
  'Merino jumper': 9000,
  'Wool coat': 24_900,
  'Chelsea boots': 13_500,
  'Party dress': 7900,
};

/** How many days ago each outfit was worn. */
const WORN: Record<string, number[]> = {
  'Office day': [1, 3, 8, 10, 15, 17],
  'Sunday walk': [5, 12, 19, 26],
  'Birthday party': [400],
  'At the lake': [160, 161],
};

const OUTFITS = {
  'Office day': ['Oxford shirt', 'Chinos', 'Wool coat', 'Chelsea boots', 'Leather bag'],
  'Sunday walk': ['Merino jumper', 'Straight jeans', 'Rain jacket', 'Chelsea boots', 'Wool scarf'],
  'Birthday party': ['Party dress', 'Trainers'],
  'At the lake': ['Cotton T-shirt', 'Hiking shorts', 'Trainers', 'Sunglasses'],
};

export async function addSampleWardrobe(writer: Writer): Promise<void> {
  const pieces = PIECES.map(([name, type, colour, brand, ...tags]) => {
    return { id: writer.newId(), name, type, colour, brand, tags, price: PRICES[name] ?? null, photo: null };
  });
  for (const [age, piece] of pieces.entries()) await savePiece(daysAgo(writer, 20 + age), piece);
  for (const [age, [name, worn]] of Object.entries(OUTFITS).entries()) {
    const chosen = pieces.filter((piece) => worn.includes(piece.name));
    await saveOutfit(daysAgo(writer, age), { id: writer.newId(), name, pieces: chosen });
    const pieceIds = chosen.map(({ id }) => id);
    for (const days of WORN[name] ?? [])
      await addWear(writer, { pieceIds, day: addDays(writer.today, -days) });
  }
}
