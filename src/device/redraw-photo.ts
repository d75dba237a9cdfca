import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { mimeTypeOf, PHOTO_QUALITY, type Size } from '@/domain/photo';
import { RuleError } from '@/domain/rule-error';

/**
 * Draws a picture afresh inside a box, which turns it upright and leaves its GPS data behind. Writes are not
 * atomic, so it is finished in the cache and then moved to the target.
 */
export async function redraw(uri: string, box: Size, target: File): Promise<void> {
  // Given the URI, the manipulator would decode it whole: 200 MB for 50 megapixels.
  const picture = await Image.loadAsync(uri, { maxWidth: box.width, maxHeight: box.height }).catch(() => {
    throw new RuleError('photos.unreadable');
  });
  const format = mimeTypeOf(target.name) === 'image/jpeg' ? SaveFormat.JPEG : SaveFormat.WEBP;
  const held: { release(): void }[] = [picture];
  try {
    const context = ImageManipulator.manipulate(picture);
    held.push(context);
    const image = await context.renderAsync();
    held.push(image);
    const saved = await image.saveAsync({ format, compress: PHOTO_QUALITY });
    await new File(saved.uri).move(target, { overwrite: true });
  } catch {
    throw new RuleError('photos.notSaved');
  } finally {
    for (const each of held) each.release();
    // Loading the picture may have cached a copy.
    await Image.clearDiskCache();
  }
}
