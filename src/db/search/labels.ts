import { and, isNotNull, isNull, sql } from 'drizzle-orm';

import { CRAVING_TAGS } from '@/domain/savings/craving';
import type { Term } from '@/domain/search-terms';
import { i18n } from '@/i18n/i18n';
import { categoryName, jarName } from '@/i18n/names';
import { memoize } from '@/utils/memoize';
import { foldSearch } from '@/utils/text';

import { hasWord } from '../conditions';
import { type Reader, remembered } from '../database';
import { bills } from '../schema/bills';
import { categories } from '../schema/categories';
import { jarMoves, jars } from '../schema/savings';
import { outfits } from '../schema/wardrobe';

// Names that are in no `search_text`, because they change with the language or are too few to need one.

export type LabelKind = 'category' | 'place' | 'cravingTag' | 'bill' | 'jar' | 'outfit';
type Label<Text> = [kind: LabelKind, id: string, text: Text];

const folded = memoize(foldSearch);

/** A built-in category and the two funds have no name of their own. A fund's id is its kind. */
const textOf = ([kind, id, name]: Label<string | null>): string =>
  name ??
  (kind === 'jar' ? jarName(i18n.t, { kind: id as 'reward', name }) : categoryName(i18n.t, { id, name }));

const listStoredLabels = remembered(({ db }) =>
  db.values<Label<string | null>>(
    sql`
    SELECT iif(${categories.scope} = 'place', 'place', 'category'), ${categories.id}, ${categories.name} FROM ${categories}
    UNION ALL SELECT 'bill', ${bills.id}, ${bills.name} FROM ${bills}
    UNION ALL SELECT 'outfit', ${outfits.id}, ${outfits.name} FROM ${outfits}
    UNION ALL SELECT 'jar', ${jars.id}, ${jars.name} FROM ${jars}
    UNION ALL SELECT DISTINCT 'jar', ${jarMoves.jarId}, ${jarMoves.note} FROM ${jarMoves}
      WHERE ${and(isNotNull(jarMoves.note), isNull(jarMoves.cravingId))}`,
  ),
);

async function listLabels(reader: Reader): Promise<Label<string>[]> {
  const stored = await listStoredLabels(reader);
  const tags = CRAVING_TAGS.map((tag): Label<string> => ['cravingTag', tag, i18n.t(`cravings.tags.${tag}`)]);
  return [...stored, ...tags].map((label) => [label[0], label[1], folded(textOf(label))]);
}

/** Tells the ids of the labels of a kind that have a term. A `#word` can only begin a craving's tag. */
export async function matchLabels(
  reader: Reader,
  terms: readonly Term[],
): Promise<(term: Term, kind: LabelKind) => string[]> {
  const labels = JSON.stringify(await listLabels(reader));
  const tests = terms.map(({ word, tag }, index) => {
    const test = tag
      ? sql`kind = 'cravingTag' AND instr(text || ' ', ${`${word} `}) = 1`
      : hasWord(sql`text`, word);
    return sql`SELECT ${index}, kind, id FROM label WHERE ${test}`;
  });
  const matches = await reader.db.values<[index: number, kind: LabelKind, id: string]>(sql`
    WITH label (kind, id, text) AS MATERIALIZED (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(${labels}))
    ${sql.join(tests, sql` UNION ALL `)}`);
  return (term, wanted) =>
    matches.flatMap(([index, kind, id]) => (terms[index] === term && kind === wanted ? id : []));
}
