import * as z from 'zod/mini';

import { FACETS } from '@/services/categories/fileClass';
import { CATEGORIES, LIST_IDS } from '@/types/storage';

// Stored format 1. A released shape changes only with a new version and a migration.

const amount = z.number().check(z.nonnegative());
const time = z.number();
const total = { bytes: amount, fileCount: amount };
/** `order` sorts records even when the phone's clock has been set back. */
const listed = { id: z.string(), order: z.number() };

export const MAX_DEPTH = 20;
export const PASS_COUNTS = [1, 3, 7] as const;
export type PassCount = (typeof PASS_COUNTS)[number];

const depth = z.nullable(z.int().check(z.gte(1), z.lte(MAX_DEPTH)));

/** A bad value falls back to its default and leaves the others alone. */
export const settingsSchema = z.object({
  hashMode: z.catch(z.enum(['partial', 'full']), 'partial'),
  scanDepth: z.catch(depth, null),
  defaultPasses: z.catch(z.literal(PASS_COUNTS), 1),
  showHidden: z.catch(z.boolean(), false),
  appearance: z.catch(z.enum(['auto', 'light', 'dark']), 'auto'),
});
export type Settings = z.infer<typeof settingsSchema>;

export const accessSchema = z.object({ hadAccess: z.boolean() });

/** By volume and relative path, so that it holds wherever a card is mounted next. */
export const protectedFoldersSchema = z.array(z.object({ volumeId: z.string(), path: z.string() }));
export type ProtectedFolder = z.infer<typeof protectedFoldersSchema>[number];

/** A duplicate that has another name for a moment, while its kept copy is proved. */
export const movedAsideSchema = z.object({ id: z.string(), path: z.string(), aside: z.string() });

export const snapshotSchema = z.object({
  ...listed,
  volumeId: z.string(),
  startedAt: time,
  finishedAt: z.nullable(time),
  status: z.enum(['running', 'done', 'cancelled', 'failed']),
  /** With `cancelled`: the entry limit stopped it, not the user. */
  reachedLimit: z.boolean(),
  depthUsed: z.nullable(amount),
  showHidden: z.boolean(),
  totalBytes: amount,
  /** Removals are taken out of this and of the totals, but never out of `measuredUsedBytes`. */
  usedBytes: amount,
  measuredUsedBytes: amount,
  freeBytes: amount,
  fileCount: amount,
  folderCount: amount,
  skippedCount: amount,
  hiddenFolderCount: amount,
  tooDeepCount: amount,
  totals: z.record(z.enum(CATEGORIES), z.object(total)),
});
export type ScanSnapshot = z.infer<typeof snapshotSchema>;

const fileList = z.object({
  ...total,
  files: z.array(z.object({ path: z.string(), sizeBytes: amount, modifiedAt: time })),
});
const part = z.object({
  ...total,
  category: z.enum(CATEGORIES),
  facet: z.enum(FACETS),
  label: z.string(),
});
const growth = z.object({ path: z.string(), bytes: amount });

/** What the dashboard and its lists show on a cold start. `id` is the snapshot's. */
export const detailsSchema = z.object({
  id: z.string(),
  lists: z.record(z.enum(LIST_IDS), fileList),
  parts: z.array(part),
  growth: z.array(growth),
  refusedFolders: z.array(z.string()),
});
export type ScanDetails = z.infer<typeof detailsSchema>;
export type FileList = z.infer<typeof fileList>;
export type Part = z.infer<typeof part>;
export type Growth = z.infer<typeof growth>;

/** A scan's largest folders by relative path. No folder left out was larger than `floor`. */
export const folderSizesSchema = z.object({
  floor: amount,
  folders: z.array(z.tuple([z.string(), amount])),
});
export type FolderSizes = z.infer<typeof folderSizesSchema>;

export const cleanupJobSchema = z.object({
  ...listed,
  tool: z.enum(['dashboard', 'duplicates', 'emptyFolders', 'cache']),
  createdAt: time,
  itemCount: amount,
  freedBytes: amount,
  failedCount: amount,
  status: z.enum(['confirmed', 'running', 'done', 'partial', 'failed']),
});
export type CleanupJob = z.infer<typeof cleanupJobSchema>;

export const shredJobSchema = z.object({
  ...listed,
  /** Both are empty once another history entry for the same file has been deleted. */
  fileName: z.string(),
  originalPath: z.string(),
  sizeBytes: amount,
  passes: z.literal(PASS_COUNTS),
  status: z.enum(['queued', 'overwriting', 'deleting', 'done', 'cancelled', 'failed']),
  currentPass: amount,
  progress: amount,
  /** The file still exists, and some of it may have been overwritten. */
  partlyOverwritten: z.boolean(),
  error: z.nullable(z.string()),
  startedAt: time,
  finishedAt: z.nullable(time),
});
export type ShredJob = z.infer<typeof shredJobSchema>;
