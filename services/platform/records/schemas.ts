import * as z from 'zod/mini';

import { REASON_CODES } from '@/services/platform/errors/reasons';
import { LANGUAGES } from '@/types/languages';
import { ALL_SUGGESTIONS, CATEGORIES } from '@/types/storage';

// Stored format 3. A released shape changes only with a new version and a migration.

const amount = z.number().check(z.nonnegative());
const time = z.number();
const total = { bytes: amount, fileCount: amount };
/** `order` sorts records even when the phone's clock has been set back. */
const listed = { id: z.string(), order: z.number() };

/** A pair of private files, one of text and one of numbers. */
export const bundleSchema = z.object({
  name: z.string(),
  textMd5: z.string(),
  numbersMd5: z.string(),
});
export type Bundle = z.infer<typeof bundleSchema>;

const reasonCode = z.enum(REASON_CODES);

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
  language: z.catch(z.enum(['auto', ...LANGUAGES]), 'auto'),
});
export type Settings = z.infer<typeof settingsSchema>;

export const accessSchema = z.object({ hadAccess: z.boolean() });

/** By volume and relative path, so that it holds wherever a card is mounted next. */
export const protectedFoldersSchema = z.array(z.object({ volumeId: z.string(), path: z.string() }));
export type ProtectedFolder = z.infer<typeof protectedFoldersSchema>[number];

/** `depth` counts the folders between the file and the protected folder. */
const sampledFile = z.object({ nameHash: z.number(), sizeBytes: amount, depth: amount });
export type SampledFile = z.infer<typeof sampledFile>;

/** What a folder is known by, as it was last seen. */
const folderIdentity = z.object({
  inode: z.string(),
  modifiedAt: time,
  fileCount: amount,
  sample: z.array(sampledFile),
});
export type FolderIdentity = z.infer<typeof folderIdentity>;

/** All that is known of each protected folder. Protection by path works without it. */
export const protectionDetailsSchema = z.array(
  z.object({
    volumeId: z.string(),
    path: z.string(),
    identity: z.nullable(folderIdentity),
    /** Covered too: a saved scan may still list them, and an app may make them again. */
    formerPaths: z.array(z.string()),
    /** Other paths that lead to the folder, or to one inside it. */
    secondMounts: z.array(z.string()),
    /** `accepted`: the user knows that it was not found, and keeps the protection. */
    lost: z.nullable(z.enum(['unanswered', 'accepted'])),
  })
);
export type Protection = z.infer<typeof protectionDetailsSchema>[number];

/** A duplicate that has another name for a moment, while its kept copy is proved. */
export const movedAsideSchema = z.object({ id: z.string(), path: z.string(), aside: z.string() });

/** A copy that a move has begun, and may have left behind. */
export const unfinishedCopySchema = z.object({ id: z.string(), path: z.string() });

/** `text` is a description from `describeError`, which holds no file's name. */
export const loggedErrorSchema = z.object({ ...listed, at: time, text: z.string() });
export type LoggedError = z.infer<typeof loggedErrorSchema>;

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
  /** The figures are those of the scan's index as last saved. Only `measuredUsedBytes` is fixed. */
  usedBytes: amount,
  measuredUsedBytes: amount,
  freeBytes: amount,
  fileCount: amount,
  folderCount: amount,
  skippedCount: amount,
  hiddenFolderCount: amount,
  tooDeepCount: amount,
  totals: z.record(z.enum(CATEGORIES), z.object(total)),
  /** The `order` of the scan that What changed counts from. Its own, if there is none. */
  periodStart: z.number(),
});
export type ScanSnapshot = z.infer<typeof snapshotSchema>;

/** Names a volume's saved index. Writing it is what makes a save count. */
export const savedIndexSchema = z.object({
  volumeId: z.string(),
  snapshotId: z.string(),
  lastSeenAt: time,
  /** Null for a scan of format 1, which had no index. */
  segments: z.nullable(z.array(bundleSchema)),
  /** Holds the ids of removed folders. Deleting it withdraws the index, also on a full disk. */
  seal: bundleSchema,
});
export type SavedIndexRecord = z.infer<typeof savedIndexSchema>;

/** The rows of Worth a look that were last cleared whole. `id` is their volume's. */
export const lastClearOutSchema = z.object({
  ...listed,
  offerIds: z.array(z.string()),
  wasTrashed: z.boolean(),
});
export type LastClearOut = z.infer<typeof lastClearOutSchema>;

const failure = z.object({ path: z.string(), reason: reasonCode });
export type Failure = z.infer<typeof failure>;
/** `kind` is the file type that all of them share, if they do. */
const folderTotal = z.object({ path: z.string(), kind: z.optional(z.string()), ...total });
export type FolderTotal = z.infer<typeof folderTotal>;

export const cleanupJobSchema = z.object({
  ...listed,
  action: z.enum(['delete', 'trash', 'restore', 'move']),
  /** The volume to which a move took its files. */
  target: z.optional(z.object({ label: z.string(), isPrimary: z.boolean() })),
  /** The list that its files were chosen in. */
  subject: z.nullable(
    z.enum([...CATEGORIES, ...ALL_SUGGESTIONS, 'folder', 'allFiles', 'worthALook'])
  ),
  tool: z.enum(['dashboard', 'duplicates', 'emptyFolders', 'cache']),
  createdAt: time,
  itemCount: amount,
  doneBytes: amount,
  freedBytes: amount,
  failedCount: amount,
  /** Each is null where an earlier format cannot tell. */
  doneCount: z.nullable(amount),
  alreadyGoneCount: z.nullable(amount),
  /** The number in the names of the files that it trashed. */
  expirySeconds: z.nullable(amount),
  /** The list of its files, while that is kept. */
  receipt: z.nullable(z.object({ bundle: bundleSchema, fileCount: amount, isWhole: z.boolean() })),
  stoppedBy: z.nullable(reasonCode),
  /** The few that lost the most, and the first few failures. */
  folders: z.array(folderTotal),
  failures: z.array(failure),
  status: z.enum(['confirmed', 'running', 'done', 'partial', 'failed']),
});
export type CleanupJob = z.infer<typeof cleanupJobSchema>;

export const shredJobSchema = z.object({
  ...listed,
  /** In an entry of format 1, both may be empty. */
  fileName: z.string(),
  originalPath: z.string(),
  sizeBytes: amount,
  passes: z.literal(PASS_COUNTS),
  status: z.enum(['queued', 'overwriting', 'deleting', 'done', 'cancelled', 'failed']),
  currentPass: amount,
  progress: amount,
  /** The file still exists, and some of it may have been overwritten. */
  partlyOverwritten: z.boolean(),
  error: z.nullable(reasonCode),
  startedAt: time,
  finishedAt: z.nullable(time),
});
export type ShredJob = z.infer<typeof shredJobSchema>;
