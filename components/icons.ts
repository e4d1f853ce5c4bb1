import type { FileKind } from '@/services/storage/categories/fileKinds';
import type { Category, Suggestion } from '@/types/storage';

import type { TintedIcon } from './ui/Icon';

export const LIST_ICONS: Record<Category | Suggestion, TintedIcon> = {
  media: { icon: 'images-outline', tone: 'green' },
  documents: { icon: 'document-text-outline', tone: 'blue' },
  downloads: { icon: 'download-outline', tone: 'amber' },
  apps: { icon: 'apps-outline', tone: 'purple' },
  other: { icon: 'cube-outline', tone: 'teal' },
  installers: { icon: 'logo-android', tone: 'purple' },
  trash: { icon: 'trash-outline', tone: 'grey' },
  oldDownloads: { icon: 'time-outline', tone: 'amber' },
  largeVideos: { icon: 'videocam-outline', tone: 'green' },
  oldChatMedia: { icon: 'chatbubbles-outline', tone: 'green' },
  oldScreenshots: { icon: 'phone-portrait-outline', tone: 'blue' },
  oldChatBackups: { icon: 'save-outline', tone: 'purple' },
  unfinishedDownloads: { icon: 'hourglass-outline', tone: 'amber' },
  bursts: { icon: 'albums-outline', tone: 'green' },
  oldCameraVideos: { icon: 'videocam-outline', tone: 'teal' },
  oldCameraPhotos: { icon: 'image-outline', tone: 'teal' },
};

export const TOOL_ICONS = {
  duplicates: { icon: 'copy-outline', tone: 'blue' },
  heatmap: { icon: 'grid-outline', tone: 'amber' },
  emptyFolders: { icon: 'folder-open-outline', tone: 'teal' },
  cache: { icon: 'layers-outline', tone: 'purple' },
  shredder: { icon: 'cut-outline', tone: 'red' },
} satisfies Record<string, TintedIcon>;

export const KIND_ICONS: Record<FileKind, TintedIcon> = {
  photo: { icon: 'image-outline', tone: 'green' },
  video: { icon: 'videocam-outline', tone: 'green' },
  audio: { icon: 'musical-notes-outline', tone: 'teal' },
  pdf: { icon: 'document-text-outline', tone: 'blue' },
  writing: { icon: 'document-text-outline', tone: 'blue' },
  spreadsheet: { icon: 'grid-outline', tone: 'blue' },
  presentation: { icon: 'easel-outline', tone: 'blue' },
  ebook: { icon: 'book-outline', tone: 'blue' },
  text: { icon: 'reader-outline', tone: 'blue' },
  drawing: { icon: 'shapes-outline', tone: 'blue' },
  backup: { icon: 'save-outline', tone: 'purple' },
  map: { icon: 'map-outline', tone: 'teal' },
  rom: { icon: 'game-controller-outline', tone: 'purple' },
  diskImage: { icon: 'disc-outline', tone: 'amber' },
  unfinished: { icon: 'hourglass-outline', tone: 'grey' },
  installer: { icon: 'logo-android', tone: 'purple' },
  archive: { icon: 'archive-outline', tone: 'amber' },
  unknown: { icon: 'document-outline', tone: 'grey' },
};

export const FOLDER_ICON: TintedIcon = { icon: 'folder-outline', tone: 'amber' };
export const GROWTH_ICON: TintedIcon = { icon: 'trending-up-outline', tone: 'amber' };
export const MOVE_ICON: TintedIcon = { icon: 'swap-horizontal-outline', tone: 'teal' };
export const LOCKED_ICON: TintedIcon = { icon: 'lock-closed-outline', tone: 'grey' };
export const ALL_CLEAR_ICON: TintedIcon = { icon: 'checkmark-done-outline', tone: 'green' };
export const PROTECTED_ICON: TintedIcon = { icon: 'shield-checkmark-outline', tone: 'teal' };

/** In the place of a tick box. */
export const BARRIER_ICONS = { protected: PROTECTED_ICON.icon, readOnly: LOCKED_ICON.icon };
