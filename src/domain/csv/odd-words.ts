import { memoize } from '@/utils/memoize';
import { foldSearch } from '@/utils/text';

import { directionOf } from './cell-words';
import { type Column, isBlank, isNamed, mostly } from './columns';
import { CHARGE, DONE, USUAL_TYPE } from './doubt-words';
import { HEADINGS } from './heading-words';
import { cellOf, type Line } from './lines';
import { ANYWHERE } from './mark-words';
import { payeeOf } from '../payees/payee';

type Test = (line: Line) => boolean;

/** Whether a line has, in one of the columns, neither a word that is known nor what most rows have. */
function isOddIn(columns: Column[], isKnown: (folded: string) => unknown): Test {
  const tests = columns.map((column): Test => {
    const usual = [...new Set(column.sample)].find((word) => mostly(column, (cell) => cell === word));
    const isOdd = memoize((cell: string) => !isBlank(cell) && cell !== usual && !isKnown(foldSearch(cell)));
    return (line) => isOdd(cellOf(line, column.index));
  });
  return (line) => tests.length > 0 && tests.some((test) => test(line));
}

/** Finds the lines with a type that is none of the ordinary ways to pay. */
export function oddTypesIn(columns: Column[]): Test {
  const listsCategories = ({ sample }: Column): boolean =>
    [...new Set(sample)].some((cell) => payeeOf(cell).expense);
  const listsTypes = (column: Column): boolean =>
    isNamed(column, HEADINGS.direction) && !isNamed(column, HEADINGS.method) && !listsCategories(column);
  return isOddIn(
    columns.filter(listsTypes),
    (word) => directionOf(word) ?? [USUAL_TYPE, CHARGE, ANYWHERE.purchase].some((words) => words.test(word)),
  );
}

/** Finds the lines whose state is not that of a payment which went through and counts. */
export function oddStatesIn(columns: Column[]): Test {
  const listsStates = (column: Column): boolean =>
    isNamed(column, HEADINGS.excluded) ||
    (isNamed(column, HEADINGS.status) && mostly(column, (cell) => DONE.test(foldSearch(cell))));
  return isOddIn(columns.filter(listsStates), (word) => DONE.test(word));
}
