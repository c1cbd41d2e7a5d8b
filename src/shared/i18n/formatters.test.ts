import { ENGLISH, JAPANESE, TODAY } from '../../../tests/factories';
import { createLocalization } from './localization';

function createFormatters(languageCode, regionCode) {
  return createLocalization([{ languageCode, regionCode }]).formatters;
}

test.each([
  ['en', 'US', 'mdy', 'Mar 20, 2027'],
  ['en', 'GB', 'dmy', '20 Mar 2027'],
  ['de', 'DE', 'dmy', '20 Mar 2027'],
  ['th', 'TH', 'dmy', '20 Mar 2027'],
  ['zh', 'CN', 'ymd', 'Mar 20, 2027'],
  ['ja', 'JP', 'ymd', '2027年3月20日'],
])(
  '%s-%s has dateOrder %s and formats %s',
  (languageCode, regionCode, expectedOrder, expectedText) => {
    const { dateOrder, formatDate } = createFormatters(languageCode, regionCode);
    expect([dateOrder, formatDate('2027-03-20')]).toEqual([expectedOrder, expectedText]);
  },
);

test('numbers follow the region when the app lacks its language', () => {
  expect(createFormatters('de', 'DE').formatAmount(1234.5, 'staple')).toBe('1.234,5 meals');
});

test('the language is the first supported one among the device locales', () => {
  const locales = ['fr', 'ja', 'en'].map((languageCode) => ({ languageCode, regionCode: 'FR' }));
  expect(createLocalization(locales).language).toBe('ja');
});

test.each([
  ['2027-01-07', '1 day ago'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', '1 day'],
  ['2031-07-31', '1,665 days'],
])('formatDaysLeft(%s) is "%s"', (expiry, expectedText) => {
  expect(ENGLISH.formatters.formatDaysLeft(expiry, TODAY)).toBe(expectedText);
});

test('formatQuantity uses the Japanese counter', () => {
  expect(JAPANESE.formatters.formatQuantity(1, 'bottle')).toBe('1本');
});

test('plurals are correct without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  const texts = ['en', 'ja'].flatMap((language) =>
    [1, 2].map((count) => createFormatters(language, null).formatQuantity(count, 'box')),
  );
  Intl.PluralRules = PluralRules;
  expect(texts).toEqual(['1 box', '2 boxes', '1箱', '2箱']);
});

test.each(['<b>A&B</b>', '$t(common.undo)', '$& $1', '{{quantity}}'])(
  'the name %s stays text in a message',
  (name) => {
    expect(ENGLISH.t('notices.used', { name, quantity: '2 cans' })).toBe(`${name}: 2 cans used`);
  },
);
