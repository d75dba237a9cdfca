import fc from 'fast-check';

import { checkSeal, PIECE_BYTES, readableOf } from '@/domain/backup/seal';
import { RuleError } from '@/domain/rule-error';

import { sha256, withSeal } from '../../fakes/backups';
import { memoryConnection } from '../../fakes/database';
import { edited, exported, importInto, staged, withoutSeal } from '../../support/backups';
import { openFullHousehold, PHOTOS } from '../../support/full-household';
import { dump, openHousehold } from '../../support/household';
import { runs } from '../../support/property';

let source, backup, home;
beforeAll(async () => {
  [source, home] = [await openFullHousehold(), await openHousehold()];
  backup = await exported(source);
});

function flipped(at, bit) {
  const bytes = backup.slice();
  bytes[at] ^= 1 << bit;
  return bytes;
}

test('a backup with one flipped bit is refused, wherever it is', async () => {
  const written = [...backup.keys()].filter((at) => backup[at] !== 0);
  const places = fc.oneof(
    fc.nat(backup.length - 1),
    fc.nat(written.length - 1).map((index) => written[index]),
  );
  await fc.assert(
    fc.asyncProperty(fc.noBias(places), fc.nat(7), (at, bit) =>
      expect(staged(home.services, flipped(at, bit))).rejects.toBeInstanceOf(RuleError),
    ),
    runs(100),
  );
});

test('no flip in the version, the page size or the mark passes it off as a backup without a seal', async () => {
  for (const at of [16, 17, 63, withoutSeal(backup).length]) {
    for (let bit = 0; bit < 8; bit++) {
      await expect(staged(home.services, flipped(at, bit))).rejects.toBeInstanceOf(RuleError);
    }
  }
  await expect(staged(home.services, withoutSeal(backup))).rejects.toThrow('backup.refusals.changed');
});

test('SQLite reads it as it is, and an edited one imports once it no longer claims to be an export', async () => {
  expect(await (await memoryConnection(backup)).query('PRAGMA integrity_check')).toEqual([['ok']]);
  await importInto(home, await edited(withoutSeal(backup), 'DROP TABLE backup_info'));
  expect(await dump(home)).toEqual(await dump(source));
  expect(home.services.photos.files).toEqual(PHOTOS);
});

test('a large file is hashed a piece at a time, and its last piece counts', async () => {
  const bytes = await withSeal(new Uint8Array(2.5 * PIECE_BYTES));
  const hash = jest.fn(sha256);
  expect(await checkSeal(readableOf(bytes), hash)).toBe('intact');
  expect(hash.mock.calls.map(([piece]) => piece.length)).toEqual([
    PIECE_BYTES,
    PIECE_BYTES,
    PIECE_BYTES / 2,
    96,
  ]);
  bytes[2.5 * PIECE_BYTES - 1] = 1;
  expect(await checkSeal(readableOf(bytes), hash)).toBe('broken');
});

test('a restore replaces a photo that differs, and leaves the others alone', async () => {
  const { photos } = source.services;
  await photos.write('coat.jpg', PHOTOS.get('coat.jpg').with(20_000, 1));
  const write = jest.spyOn(photos, 'write');
  await importInto(source, backup);
  expect(photos.files).toEqual(PHOTOS);
  expect(write.mock.calls.map(([name]) => name)).toEqual(['coat.jpg']);
});
