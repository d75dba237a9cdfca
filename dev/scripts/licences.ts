// Lists the packages that the phone bundles hold, with their licences, for About and NOTICES.md.
// It reads the source maps, so run `npm run build:phone` first.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { format, resolveConfig } from 'prettier';

import { groupBy } from '@/utils/collections';

const BUNDLES = 'dist/phone';
/** A licence's title and copyright lines are shorter than this, and its first term is longer. */
const HEADING_LENGTH = 160;

/** Where to find the plain terms, for a package that names its licence but ships no copy. */
const STANDARD_TERMS: Record<string, string> = {
  MIT: 'node_modules/react/LICENSE',
  'MIT/X11': 'node_modules/react/LICENSE',
  'Apache-2.0': 'node_modules/typescript/LICENSE.txt',
};

interface Notice {
  name: string;
  licence: string;
  heading: string;
  terms: string;
}

const read = (path: string): string => readFileSync(path, 'utf8');

const filesIn = (folder: string, pattern: RegExp): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => pattern.test(path))
    .map((path) => join(folder, path));

/** Apart from their headings most licences are word for word the same, and are then kept once. */
function split(text: string): Pick<Notice, 'heading' | 'terms'> {
  const paragraphs = text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '));
  const start = paragraphs.findIndex(
    (paragraph) => paragraph.length > HEADING_LENGTH || paragraph.startsWith('TERMS'),
  );
  return { heading: paragraphs.slice(0, start).join('\n'), terms: paragraphs.slice(start).join('\n\n') };
}

function standardNotice(name: string, licence: string, heading: string): Notice {
  const path = STANDARD_TERMS[licence];
  if (!path) throw new Error(`${name} ships no text of its licence, ${licence}`);
  const text = split(read(path));
  const title = text.heading.split('\n').filter((line) => !line.startsWith('Copyright'));
  return { name, licence, heading: [heading, ...title].join('\n'), terms: text.terms };
}

const copyrightIn = (folder: string): string | undefined =>
  /Copyright.*/.exec(
    filesIn(folder, /\.(js|flow)$/)
      .map(read)
      .join('\n'),
  )?.[0];

function noticeOf(folder: string): Notice {
  const { name, license, author } = JSON.parse(read(join(folder, 'package.json')));
  const files = readdirSync(folder).filter((file) => /^(licen[cs]e|notice|copying)/i.test(file));
  if (files.length === 0) return standardNotice(name, license, author?.name ?? author ?? copyrightIn(folder));
  return { name, licence: license, ...split(files.map((file) => read(join(folder, file))).join('\n\n')) };
}

function bundledFolders(): string[] {
  const folders = filesIn(BUNDLES, /\.map$/)
    .flatMap((path): string[] => JSON.parse(read(path)).sources)
    .flatMap((source) => /node_modules\/(?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? []);
  return [...new Set(folders)].sort();
}

async function write(filepath: string, text: string): Promise<void> {
  writeFileSync(filepath, await format(text, { ...(await resolveConfig(filepath)), filepath }));
}

const found = [
  ...bundledFolders().map(noticeOf),
  // The font comes inside @expo/vector-icons, without its own notice.
  standardNotice('ionicons', 'MIT', 'Copyright (c) 2015-present Ionic (http://ionic.io/)'),
  // Most of assets/pictures/ is rendered from it.
  standardNotice('fluentui-emoji', 'MIT', 'Copyright (c) Microsoft Corporation.'),
];
const notices = [...new Map(found.map((notice) => [notice.name, notice])).values()].sort((a, b) =>
  a.name < b.name ? -1 : 1,
);
const groups = [...groupBy(notices, ({ terms }) => terms)].map(([terms, members]) => ({
  terms,
  packages: members.map(({ name, licence, heading }) => ({ name, licence, heading })),
}));

const sections = groups.map(({ terms, packages }) =>
  [
    `## ${[...new Set(packages.map(({ licence }) => licence))].join(', ')}`,
    packages.map(({ name, heading }) => `- \`${name}\`: ${heading.replaceAll('\n', ' · ')}`).join('\n'),
    terms.replace(/^/gm, '> '),
  ].join('\n\n'),
);

void write('src/constants/licences.json', JSON.stringify(groups));
void write(
  'NOTICES.md',
  [
    '# Notices',
    'The iOS and Android JavaScript bundles hold these packages, fonts and pictures, grouped by the wording of their licences. ' +
      'Libraries that a native build fetches for them are not listed. `npm run licences` writes this file.',
    ...sections,
  ].join('\n\n'),
);
