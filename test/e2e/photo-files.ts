/** A till roll on white, or with `cutOut` a red square on nothing. */
export async function drawPicture(page, { width, height, cutOut = false }) {
  const mimeType = cutOut ? 'image/png' : 'image/jpeg';
  const address = await page.evaluate(
    ([size, type]) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d');
      const ink = (fillStyle) => Object.assign(pen, { fillStyle, font: `${size.width / 24}px monospace` });
      if (type === 'image/png') {
        ink('red').fillRect(size.width / 4, size.height / 4, size.width / 2, size.height / 2);
      } else {
        ink('white').fillRect(0, 0, size.width, size.height);
        for (let y = size.width / 8; y < size.height; y += size.width / 16) {
          ink('black').fillText(`WASHING MACHINE 8 KG     499.00`, size.width / 10, y);
        }
      }
      return canvas.toDataURL(type);
    },
    [{ width, height }, mimeType],
  );
  return { name: 'picture', mimeType, buffer: Buffer.from(address.split(',')[1], 'base64') };
}

/** As a camera held upright saves it: with Exif that says "turn a quarter", and a place in its GPS block. */
export function withExif(picture, place) {
  const tiff = Buffer.concat([
    Buffer.from(
      '4d4d002a00000008' + '0002' + '011200030000000100060000' + '882500040000000100000026' + '00000000',
      'hex',
    ),
    Buffer.from(`0001001c0007${place.length.toString(16).padStart(8, '0')}0000003800000000`, 'hex'),
    Buffer.from(place),
  ]);
  const header = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, tiff.length + 8, ...Buffer.from('Exif\0\0')]);
  return { ...picture, buffer: Buffer.concat([header, tiff, picture.buffer.subarray(2)]) };
}

export async function givePhoto(app, button, picture) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press(button)]);
  await chooser.setFiles(picture);
}

export const sizeOf = (image) =>
  image.evaluate(({ naturalWidth, naturalHeight }) => [naturalWidth, naturalHeight]);
