export const LONGEST_SIDE = 1024;

/** JPEG quality, from 0 to 1. */
export const PHOTO_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

/** The size at which a picture is kept. A small one is never enlarged. */
export function keptSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

export const photoNameOf = (id: string): string => `${id}.jpg`;

/** The name itself. It throws on one that could lead out of the photo folder. */
export function bareName(name: string): string {
  if (!/^[0-9a-z][0-9a-z.-]*\.jpg$/.test(name)) throw new Error(`Not a photo's name: ${name}`);
  return name;
}
