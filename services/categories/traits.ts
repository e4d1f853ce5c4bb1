import type { Category } from '@/types/storage';

import { kindOf, type FileKind } from './fileKinds';
import { placeOf, type Place } from './places';
import { visibilityOf, type Visibility } from './visibility';

/** All that the rules need to know of a file, apart from its size and time. */
export interface Traits {
  place: Place;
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
export function traitsOf(segments: string[]): Traits {
  const name = segments[segments.length - 1];
  return {
    place: placeOf(segments.slice(0, -1)),
    kind: kindOf(name),
    visibility: visibilityOf(name),
  };
}

export function categoryOf({ place, kind }: Traits): Category {
  if (place.zone === 'download') return 'downloads';
  if (place.zone === 'appPrivate') return 'apps';
  const { category } = KINDS[kind];
  return category === 'other' && place.zone === 'appMedia' ? 'apps' : category;
}

export function partsOf(traits: Traits): PartName[] {
  const { place, kind } = traits;
  const category = categoryOf(traits);
  const byType: PartName = { facet: 'type', label: KINDS[kind].label };
  if (category === 'media')
    return [byType, { facet: 'origin', label: place.origin ?? 'Elsewhere' }];
  if (category === 'apps' && !isLooseInstaller(traits)) {
    return [{ facet: 'type', label: place.app ?? KINDS.unknown.label }];
  }
  return [byType];
}

export function isSamePart(a: PartName, b: PartName): boolean {
  return a.facet === b.facet && a.label === b.label;
}

/** One inside an app's own folder may be a part of that app. */
export function isLooseInstaller({ place, kind }: Traits): boolean {
  return kind === 'installer' && place.zone !== 'appPrivate';
}

export function isInTrash({ place, visibility }: Traits): boolean {
  return visibility === 'trashed' || place.inRecycleBin;
}
