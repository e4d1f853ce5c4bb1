import type { Category } from '@/types/storage';

import { kindOf, type FileKind } from './fileKinds';
import { folderInfoOf, type FolderInfo } from './folderInfo';
import { visibilityOf, type Visibility } from './visibility';

/** All that the rules need to know of a file, apart from its size and time. */
export interface FileClass {
  folderInfo: FolderInfo;
  kind: FileKind;
  visibility: Visibility;
}

const KINDS: Record<FileKind, { label: string; category: Category }> = {
  photo: { label: 'Photos', category: 'media' },
  video: { label: 'Videos', category: 'media' },
  audio: { label: 'Audio', category: 'media' },
  pdf: { label: 'PDFs', category: 'documents' },
  writing: { label: 'Office documents', category: 'documents' },
  spreadsheet: { label: 'Spreadsheets', category: 'documents' },
  presentation: { label: 'Presentations', category: 'documents' },
  ebook: { label: 'E-books', category: 'documents' },
  text: { label: 'Text files', category: 'documents' },
  installer: { label: 'Installers', category: 'apps' },
  archive: { label: 'Archives', category: 'other' },
  unknown: { label: 'Everything else', category: 'other' },
};

/** For a file given as the names on the way from its volume's root. */
export function classify(segments: string[]): FileClass {
  const name = segments[segments.length - 1];
  return {
    folderInfo: folderInfoOf(segments.slice(0, -1)),
    kind: kindOf(name),
    visibility: visibilityOf(name),
  };
}

export function categoryOf({ folderInfo, kind }: FileClass): Category {
  if (folderInfo.area === 'download') return 'downloads';
  if (folderInfo.area === 'appPrivate') return 'apps';
  const { category } = KINDS[kind];
  return category === 'other' && folderInfo.area === 'appMedia' ? 'apps' : category;
}

/** The camera, screenshots, or the app whose folder the file is in. */
export function sourceOf({ folderInfo }: FileClass): string | null {
  return folderInfo.source ?? folderInfo.app;
}

export function labelOf(kind: FileKind): string {
  return KINDS[kind].label;
}

/** One inside an app's own folder may be a part of that app. */
export function isLooseInstaller({ folderInfo, kind }: FileClass): boolean {
  return kind === 'installer' && folderInfo.area !== 'appPrivate';
}

export function isInTrash({ folderInfo, visibility }: FileClass): boolean {
  return visibility === 'trashed' || folderInfo.inRecycleBin;
}
