import dayjs from 'dayjs';
import prettyBytes from 'pretty-bytes';

import { isAscii } from '@/services/platform/device/paths';

/** SI, as in Android's Settings. */
export function formatBytes(bytes: number): string {
  // Rounded first, or 999,999 bytes would read "1000 kB".
  return prettyBytes(Number(bytes.toPrecision(3)));
}

export function formatChange(bytes: number): string {
  return `${bytes < 0 ? '−' : '+'}${formatBytes(Math.abs(bytes))}`;
}

/** Not `toLocaleString`, which on Hermes is a slow call into Java. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Rounded down, so that nothing reads 100% before its end. */
export function formatPercent(percent: number): string {
  return `${Math.floor(percent)}%`;
}

export function formatMonth(time: number): string {
  return dayjs(time).format('MMMM YYYY');
}

export function formatShortMonth(time: number): string {
  return dayjs(time).format('MMM YYYY');
}

export function formatYear(time: number): string {
  return dayjs(time).format('YYYY');
}

export function formatDate(time: number): string {
  return dayjs(time).format('D MMM YYYY');
}

/** The time for a moment of today, and else the date. */
export function formatDay(time: number): string {
  return dayjs(time).format(dayjs(time).isSame(Date.now(), 'day') ? 'HH:mm' : 'D MMM');
}

export function formatDateTime(time: number): string {
  return dayjs(time).format('D MMM YYYY, HH:mm');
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
  return isAscii(name) ? short : `\u200E\u2068${short}\u2069`;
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
