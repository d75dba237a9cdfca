// Renders each of the app's pictures into assets/pictures/, from drawings/ or else from Fluent Emoji Flat.
// They ship as bitmaps, which a phone decodes off the JavaScript thread and draws as one view each.
import { icons } from '@iconify-json/fluent-emoji-flat';
import { chromium } from '@playwright/test';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { PICTURE_GROUPS } from '@/constants/pictures';

import { launchOptions } from '../scripts/chromium';

const FOLDER = 'assets/pictures';
/** 48 dp on the densest screens. */
const PIXELS = 144;

function drawingOf(name: string): string {
  const own = `dev/pictures/drawings/${name}.svg`;
  if (existsSync(own)) return readFileSync(own, 'utf8');
  const emoji = icons.icons[name];
  if (!emoji) throw new Error(`"${name}" is neither a drawing nor a Fluent emoji`);
  return emoji.body;
}

/** A margin, and a faint grey rim that keeps white things apart from a light card and black ones from a dark. */
const framed = (drawing: string): string => `
  <svg xmlns="http://www.w3.org/2000/svg" width="${PIXELS}" height="${PIXELS}" viewBox="-2 -2 36 36">
    <filter id="rim">
      <feGaussianBlur stdDeviation="0.3"/>
      <feColorMatrix values="0 0 0 0 0.3  0 0 0 0 0.3  0 0 0 0 0.33  0 0 0 6 -0.2"/>
      <feComponentTransfer><feFuncA type="linear" slope="0.5"/></feComponentTransfer>
      <feComposite in="SourceGraphic" color-interpolation-filters="sRGB"/>
    </filter>
    <g filter="url(#rim)">${drawing}</g>
  </svg>`;

/** Runs in the browser. */
async function toPng({ svg, pixels }: { svg: string; pixels: number }): Promise<string> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width: pixels, height: pixels });
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL().replace(/^.*,/, '');
}

const indexOf = (names: string[]): string => `// \`npm run pictures\` writes this file.
import type { PictureName } from './pictures';

/** Each is a function, so that only the pictures on screen are loaded. */
// prettier-ignore
export const PICTURE_FILES: Record<PictureName, () => number> = {
${names.map((name) => `  '${name}': () => require('../../${FOLDER}/${name}.png'),`).join('\n')}
};
`;

async function render(): Promise<void> {
  const names = Object.values(PICTURE_GROUPS).flat().sort();
  const pictures = names.map((name) => ({ name, svg: framed(drawingOf(name)) }));
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  rmSync(FOLDER, { recursive: true, force: true });
  mkdirSync(FOLDER);
  for (const { name, svg } of pictures) {
    writeFileSync(`${FOLDER}/${name}.png`, await page.evaluate(toPng, { svg, pixels: PIXELS }), 'base64');
  }
  await browser.close();
  writeFileSync('src/constants/picture-files.ts', indexOf(names));
}

void render();
