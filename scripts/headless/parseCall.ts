import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  MAX_DEPTH,
  PASS_COUNTS,
  type PassCount,
  type Settings,
} from '@/services/platform/records/schemas';
import { FILE_KINDS } from '@/services/storage/categories/fileKinds';
import { timeOf, type Moment } from '@/services/storage/query/age';
import type { FileFilter } from '@/services/storage/query/fileFilter';
import { FIRST_ROW_COUNT, SORTS, type Sort } from '@/services/storage/query/firstRows';
import { KEEP_RULES, type KeepRule } from '@/services/tools/duplicates/groups';
import { ALL_SUGGESTIONS, CATEGORIES } from '@/types/storage';

import { resolveCard, resolveFolder } from '../host/hostDisk';
import { callerFolder } from '../lib/command';
import { calendarDay, folderInside, oneOf, wholeNumber } from './optionValues';
import { sourcesNamed } from './sourceNames';

const READING_OPTIONS = ['depth', 'hidden', 'runs', 'state', 'protect'];
const FILTER_OPTIONS = [
  'category',
  'type',
  'source',
  'suggestion',
  'older-than',
  'since',
  'before',
  'folder',
  'new',
  'larger-than',
  'search',
];
const OPERATION_OPTIONS = ['depth', 'hidden', 'state', 'protect', ...FILTER_OPTIONS, 'confirm'];
const OPTIONS_BY_COMMAND = {
  scan: READING_OPTIONS,
  files: [...READING_OPTIONS, ...FILTER_OPTIONS, 'sort', 'limit'],
  duplicates: [...READING_OPTIONS, 'hash', 'keep'],
  empty: READING_OPTIONS,
  cache: READING_OPTIONS,
  delete: OPERATION_OPTIONS,
  trash: OPERATION_OPTIONS,
  restore: OPERATION_OPTIONS,
  move: [...OPERATION_OPTIONS, 'to'],
  shred: ['passes', 'confirm', 'protect'],
};
export type FolderCommand = Exclude<keyof typeof OPTIONS_BY_COMMAND, 'shred'>;

interface OnFolder {
  root: string;
  /** Absolute. */
  protectedFolders: string[];
}

export interface FolderCall extends OnFolder {
  command: FolderCommand;
  settings: Partial<Settings>;
  keepRule: KeepRule;
  query: { filter: FileFilter; sort: Sort; limit: number };
  stateFolder: string | undefined;
  /** The folder that stands for a second volume. */
  card: string | undefined;
  runs: number;
}

export interface ShredCall extends OnFolder {
  command: 'shred';
  file: string;
  passes: PassCount;
  confirm: string;
}

export type Call = FolderCall | ShredCall;

const USAGE =
  'Usage: headless scan|files|duplicates|empty|cache DIR [options], headless delete|trash|restore DIR [filters] --confirm DELETE|TRASH|RESTORE, headless move DIR --to CARD [filters] --confirm MOVE, or headless shred FILE --passes 1|3|7 --confirm SHRED. docs/testing.md has the options.';
const MAX_RUNS = 1000;

const MAX_LIMIT = 2_000_000;
const MAX_DAYS = 100_000;

const text = { type: 'string' } as const;
const OPTIONS = {
  depth: text,
  hidden: { type: 'boolean' },
  runs: text,
  state: text,
  protect: { type: 'string', multiple: true },
  hash: text,
  keep: text,
  category: text,
  type: text,
  source: text,
  suggestion: text,
  'older-than': text,
  since: text,
  before: text,
  folder: text,
  new: { type: 'boolean' },
  'larger-than': text,
  search: text,
  sort: text,
  limit: text,
  passes: text,
  confirm: text,
  to: text,
} as const;
type Values = ReturnType<typeof parseArgs<{ options: typeof OPTIONS }>>['values'];

function ifGiven<Value>(
  given: string | undefined,
  read: (given: string) => Value
): Value | undefined {
  return given === undefined ? undefined : read(given);
}

/** Both options hold, so the earlier of their moments does. */
function beforeOf(values: Values): Moment | undefined {
  const day = ifGiven(values.before, given => calendarDay('before', given));
  const age = ifGiven(values['older-than'], (given): Moment => ({
    ago: wholeNumber('older-than', given, 0, MAX_DAYS),
    unit: 'day',
  }));
  return day && age && timeOf(age, Date.now()) < timeOf(day, Date.now()) ? age : (day ?? age);
}

function queryOf(root: string, values: Values): FolderCall['query'] {
  const filter: FileFilter = {
    category: ifGiven(values.category, given => oneOf('category', given, CATEGORIES)),
    type: ifGiven(values.type, given => oneOf('type', given, FILE_KINDS)),
    sourceAmong: ifGiven(values.source, sourcesNamed),
    suggestion: ifGiven(values.suggestion, given => oneOf('suggestion', given, ALL_SUGGESTIONS)),
    since: ifGiven(values.since, given => calendarDay('since', given)),
    before: beforeOf(values),
    beneath: ifGiven(values.folder, given => [folderInside('folder', root, given)]),
    largerThan: ifGiven(values['larger-than'], given =>
      wholeNumber('larger-than', given, 0, Number.MAX_SAFE_INTEGER)
    ),
    search: values.search,
    isNew: values.new || undefined,
  };
  const limit =
    ifGiven(values.limit, given => wholeNumber('limit', given, 0, MAX_LIMIT)) ?? FIRST_ROW_COUNT;
  return { filter, sort: oneOf('sort', values.sort ?? 'largest', SORTS), limit };
}

function stateFolderOf(named: string): string {
  const folder = path.resolve(callerFolder(), named);
  if (named === '' || fs.statSync(folder, { throwIfNoEntry: false })?.isDirectory() === false) {
    throw new Error(`--state takes a folder, not "${named}".`);
  }
  return folder;
}

export function parseCall(args: string[]): Call {
  const { values, positionals } = parseArgs({ args, allowPositionals: true, options: OPTIONS });
  const [name, target] = positionals;
  if (positionals.length !== 2 || !target || !Object.hasOwn(OPTIONS_BY_COMMAND, name))
    throw new Error(USAGE);
  const command = name as keyof typeof OPTIONS_BY_COMMAND;
  const stray = Object.keys(values).find(option => !OPTIONS_BY_COMMAND[command].includes(option));
  if (stray) throw new Error(`${command} does not take --${stray}.`);

  const onFolder = (root: string): OnFolder => ({
    root,
    protectedFolders: (values.protect ?? []).map(named => folderInside('protect', root, named)),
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
  if (OPTIONS_BY_COMMAND[command].includes('confirm') && values.confirm !== command.toUpperCase())
    throw new Error(`${command} needs --confirm ${command.toUpperCase()}.`);
  if (command === 'move' && values.to === undefined) throw new Error('move needs --to CARD.');
  const root = resolveFolder(target);
  const settings = {
    scanDepth: values.depth === undefined ? null : wholeNumber('depth', values.depth, 1, MAX_DEPTH),
    showHidden: values.hidden ?? false,
    hashMode: oneOf('hash', values.hash ?? 'partial', ['partial', 'full'] as const),
  };
  return {
    command,
    ...onFolder(root),
    card: ifGiven(values.to, given => resolveCard(root, given)),
    settings,
    keepRule: oneOf('keep', values.keep ?? 'newest', KEEP_RULES),
    runs: wholeNumber('runs', values.runs ?? '1', 1, MAX_RUNS),
    query: queryOf(root, values),
    stateFolder: ifGiven(values.state, stateFolderOf),
  };
}
