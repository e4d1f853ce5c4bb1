import { narrowingLabelsOf } from '@/components/files/filterWords';
import { formatMonth } from '@/locales/format';
import { runAtOnce } from '@/services/platform/steps/steps';
import { monthOf } from '@/services/storage/query/age';
import { monthsHolding, rangeThrough, yearOf } from '@/services/storage/query/months';

import { manyFiles, scanned } from '../support/phone';

const at = text => new Date(text).getTime();

test('only months with a file are offered, to their first and last instant', async () => {
  const times = [at('2026-06-01T00:00'), at('2026-08-31T23:59:59.999'), 0, at('2099-01-01T12:00')];
  const phone = await scanned(
    manyFiles(
      times.length,
      i => `${i}.pdf`,
      i => ({ sizeBytes: 1, modifiedAt: times[i] })
    )
  );
  const months = runAtOnce(monthsHolding(phone.match(), at('2027-01-06T12:00')));
  expect(months.map(({ from }) => formatMonth(from))).toEqual(['June 2026', 'August 2026']);
  expect(phone.match(rangeThrough(months[1], months[0])).fileCount).toBe(2);
});

test('whole months are one chip', () => {
  const [june, august] = ['2026-06-15', '2026-08-15'].map(day => monthOf(at(day)));
  const ranges = [
    rangeThrough(june),
    rangeThrough(august, june),
    rangeThrough(yearOf(june.from)),
    { since: { day: '2026-06-01' }, before: { day: '2026-06-09' } },
  ];
  expect(ranges.map(range => narrowingLabelsOf(range).map(({ title }) => title))).toEqual([
    ['June 2026'],
    ['Jun 2026 – Aug 2026'],
    ['2026'],
    ['Since 1 Jun 2026', 'Before 9 Jun 2026'],
  ]);
});
