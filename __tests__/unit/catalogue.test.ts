import fs from 'node:fs';

import { en } from '@/locales/en';
import { t } from '@/locales/i18n';
import { projectPath } from '@/scripts/lib/project';

function keysOf(section, prefix = '') {
  return Object.entries(section).flatMap(([name, entry]) =>
    typeof entry === 'string' ? prefix + name : keysOf(entry, `${prefix}${name}.`)
  );
}

const KEYS = keysOf(en);
const PLURAL_SUFFIX = /_(one|other)$/;

test('a count chooses its plural, and has its thousands grouped', () => {
  expect([0, 1, 1_234_567].map(count => t('common.files', { count }))).toEqual([
    '0 files',
    '1 file',
    '1,234,567 files',
  ]);
});

test('plurals follow the language with no more of Intl than Hermes has', () => {
  const fullIntl = Intl;
  const { Collator, NumberFormat, DateTimeFormat, getCanonicalLocales } = Intl;
  globalThis.Intl = { Collator, NumberFormat, DateTimeFormat, getCanonicalLocales };
  try {
    jest.isolateModules(() => {
      const { i18n } = jest.requireActual('@/locales/i18n');
      // English would also come out right by the rule that i18next falls back on. Arabic would not.
      const forms = ['zero', 'one', 'two', 'few', 'many', 'other'];
      for (const form of forms) i18n.addResource('ar', 'translation', `common.files_${form}`, form);
      const filesIn = (lng, counts) => counts.map(count => i18n.t('common.files', { lng, count }));
      expect(filesIn('ar', [0, 1, 2, 3, 11, 100])).toEqual(forms);
      expect(filesIn('en', [0, 1, 21])).toEqual(['0 files', '1 file', '21 files']);
    });
  } finally {
    globalThis.Intl = fullIntl;
  }
});

test.each(['{{count}} $t(x) <b>&.jpg', '$t(common.cancel)', '{{- size}} {{size}}', "$& $1 $' a/b"])(
  'the name %s stays text',
  name => {
    expect(t('files.select', { name })).toBe(`Select ${name}`);
    expect(t('review.fromFolder', { count: 2, folder: name, size: '1 kB' })).toBe(
      `2 from ${name}, 1 kB`
    );
  }
);

test('every key is used', () => {
  const code = ['app', 'components', 'hooks', 'locales']
    .flatMap(layer =>
      fs
        .readdirSync(projectPath(layer), { recursive: true })
        .filter(file => /\.tsx?$/.test(file))
        .map(file => fs.readFileSync(projectPath(layer, file), 'utf8'))
    )
    .join('\n');
  // A key with an id in it, such as `reasons.${code}`, counts for all that it could name.
  const patterns = [...code.matchAll(/['`](\w+\.[\w.${}]+)['`]/g)].map(
    ([, key]) => new RegExp(`^${key.replaceAll('.', '\\.').replace(/\$\{.*?\}/g, '.+')}$`)
  );
  const isUsed = key => patterns.some(pattern => pattern.test(key.replace(PLURAL_SUFFIX, '')));
  expect(isUsed('common.madeUp')).toBe(false);
  expect(KEYS.filter(key => !isUsed(key))).toEqual([]);
});
