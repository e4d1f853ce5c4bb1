import { upgradeFromFormatOne } from './formatOne';
import { upgradeFromFormatTwo } from './formatTwo';

/** Each takes a record from its format to the next, starting at format 1. */
const UPGRADES = [upgradeFromFormatOne, upgradeFromFormatTwo];

export const FORMAT_VERSION = UPGRADES.length + 1;

/** Done on each read and never written back, so it needs no room and cannot be interrupted. */
export function inTodaysFormat(key: string, version: number, data: unknown): unknown {
  return UPGRADES.slice(version - 1).reduce((record, upgrade) => upgrade(key, record), data);
}
