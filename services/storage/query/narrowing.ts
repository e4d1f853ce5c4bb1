import * as z from 'zod/mini';

import { FILE_KINDS } from '@/services/storage/categories/fileKinds';
import { ALL_SUGGESTIONS, CATEGORIES } from '@/types/storage';

import type { FileFilter } from './fileFilter';

const moment = z.union([
  z.object({ day: z.iso.date() }),
  z.object({ ago: z.int().check(z.nonnegative()), unit: z.enum(['day', 'week', 'month']) }),
]);

/** The parts of a filter that the user can choose in any list. */
export const narrowingSchema = z.partial(
  z.strictObject({
    type: z.enum(FILE_KINDS),
    source: z.nullable(z.string()),
    since: moment,
    before: moment,
    largerThan: z.number(),
    search: z.string(),
    isNew: z.literal(true),
  })
);
export type Narrowing = z.infer<typeof narrowingSchema>;

/** Strict, because a stored filter that lost a part would hold more files than it should. */
export const filterSchema = z.partial(
  z.extend(narrowingSchema, {
    category: z.enum(CATEGORIES),
    suggestion: z.enum(ALL_SUGGESTIONS),
    fromCamera: z.boolean(),
    inTrash: z.boolean(),
    beneath: z.array(z.string()),
    outside: z.array(z.string()),
  })
) satisfies z.ZodMiniType<FileFilter>;

const NARROWINGS = Object.keys(narrowingSchema.shape) as (keyof Narrowing)[];

export const NO_NARROWING: Narrowing = Object.fromEntries(NARROWINGS.map(key => [key, undefined]));

/** Only what was chosen, so that nothing empty takes the place of a part of the list's own filter. */
export function narrowingOf(choices: Narrowing): Narrowing {
  const given = { ...choices, search: choices.search?.trim() || undefined };
  const keys = NARROWINGS.filter(key => given[key] !== undefined);
  return Object.fromEntries(keys.map(key => [key, given[key]]));
}

export function isSameNarrowing(a: Narrowing, b: Narrowing): boolean {
  return JSON.stringify(narrowingOf(a)) === JSON.stringify(narrowingOf(b));
}
