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

export const FACETS = ['type', 'origin'] as const;

/** A slice of a category. Each file is in one part of each of its category's facets. */
export interface PartName {
  facet: (typeof FACETS)[number];
  label: string;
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

export function partsOf(fileClass: FileClass): PartName[] {
  const { folderInfo, kind } = fileClass;
  const category = categoryOf(fileClass);
  const byType: PartName = { facet: 'type', label: KINDS[kind].label };
  if (category === 'media')
    return [byType, { facet: 'origin', label: folderInfo.source ?? 'Elsewhere' }];
  if (category === 'apps' && !isLooseInstaller(fileClass)) {
    return [{ facet: 'type', label: folderInfo.app ?? KINDS.unknown.label }];
  }
  return [byType];
}

export function isSamePart(a: PartName, b: PartName): boolean {
  return a.facet === b.facet && a.label === b.label;
}

/** One inside an app's own folder may be a part of that app. */
export function isLooseInstaller({ folderInfo, kind }: FileClass): boolean {
  return kind === 'installer' && folderInfo.area !== 'appPrivate';
}

export function isInTrash({ folderInfo, visibility }: FileClass): boolean {
  return visibility === 'trashed' || folderInfo.inRecycleBin;
}
