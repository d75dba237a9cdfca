import { resolveLocale } from '@/domain/language';
import { formatFor } from '@/i18n/format';

test.each([
  [null, ['en-GB'], 'en', 'en-GB'],
  [null, ['pt-BR', 'es-MX', 'en-US'], 'es', 'es-MX'],
  [null, ['pt-BR'], 'en', 'en'],
  [null, [], 'en', 'en'],
  [null, ['zh'], 'zh-Hans', 'zh'],
  [null, ['zh-SG'], 'zh-Hans', 'zh-SG'],
  [null, ['zh-Hans-HK'], 'zh-Hans', 'zh-Hans-HK'],
  [null, ['zh-Hant-CN'], 'zh-Hant', 'zh-Hant-CN'],
  [null, ['zh-TW'], 'zh-Hant', 'zh-TW'],
  [null, ['zh-HK'], 'zh-Hant', 'zh-HK'],
  [null, ['zh-MO'], 'zh-Hant', 'zh-MO'],
  ['de', ['fr-CH', 'de-CH'], 'de', 'de-CH'],
  ['ja', ['ko-KR'], 'ja', 'ja'],
])('the choice %s on a phone set to %j gives %s, written as %s', (chosen, tags, language, tag) => {
  expect(resolveLocale(chosen, tags)).toEqual({ language, tag });
});

const formatOf = (tag, currency, locale = null) =>
  formatFor({ locale, currency }, { tags: [tag], currency, firstWeekday: 1 }, '2027-01-08');

/** Which kind of space stands in a number or a time differs between versions of ICU. */
const plain = (texts) => texts.map((text) => text.replace(/\s/g, ' '));

test.each([
  ['en-US', 'USD', '$12,345.67', '12345.67', '1234.5 kg', '12%'],
  ['zh-Hans-CN', 'CNY', '¥12,345.67', '12345.67', '1234.5 kg', '12%'],
  ['zh-Hant-TW', 'TWD', '$12,345.67', '12345.67', '1234.5 kg', '12%'],
  ['ja-JP', 'JPY', '￥1,234,567', '1234567', '1234.5 kg', '12%'],
  ['ko-KR', 'KRW', '₩1,234,567', '1234567', '1234.5 kg', '12%'],
  ['es-ES', 'EUR', '12.345,67 €', '12345,67', '1234,5 kg', '12 %'],
  ['fr-FR', 'EUR', '12 345,67 €', '12345,67', '1234,5 kg', '12 %'],
  ['de-DE', 'EUR', '12.345,67 €', '12345,67', '1234,5 kg', '12 %'],
  ['en-US', 'KWD', 'KWD 1,234.567', '1234.567', '1234.5 kg', '12%'],
])('%s writes numbers and %s in its own way', (tag, currency, ...expected) => {
  const { money, typedMoney, quantity, percent } = formatOf(tag, currency);
  expect(plain([money(1_234_567), typedMoney(1_234_567), quantity(1_234_500, 'kg'), percent(0.123)])).toEqual(
    expected,
  );
});

test.each([
  ['en-US', 'January 8, 2027', 'January 2027', 'Friday', '8:30 PM'],
  ['zh-Hans-CN', '2027年1月8日', '2027年1月', '星期五', '20:30'],
  ['zh-Hant-TW', '2027年1月8日', '2027年1月', '星期五', expect.stringMatching(/^(下午|晚上)8:30$/)],
  ['ja-JP', '2027年1月8日', '2027年1月', '金曜日', '20:30'],
  ['ko-KR', '2027년 1월 8일', '2027년 1월', '금요일', expect.stringMatching(/^(오후|PM) 8:30$/)],
  ['es-ES', '8 de enero de 2027', 'enero de 2027', 'viernes', '20:30'],
  ['fr-FR', '8 janvier 2027', 'janvier 2027', 'vendredi', '20:30'],
  ['de-DE', '8. Januar 2027', 'Januar 2027', 'Freitag', '20:30'],
])('%s writes dates and times in its own way', (tag, ...expected) => {
  const { fullDay, month, weekday, time } = formatOf(tag, 'EUR');
  expect(plain([fullDay('2027-01-08'), month('2027-01'), weekday(5, 'long'), time('20:30')])).toEqual(
    expected,
  );
});

test('a short date has its year only when that is not this one', () => {
  const { day } = formatOf('en-GB', 'GBP');
  expect([day('2027-01-08'), day('2026-12-31')]).toEqual(['8 Jan', '31 Dec 2026']);
});

test('choosing a language keeps the currency and the phone’s first weekday', () => {
  const format = formatOf('ja-JP', 'JPY', 'de');
  expect(plain([format.money(1980)])).toEqual(['1.980 ¥']);
  expect(format).toMatchObject({ firstWeekday: 1, marks: { decimal: ',', group: '.' } });
});
