import { fieldRules } from '@/domain/field-rules';

const rules = fieldRules({ decimal: '.', group: ',' }, 2, (error) => error.key);

test.each([
  ['name', '  Olive   oil ', 'Olive oil'],
  ['name', '🍎'.repeat(80), '🍎'.repeat(80)],
  ['optionalName', '  ', null],
  ['unit', '', ''],
  ['unit', '6-pack', '6-pack'],
  ['optionalAmount', '', null],
  ['quantity', '0', 0],
  ['tags', ['#Bio, bio', ' baking、和食', ''], ['Bio', 'baking', '和食']],
])('%s reads %j', (rule, typed, value) => {
  expect(rules[rule].parse(typed)).toEqual(value);
});

test.each([
  ['name', 'required', ' \u200b'],
  ['name', 'tooLong', 'a'.repeat(81)],
  ['noteBody', 'tooLong', 'a'.repeat(20_001)],
  ['unit', 'numberInUnit', 'pack of 6'],
  ['amount', 'notPositive', '0'],
  ['positiveQuantity', 'notPositive', '0.0'],
  ['day', 'chooseDate', '2027-02-30'],
  ['tags', 'tooManyTags', Array.from({ length: 21 }, (_, index) => `tag${index}`)],
])('%s can be refused as %s', (rule, reason, typed) => {
  expect(rules[rule].safeParse(typed).error.issues[0].message).toBe(`errors.${reason}`);
});
