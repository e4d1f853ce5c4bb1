import {
  formatBytes,
  formatChange,
  formatCount,
  quoteName,
  shortenFolderPath,
} from '@/locales/format';
import { formatAge, formatPath } from '@/locales/phrases';

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [999_999, '1 MB'],
  [5_000_000, '5 MB'],
  [1_000_000_000, '1 GB'],
  [1_073_741_824, '1.07 GB'],
])('%d bytes show as %s', (bytes, text) => expect(formatBytes(bytes)).toBe(text));

test('changes and counts', () => {
  expect([formatChange(2e6), formatChange(-2e6)]).toEqual(['+2 MB', '−2 MB']);
  expect(formatCount(1_234_567)).toBe('1,234,567');
});

test('a path shows from its volume', () => {
  const volumes = [
    { root: '/storage/emulated/1', label: 'Internal shared storage', isPrimary: true },
    { root: '/storage/AB', label: 'SD card', isPrimary: false },
  ];
  const shown = [
    '/storage/emulated/1/a/b',
    '/storage/emulated/1',
    '/storage/AB/c',
    '/storage/emulated/10/d',
  ];
  expect(shown.map(path => formatPath(path, volumes))).toEqual([
    'a/b',
    'Internal storage',
    'SD card/c',
    shown[3],
  ]);
});

test('a scan that lies ahead of a clock that was set back shows its date', () => {
  const scan = new Date(2027, 0, 6, 9, 30).getTime();
  expect(
    [-5 * 86_400_000, -10_000, 10_000, 7_200_000].map(after => formatAge(scan, scan + after))
  ).toEqual(['on 6 Jan 2027, 09:30', 'just now', 'just now', '2 hours ago']);
});

test.each([
  [1, 'a minute ago'],
  [44, '44 minutes ago'],
  [45, 'an hour ago'],
  [22 * 60, 'a day ago'],
  [25 * 1440, '25 days ago'],
  [26 * 1440, 'a month ago'],
  [340 * 1440, 'a year ago'],
  [800 * 1440, '2 years ago'],
])('%d minutes back is %s', (minutes, age) => {
  const now = new Date(2027, 0, 6).getTime();
  expect(formatAge(now - minutes * 60_000, now)).toBe(age);
});

test('a name within a sentence is cut in the middle, and cannot turn the sentence round', () => {
  expect(quoteName('a.pdf')).toBe('a.pdf');
  expect(quoteName(`${'a'.repeat(200)}.pdf`)).toBe(`${'a'.repeat(30)}…${'a'.repeat(26)}.pdf`);
  expect(quoteName('عقد.pdf')).toBe('\u200E\u2068عقد.pdf\u2069');
});

test.each([
  ['DCIM/Camera', 'DCIM/Camera'],
  ['Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Video', 'Android/…/Media/WhatsApp Video'],
  ['Android/media/com.whatsapp/WhatsApp/Databases', 'Android/…/WhatsApp/Databases'],
  [
    'Movies/A folder with a name that is very long indeed',
    'Movies/A folder with a name that is very long indeed',
  ],
])('the folder %s reads %s in a total', (path, short) =>
  expect(shortenFolderPath(path)).toBe(short)
);
