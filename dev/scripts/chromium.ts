import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export function findChromium(...preferred: string[]): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const path =
    process.env.CHROMIUM_PATH ??
    [...preferred, 'chromium', 'chromium-browser']
      .flatMap((name) => folders.map((folder) => join(folder, name)))
      .find(existsSync);
  if (!path) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return path;
}

/** How the browser tests, the benchmark and the picture scripts start Chromium. */
export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
