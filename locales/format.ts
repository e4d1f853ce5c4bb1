import dayjs from 'dayjs';

import { isAscii } from '@/services/platform/device/paths';

import { formatNumber, isolate, isRightToLeft, t } from './i18n';

const UNITS = ['B', 'kB', 'MB', 'GB', 'TB'] as const;

/** SI, as in Android's Settings. The units are the catalogue's, since those of Hermes have faults. */
export function formatBytes(bytes: number): string {
  // Rounded first, or 999,999 bytes would read "1000 kB".
  const rounded = Number(bytes.toPrecision(3));
  const power = Math.max(
    0,
    UNITS.findLastIndex((_, exponent) => Math.abs(rounded) >= 1000 ** exponent)
  );
  const unit = UNITS[power];
  return t(`formats.sizes.${unit}`, { value: rounded / 1000 ** power });
}

export function formatChange(bytes: number): string {
  return `${bytes < 0 ? '−' : '+'}${formatBytes(Math.abs(bytes))}`;
}

export const formatCount = formatNumber;

/** Rounded down, so that nothing reads 100% before its end. */
export function formatPercent(percent: number): string {
  return t('formats.percent', { value: Math.floor(percent) });
}

export function formatMonth(time: number): string {
  return dayjs(time).format(t('formats.dates.month'));
}

export function formatShortMonth(time: number): string {
  return dayjs(time).format(t('formats.dates.shortMonth'));
}

export function formatYear(time: number): string {
  return dayjs(time).format('YYYY');
}

export function formatDate(time: number): string {
  return dayjs(time).format(t('formats.dates.date'));
}

/** The time for a moment of today, and else the date. */
export function formatDay(time: number): string {
  return dayjs(time).format(
    dayjs(time).isSame(Date.now(), 'day') ? t('formats.dates.time') : t('formats.dates.day')
  );
}

export function formatDateTime(time: number): string {
  return dayjs(time).format(t('formats.dates.dateTime'));
}

/** A name that gives only a day dates its file at midnight, which is no time to show. */
export function formatMoment(time: number): string {
  return dayjs(time).startOf('day').valueOf() === time ? formatDate(time) : formatDateTime(time);
}

const LONGEST_QUOTED_NAME = 60;

/** For a name within a sentence: not too long, and unable to turn the words around it right to left. */
export function quoteName(name: string): string {
  const letters = Array.from(name);
  const half = LONGEST_QUOTED_NAME / 2;
  const short =
    letters.length > LONGEST_QUOTED_NAME
      ? `${letters.slice(0, half).join('')}…${letters.slice(-half).join('')}`
      : name;
  return isAscii(name) || isRightToLeft() ? short : `\u200E${isolate(short)}`;
}

const LONGEST_FOLDER_PATH = 36;

/** A long path without its middle folders. The first says where it lies, and the last what it holds. */
export function shortenFolderPath(path: string): string {
  const [first, ...rest] = path.split('/');
  let short = path;
  while (short.length > LONGEST_FOLDER_PATH && rest.length > 1) {
    rest.shift();
    short = [first, '…', ...rest].join('/');
  }
  return short;
}
