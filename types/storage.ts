export const CATEGORIES = ['media', 'documents', 'downloads', 'apps', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

/** The safest first. */
export const SUGGESTIONS = [
  'unfinishedDownloads',
  'installers',
  'oldChatBackups',
  'oldDownloads',
  'oldScreenshots',
  'oldChatMedia',
  'trash',
  'largeVideos',
  'bursts',
] as const;
export type RemovalSuggestion = (typeof SUGGESTIONS)[number];

/** Offered for moving to another volume, never for removal. */
export const MOVE_SUGGESTIONS = ['oldCameraVideos', 'oldCameraPhotos'] as const;
export const ALL_SUGGESTIONS = [...SUGGESTIONS, ...MOVE_SUGGESTIONS] as const;
export type Suggestion = (typeof ALL_SUGGESTIONS)[number];

export interface Volume {
  id: string;
  uuid: string | null;
  label: string;
  root: string;
  isPrimary: boolean;
  /** Before Android 11 an app can only read a card or a drive. */
  isReadOnly: boolean;
}

export interface Capacity {
  totalBytes: number;
  usedBytes: number;
  freeBytes: number;
}

export interface FileEntry {
  /** Absolute. */
  path: string;
  sizeBytes: number;
  /** Milliseconds since 1970. */
  modifiedAt: number;
  /** Where the index held this file. A hint only: the index checks it before use. */
  indexId?: number;
}

export interface Total {
  bytes: number;
  fileCount: number;
}

export interface ScanScope {
  /** Null is unlimited. */
  depth: number | null;
  showHidden: boolean;
}
