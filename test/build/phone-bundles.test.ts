// Reads what `npm run build:phone` made, without its last step.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const HERMES_MAGIC = 'c61fbc03c103191f';
const SYSTEM = { darwin: 'osx', linux: 'linux64', win32: 'win64' }[process.platform];
const HERMESC = `node_modules/hermes-compiler/hermesc/${SYSTEM}-bin/hermesc`;

/** Optimising takes minutes. */
const LEVEL = process.env.LONG ? '-O' : '-O0';

const { fileMetadata } = JSON.parse(readFileSync('dist/phone/metadata.json', 'utf8'));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const path = `dist/phone/${fileMetadata[platform].bundle}`;

  test('compiles to Hermes bytecode', () => {
    execFileSync(HERMESC, [LEVEL, '-w', '-emit-binary', '-out', `${path}.hbc`, path]);
    expect(readFileSync(`${path}.hbc`).subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC);
  });

  test('holds the device services, and nothing from dev/ or test/', () => {
    const { sources } = JSON.parse(readFileSync(`${path}.map`, 'utf8'));
    const ours = sources.filter((source) => !source.includes('node_modules'));
    expect(ours).toContain('/src/device/services.ts');
    expect(ours.filter((source) => /^\/(dev|test)\//.test(source))).toEqual([]);
  });
});
