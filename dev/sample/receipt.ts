import { found } from '@/domain/rule-error';
import type { PhotoStore } from '@/services/photos';

import { bytesOf } from '../stand-ins/bytes';

const NAME = 'sample-receipt.jpg';
const LINE_HEIGHT = 44;
const LINES = [
  '  NORTHMOOR ELECTRICAL',
  '     14 Mill Street',
  '',
  'VACUUM CLEANER    229.00',
  'S/N VC-4471-0923',
  '------------------------',
  'TOTAL             229.00',
  'CARD              229.00',
  '',
  '    2 YEARS WARRANTY',
  '   Keep this receipt.',
];

/** Draws the vacuum cleaner's receipt, stores it as a photo and gives its name. */
export async function storeSampleReceipt(photos: PhotoStore): Promise<string> {
  const paper = new OffscreenCanvas(480, LINE_HEIGHT * (LINES.length + 3));
  const pen = found(paper.getContext('2d'));
  pen.fillStyle = '#FBF8F1';
  pen.fillRect(0, 0, paper.width, paper.height);
  pen.fillStyle = '#333333';
  pen.font = '28px monospace';
  LINES.forEach((line, index) => pen.fillText(line, 38, LINE_HEIGHT * (index + 2)));
  await photos.write(NAME, await bytesOf(await paper.convertToBlob({ type: 'image/jpeg' })));
  return NAME;
}
