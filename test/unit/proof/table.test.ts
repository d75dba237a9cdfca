import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ACTIONS } from './table';

/** The functions that screens call and that change no record themselves. */
const CHANGE_NO_RECORDS = [
  'backUpAutomatically',
  'chooseDateFile',
  'discardStaged',
  'exportBackup',
  'exportDates',
  'exportExpenses',
  'exportStock',
  'findLeftovers',
  'isLiveFileSound',
  'keepWeeklyCopy',
  'listFinishedCopies',
  'listOwnBackups',
  'openCsv',
  'previewCsv',
  'saveToFolder',
  'shareRawFile',
  'stageBackup',
  'sweepPhotos',
  'turnAutomaticBackupOff',
  'turnAutomaticBackupOn',
  'watchingBudgets',
];

const files = readdirSync('src', { recursive: true })
  .filter((path) => /\.tsx?$/.test(path))
  .map((path) => ({ layer: path.split(/[\\/]/)[0], text: readFileSync(join('src', path), 'utf8') }));
const isInner = ({ layer }) => ['db', 'workflows'].includes(layer);

/** The top-level declarations of db/ and workflows/. */
const declarations = files.filter(isInner).flatMap(({ layer, text }) =>
  text.split(/^(?=[a-z])/m).flatMap((code) => {
    const [, name] = /^(?:export )?(?:async )?(?:function|const) (\w+)/.exec(code) ?? [];
    const mayWrite =
      layer === 'workflows' || /: Write(r\b|<)|\bdb\s*\.(insert|update|delete|run)\(/.test(code);
    return name ? { name, mayWrite, words: code.match(/\w+/g) } : [];
  }),
);
const writes = declarations.filter(({ mayWrite }) => mayWrite).map(({ name }) => name);
const listed = [...ACTIONS.flatMap(({ name, undo }) => [name, undo?.name]), ...CHANGE_NO_RECORDS];

test('every write and workflow that the rest of the app imports has a row in the table of actions', () => {
  const imported = files
    .filter((file) => !isInner(file))
    .flatMap(({ text }) => text.match(/\{[^}]*\}(?= from '(@|\.)\/(db|workflows)\/)/g) ?? [])
    .flatMap((names) => names.match(/\w+/g));
  const called = writes.filter((name) => imported.includes(name));
  expect(called).toEqual(expect.arrayContaining(['tickLine', 'deleteNote', 'eraseAll']));
  expect(called.filter((name) => !listed.includes(name))).toEqual([]);
});

test('every other write is a step of one that has a row', () => {
  const reached = new Set(listed);
  for (const name of reached) {
    const words = declarations.flatMap((declared) => (declared.name === name ? declared.words : []));
    for (const word of words) reached.add(word);
  }
  expect(writes.filter((name) => !reached.has(name))).toEqual([]);
});
