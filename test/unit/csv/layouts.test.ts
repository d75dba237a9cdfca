import { readFileSync } from 'node:fs';

import { read } from './read';

const [, ...blocks] = readFileSync(`${__dirname}/layouts.txt`, 'utf8')
  .trim()
  .split(/(?:\r?\n){2}/);

const layouts = blocks.map((block) => {
  const [title, ...lines] = block.split(/\r?\n/);
  const [name, currency, answers = '{}'] = title.split(' | ');
  const halves = lines.map((line) => line.split(' ⇒ '));
  return {
    name,
    currency,
    answers: JSON.parse(answers),
    text: halves.map(([written]) => written).join('\n'),
    expected: halves.flatMap(([, ...results]) => results),
  };
});

test.each(layouts)('$name', ({ text, currency, answers, expected }) => {
  const [question] = Object.keys(answers);
  expect(read(text, currency)).toEqual(question ? `asks ${question}` : expected);
  expect(read(text, currency, answers)).toEqual(expected);
});

test.each([
  ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['old Mac line ends', (text) => text.replaceAll('\n', '\r')],
  ['empty rows', (text) => `\n${text.replaceAll('\n', '\n \n')}\n\n`],
  ['UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
])('every layout reads the same with %s', (_, change) => {
  for (const { text, currency, answers, expected } of layouts) {
    expect(read(change(text), currency, answers)).toEqual(expected);
  }
});

test('every layout reads the same in capitals', () => {
  const inCapitals = (rows) => String(rows).toUpperCase();
  for (const { text, currency, answers, expected } of layouts) {
    expect(inCapitals(read(text.toUpperCase(), currency, answers))).toEqual(inCapitals(expected));
  }
});
