import { LANGUAGES } from '@/domain/language';
import { range } from '@/utils/collections';

const NodesRules = Intl.PluralRules;
jest.requireActual('@/device/plural-rules');
afterAll(() => Object.defineProperty(Intl, 'PluralRules', { value: NodesRules }));

const COUNTS = [...range(1200), 0.5, 1.5, 2.5, -1, 999_999, 1_000_000, 1_000_001, 3_000_000];

test.each(LANGUAGES)('%s has the plural forms that Node gives', (language) => {
  const formsBy = (rules) => COUNTS.map((count) => rules.select(count));
  expect(formsBy(new Intl.PluralRules(language))).toEqual(formsBy(new NodesRules(language)));
});

test('a thousand counts cost the polyfill three answers', () => {
  const select = jest.spyOn(Object.getPrototypeOf(Intl.PluralRules).prototype, 'select');
  const rules = new Intl.PluralRules('en');
  for (const count of range(1000)) rules.select(count);
  expect(select).toHaveBeenCalledTimes(3);
});
