// Draws the app's icons into assets/: four cubbies that hold books, a jar, a coin and a tick.
import { chromium } from '@playwright/test';

import { launchOptions } from './chromium';

const [ACCENT, INK, CREAM] = ['#F5A95C', '#1A1A1A', '#FFF6EA'];

const cubbies = (frame: string, hollow: string, things: string): string => `
  <rect x="-50" y="-50" width="100" height="100" rx="17" fill="${frame}"/>
  ${[-44, 3].flatMap((x) => [-44, 3].map((y) => `<rect x="${x}" y="${y}" width="41" height="41" rx="11" fill="${hollow}"/>`)).join('')}
  <g fill="${frame}">
    <rect x="-37" y="-31" width="7" height="30" rx="2"/>
    <rect x="-28" y="-26" width="6" height="25" rx="2"/>
    <rect x="-16" y="-29" width="6" height="28" rx="2" transform="rotate(-12 -13 -2)"/>
    <rect x="15.5" y="-33" width="16" height="5" rx="2"/>
    <rect x="12.5" y="-26" width="22" height="27" rx="6"/>
  </g>
  <rect x="17" y="-19" width="13" height="9" rx="2" fill="${things}"/>
  <circle cx="-23.5" cy="23.5" r="10.5" fill="${things}" stroke="${frame}" stroke-width="5"/>
  <path d="M14 24l7 7 12-15" fill="none" stroke="${frame}" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>`;

const scaled = (scale: number, drawing: string): string => `<g transform="scale(${scale})">${drawing}</g>`;
const ground = (radius: number): string =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${ACCENT}"/>`;
const mark = cubbies(INK, CREAM, ACCENT);
const stencil = `<mask id="m">${cubbies('#FFF', '#000', '#000')}</mask><rect x="-50" y="-50" width="100" height="100" fill="#FFF" mask="url(#m)"/>`;

const ICONS: [path: string, size: number, drawing: string][] = [
  ['assets/icon.png', 1024, ground(0) + scaled(0.66, mark)],
  ['assets/splash.png', 512, ground(22) + scaled(0.66, mark)],
  ['assets/android-foreground.png', 1024, scaled(0.45, mark)],
  ['assets/android-monochrome.png', 1024, scaled(0.45, stencil)],
  ['assets/notification.png', 96, scaled(0.9, stencil)],
  ['dev/public/favicon.png', 64, ground(22) + scaled(0.8, mark)],
];

async function draw(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  for (const [path, size, drawing] of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="-50 -50 100 100" style="display:block">${drawing}</svg>`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void draw();
