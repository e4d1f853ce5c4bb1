import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { MAX_DEPTH, PASS_COUNTS, type PassCount, type Settings } from '@/services/records/schemas';

import { resolveFolder } from '../host/hostDisk';
import { callerFolder } from '../lib/command';

const READING_OPTIONS = ['depth', 'hidden', 'runs'];
const OPTIONS_BY_JOB = {
  scan: READING_OPTIONS,
  duplicates: [...READING_OPTIONS, 'hash'],
  empty: READING_OPTIONS,
  cache: READING_OPTIONS,
  shred: ['passes', 'confirm'],
};
export type ReadingJob = Exclude<keyof typeof OPTIONS_BY_JOB, 'shred'>;

export type Call =
  | { job: ReadingJob; root: string; settings: Partial<Settings>; runs: number }
  | { job: 'shred'; root: string; file: string; passes: PassCount; confirm: string };

const USAGE =
  'Usage: headless scan|duplicates|empty|cache DIR [--depth N] [--hidden] [--runs N] [--hash partial|full], or headless shred FILE --passes 1|3|7 --confirm SHRED';
const MAX_RUNS = 1000;

function wholeNumber(option: string, text: string, max: number): number {
  if (!/^\d+$/.test(text) || Number(text) < 1 || Number(text) > max) {
    throw new Error(`--${option} takes a whole number from 1 to ${max}, not "${text}".`);
  }
  return Number(text);
}

function oneOf<Value>(option: string, text: string, allowed: readonly Value[]): Value {
  const value = allowed.find(candidate => String(candidate) === text);
  if (value === undefined)
    throw new Error(`--${option} takes one of ${allowed.join(', ')}, not "${text}".`);
  return value;
}

export function parseCall(args: string[]): Call {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      depth: text,
      runs: text,
      hash: text,
      passes: text,
      confirm: text,
      hidden: { type: 'boolean' },
    },
  });
  const [name, target] = positionals;
  if (positionals.length !== 2 || !target || !Object.hasOwn(OPTIONS_BY_JOB, name))
    throw new Error(USAGE);
  const job = name as keyof typeof OPTIONS_BY_JOB;
  const stray = Object.keys(values).find(option => !OPTIONS_BY_JOB[job].includes(option));
  if (stray) throw new Error(`${job} does not take --${stray}.`);

  if (job === 'shred') {
    const file = path.resolve(callerFolder(), target);
    if (!fs.lstatSync(file, { throwIfNoEntry: false })?.isFile()) {
      throw new Error(`Not an ordinary file: ${target}`);
    }
    const root = resolveFolder(path.dirname(file));
    const passes = oneOf('passes', values.passes ?? '1', PASS_COUNTS);
    return {
      job,
      root,
      file: path.join(root, path.basename(file)),
      passes,
      confirm: values.confirm ?? '',
    };
  }
  const settings = {
    scanDepth: values.depth === undefined ? null : wholeNumber('depth', values.depth, MAX_DEPTH),
    showHidden: values.hidden ?? false,
    hashMode: oneOf('hash', values.hash ?? 'partial', ['partial', 'full'] as const),
  };
  return {
    job,
    root: resolveFolder(target),
    settings,
    runs: wholeNumber('runs', values.runs ?? '1', MAX_RUNS),
  };
}
