import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { foldCase, relativeTo } from '@/services/device/paths';
import { KEEP_RULES, type KeepRule } from '@/services/duplicates/groups';
import { MAX_DEPTH, PASS_COUNTS, type PassCount, type Settings } from '@/services/records/schemas';

import { resolveFolder } from '../host/hostDisk';
import { callerFolder } from '../lib/command';

const READING_OPTIONS = ['depth', 'hidden', 'runs', 'protect'];
const OPTIONS_BY_COMMAND = {
  scan: READING_OPTIONS,
  duplicates: [...READING_OPTIONS, 'hash', 'keep'],
  empty: READING_OPTIONS,
  cache: READING_OPTIONS,
  shred: ['passes', 'confirm', 'protect'],
};
export type ReadingCommand = Exclude<keyof typeof OPTIONS_BY_COMMAND, 'shred'>;

interface OnFolder {
  root: string;
  /** Absolute. */
  protectedFolders: string[];
}

export interface ReadingCall extends OnFolder {
  command: ReadingCommand;
  settings: Partial<Settings>;
  keepRule: KeepRule;
  runs: number;
}

export interface ShredCall extends OnFolder {
  command: 'shred';
  file: string;
  passes: PassCount;
  confirm: string;
}

export type Call = ReadingCall | ShredCall;

const USAGE =
  'Usage: headless scan|duplicates|empty|cache DIR [--depth N] [--hidden] [--runs N] [--protect REL] [--hash partial|full] [--keep newest|original], or headless shred FILE --passes 1|3|7 --confirm SHRED';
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

/** A misspelt folder would protect nothing, so it is refused. Letter case is free, as on a phone. */
function protectedFolderOf(root: string, named: string): string {
  const relative = relativeTo(root, path.resolve(root, named));
  const subfoldersNamed = (folder: string, name: string): string[] =>
    fs
      .readdirSync(folder, { withFileTypes: true })
      .filter(entry => entry.isDirectory() && foldCase(entry.name) === foldCase(name))
      .map(entry => path.join(folder, entry.name));
  const [found] = (relative ?? '')
    .split('/')
    .filter(Boolean)
    .reduce<string[]>(
      (folders, name) => folders.flatMap(folder => subfoldersNamed(folder, name)),
      [root]
    );
  if (named === '' || relative === null || !found) {
    throw new Error(`--protect takes a folder inside ${root}, not "${named}".`);
  }
  return found;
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
      keep: text,
      protect: { type: 'string', multiple: true },
      passes: text,
      confirm: text,
      hidden: { type: 'boolean' },
    },
  });
  const [name, target] = positionals;
  if (positionals.length !== 2 || !target || !Object.hasOwn(OPTIONS_BY_COMMAND, name))
    throw new Error(USAGE);
  const command = name as keyof typeof OPTIONS_BY_COMMAND;
  const stray = Object.keys(values).find(option => !OPTIONS_BY_COMMAND[command].includes(option));
  if (stray) throw new Error(`${command} does not take --${stray}.`);

  const onFolder = (root: string): OnFolder => ({
    root,
    protectedFolders: (values.protect ?? []).map(named => protectedFolderOf(root, named)),
  });

  if (command === 'shred') {
    const file = path.resolve(callerFolder(), target);
    if (!fs.lstatSync(file, { throwIfNoEntry: false })?.isFile()) {
      throw new Error(`Not an ordinary file: ${target}`);
    }
    const root = resolveFolder(path.dirname(file));
    const passes = oneOf('passes', values.passes ?? '1', PASS_COUNTS);
    return {
      command,
      ...onFolder(root),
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
    command,
    ...onFolder(resolveFolder(target)),
    settings,
    keepRule: oneOf('keep', values.keep ?? 'newest', KEEP_RULES),
    runs: wholeNumber('runs', values.runs ?? '1', MAX_RUNS),
  };
}
