/** On one expense, item, repair or note. */
export const MOST_PHOTOS = 6;

/** From 0 to 1. */
export const PHOTO_QUALITY = 0.75;

/** How many pixels are kept. Small print needs more than clothes do. */
export const PIXELS = { legible: 6_000_000, plain: 1_500_000 } as const;

const LONGEST_SIDE = 8192;

export type PhotoSource = 'camera' | 'library';

export interface Size {
  width: number;
  height: number;
}

/** Tall, so that a long receipt still fills a square. */
export const THUMBNAIL_BOX: Size = { width: 400, height: 800 };

/**
 * The box in which a picture has that many pixels, so a long receipt keeps its width. It is square,
 * and so holds however the picture is turned. A picker that cannot tell the size says 0 by 0.
 */
export function boxFor({ width, height }: Size, pixels: number): Size {
  const ratio = Math.max(width, height) / Math.min(width, height) || 1;
  const side = Math.min(LONGEST_SIDE, Math.floor(Math.sqrt(pixels * ratio)));
  return { width: side, height: side };
}

/** The largest size of the same shape inside a box, at no more than `mostScale` times its own. */
export function fitted({ width, height }: Size, box: Size, mostScale = 1): Size {
  const scale = Math.min(mostScale, box.width / width, box.height / height);
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** What a camera makes is kept as JPEG. Anything else may be transparent, which WebP keeps and JPEG turns black. */
export const photoNameOf = (id: string, mimeType: string): string =>
  `${id}.${/jpe?g|hei[cf]/i.test(mimeType) ? 'jpg' : 'webp'}`;

export const mimeTypeOf = (name: string): 'image/jpeg' | 'image/webp' =>
  name.endsWith('.jpg') ? 'image/jpeg' : 'image/webp';

/** What the receiver of a shared photo sees. */
export const sharedNameOf = (name: string): string => name.replace(/.*\./, 'cubbybook-photo.');

/** The name itself. It throws on one that could lead out of the photo folder. */
export function bareName(name: string): string {
  if (!/^[0-9a-z][0-9a-z.-]*\.(jpg|webp)$/.test(name)) throw new Error(`Not a photo's name: ${name}`);
  return name;
}
