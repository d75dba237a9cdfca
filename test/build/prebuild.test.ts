import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { DATABASE_FOLDER, PHOTO_FOLDER } from '@/constants/files';

import { version } from '../../package.json';

// The native projects are generated, which needs no SDK, in a copy: prebuild also rewrites package.json.
const project = mkdtempSync(join(tmpdir(), 'cubbybook-'));
const generated = (path) => readFileSync(join(project, path), 'utf8');

beforeAll(() => {
  for (const path of ['package.json', 'app.config.ts', 'plugins', 'assets', 'src/i18n/catalogues']) {
    cpSync(path, join(project, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  execSync(`npm run -s expo -- prebuild --no-install "${project}"`, { stdio: 'pipe' });
});
afterAll(() => rmSync(project, { recursive: true }));

test('iOS keeps the database, the safety copies and the photos out of its backup, at each launch', () => {
  const [, launch] = /didFinishLaunchingWithOptions([^]*?)return super/.exec(
    generated('ios/Cubbybook/AppDelegate.swift'),
  );
  expect(launch).toContain(`for name in ${JSON.stringify([DATABASE_FOLDER, PHOTO_FOLDER])}`);
  expect(launch).toContain('isExcludedFromBackup = true');
});

test('iOS starts from a scene', () => {
  expect(generated('ios/Cubbybook/Info.plist')).toMatch(
    /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/,
  );
  expect(generated('ios/Cubbybook/AppDelegate.swift')).not.toContain('UIWindow(frame');
});

test('only Android’s debug build is signed with the debug key', () => {
  const [debug, release] = generated('android/app/build.gradle').split('release {');
  expect(debug).toContain('signingConfig signingConfigs.debug');
  expect(release).not.toContain('signingConfig');
});

test('both builds are numbered after the version', () => {
  const [major, minor, patch] = version.split('.').map(Number);
  const build = major * 10_000 + minor * 100 + patch;
  expect(generated('android/app/build.gradle')).toContain(`versionCode ${build}\n`);
  expect(generated('ios/Cubbybook/Info.plist')).toContain(`<string>${build}</string>`);
});
