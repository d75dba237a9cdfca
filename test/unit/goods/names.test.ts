import { goodOf, termsOf } from '@/domain/goods/lexicon';
import { findGood } from '@/domain/goods/match';
import { LANGUAGES } from '@/domain/language';

describe.each(LANGUAGES)('the names in %s', (language) => {
  const terms = termsOf(language);
  const goods = terms.filter((term) => goodOf(term) && term.role !== 'ending');

  test('number at least 3,000', () => {
    expect(new Set(goods.map(({ name }) => name)).size).toBeGreaterThanOrEqual(3000);
  });

  test('are each listed once', () => {
    const spellings = terms.filter(({ role }) => role !== 'ending').map(({ spelling }) => spelling);
    const last = new Map(spellings.map((spelling, index) => [spelling, index]));
    expect(spellings.filter((spelling, index) => !spelling || last.get(spelling) !== index)).toEqual([]);
  });

  test('are each found as themselves', () => {
    const lost = goods.filter((term) => {
      const found = findGood(term.spelling, language);
      return found?.name !== term.name || found.aisle !== goodOf(term)?.aisle;
    });
    expect(lost).toEqual([]);
  });
});
