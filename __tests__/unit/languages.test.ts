import app from '@/app.json';
import { en } from '@/locales/en';
import { formatBytes, formatCount, formatDate, formatPercent } from '@/locales/format';
import { setLocale, t } from '@/locales/i18n';
import { LANGUAGE_TABLE, localeFor } from '@/locales/languages';
import { LANGUAGES } from '@/types/languages';

const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(section, prefix = '') {
  return Object.entries(section).flatMap(([name, entry]) =>
    typeof entry === 'string' ? [[prefix + name, entry]] : flatten(entry, `${prefix}${name}.`)
  );
}
const ENGLISH = new Map(flatten(en));
const placeholdersOf = text => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();

afterEach(() => setLocale(localeFor('en', [])));

describe.each(LANGUAGES)('the catalogue of %s', language => {
  const entries = flatten(LANGUAGE_TABLE[language].words);
  const rules = new Intl.PluralRules(language);
  const counts = [...Array(200).keys(), 1e6];
  const forms = [...new Set(counts.map(count => rules.select(count)))];

  test("has English's keys, each plural in its own forms", () => {
    const expected = [...ENGLISH.keys()].flatMap(key =>
      PLURAL.test(key) ? forms.map(form => key.replace(PLURAL, `_${form}`)) : key
    );
    expect(new Set(entries.map(([key]) => key))).toEqual(new Set(expected));
  });

  test("has English's placeholders, and leaves out a count only where the form says it", () => {
    const faults = entries.filter(([key, text]) => {
      const form = PLURAL.exec(key)?.[1];
      const saysItsCount =
        counts.filter(count => rules.select(count) === form).length === 1 && form !== 'many';
      const telling = some =>
        placeholdersOf(some)
          .filter(name => !(saysItsCount && name.startsWith('{{count')))
          .join();
      return (
        text === '' || telling(text) !== telling(ENGLISH.get(key.replace(PLURAL, '_other')) ?? '')
      );
    });
    expect(faults).toEqual([]);
  });
});

test("Android's own language choice offers the same languages", () => {
  const [, { supportedLocales }] = app.expo.plugins.find(([name]) => name === 'expo-localization');
  expect(supportedLocales.map(tag => localeFor('auto', [tag]).language)).toEqual(LANGUAGES);
});

test.each([
  ['auto', ['ja-JP', 'pt-PT', 'de-DE'], 'pt', 'PT'],
  ['auto', ['ja-JP'], 'en', undefined],
  ['auto', ['es-419'], 'es', '419'],
  ['auto', ['de-CH-u-mu-celsius'], 'de', 'CH'],
  ['fr', ['de-DE'], 'fr', undefined],
])('%s on a phone in %j is %s', (choice, tags, language, region) =>
  expect(localeFor(choice, tags)).toEqual({ language, region })
);

test.each([
  ['de-DE', '96,8 GB|1.234.567|42 %|7. März 2026'],
  ['fr-FR', '96,8 Go|1 234 567|42 %|7 mars 2026'],
  ['es-MX', '96.8 GB|1,234,567|42 %|7 mar 2026'],
  ['hi-IN', '96.8 GB|12,34,567|42%|7 मार्च 2026'],
])('formats follow %s', (tag, expected) => {
  setLocale(localeFor('auto', [tag]));
  const texts = [
    formatBytes(96.8e9),
    formatCount(1_234_567),
    formatPercent(42.9),
    formatDate(new Date(2026, 2, 7).getTime()),
  ];
  expect(texts.join('|').replace(/\s/g, ' ')).toBe(expected);
});

test('in Arabic a name keeps its own direction', () => {
  setLocale(localeFor('ar', []));
  expect(t('common.inFolder', { folder: '2024/Trip (1)' })).toContain('\u20682024/Trip (1)\u2069');
});
