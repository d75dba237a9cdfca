import fc from 'fast-check';

import { findViolations } from '@/db/invariants/violations';
import { RuleError } from '@/domain/rule-error';
import { foldKey } from '@/utils/text';

import { withSeal } from '../../fakes/backups';
import { edited, exported, importInto, loosened, withoutSeal } from '../../support/backups';
import { columnsOf, openFullHousehold } from '../../support/full-household';
import { dump, openHousehold } from '../../support/household';
import { runs } from '../../support/property';

// prettier-ignore
const ODD_VALUES = [
  'NULL', '0', '1', '-1', '7', '1.5', '1e300', '9223372036854775807', `x'00ff'`, `''`, `' '`, `'groceries'`,
  `'fridge'`, `'open'`, `'2027-02-30'`, `'1900-01-01'`, `'2199-12-31'`, `'now'`, `'[]'`, `'[1,"a",null]'`, `'{}'`,
  `'../x.jpg'`, `'x.jpg' || char(0) || '/'`, `'[]' || char(0) || 'x'`, 'hex(zeroblob(400))',
];

// The damage comes before the seal, which would otherwise refuse all of it.
test('a damaged backup is refused with the data unchanged, or imported as data that keeps every rule', async () => {
  const source = await openFullHousehold();
  await source.services.photos.remove('coat.jpg');
  const sealed = await exported(source);
  const [backup, loose] = [withoutSeal(sealed), await loosened(sealed)];
  const columns = fc.constantFrom(...(await columnsOf(source)));
  // Most of a small database is blank, and a change there tests nothing.
  const written = [...backup.keys()].filter((at) => at < 100 || backup[at] !== 0);

  const cut = fc.nat(backup.length - 1).map((length) => ({ length }));
  const changedBytes = fc
    .array(fc.tuple(fc.nat(written.length - 1), fc.nat(255)), { minLength: 1, maxLength: 4 })
    .map((changes) => ({ changes: changes.map(([index, value]) => [written[index], value]) }));
  const editedRow = fc
    .tuple(columns, fc.constantFrom(...ODD_VALUES), fc.nat(1))
    .map(([[table, column], value, row]) => ({
      sql: `UPDATE OR REPLACE ${table} SET "${column}" = ${value} WHERE rowid = (SELECT ${row ? 'max' : 'min'}(rowid) FROM ${table})`,
    }));
  const deletedRow = columns.map(([table]) => ({ sql: `DELETE FROM ${table} WHERE rowid = 1` }));

  function inflict({ length, changes = [], sql }) {
    if (sql) return edited(loose, sql).catch(() => null);
    const bytes = backup.slice(0, length);
    for (const [at, value] of changes) bytes[at] = value;
    return length === undefined ? withSeal(bytes) : bytes;
  }

  const home = await openHousehold();
  const outcomes = new Set();
  let before = await dump(home);

  async function expectSound() {
    expect(await home.sql('PRAGMA integrity_check')).toEqual([['ok']]);
    expect(await home.read(findViolations)).toEqual([]);
    for (const [name, key] of await home.sql(
      'SELECT name, name_key FROM items UNION SELECT name, name_key FROM list_lines',
    )) {
      expect(key).toBe(foldKey(name));
    }
  }

  const damages = fc.noBias(fc.oneof(cut, changedBytes, changedBytes, editedRow, editedRow, deletedRow));
  await fc.assert(
    fc.asyncProperty(damages, async (damage) => {
      const bytes = await inflict(damage);
      fc.pre(bytes !== null);
      const refusal = await importInto(home, bytes).catch((error) => error);
      outcomes.add(refusal?.key?.split('.').at(-1) ?? 'imported');
      const after = await dump(home);
      if (refusal) {
        if (!(refusal instanceof RuleError)) throw refusal;
        expect(JSON.stringify(after)).toBe(JSON.stringify(before));
      } else {
        await expectSound();
      }
      before = after;
    }),
    runs(100),
  );
  expect([...outcomes]).toEqual(expect.arrayContaining(['imported', 'cutShort', 'damaged', 'brokenRule']));
}, 900_000);
