import { isAscii } from '@/services/platform/device/paths';
import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import { originalNameOf } from '@/services/storage/categories/visibility';
import type { FilePage } from '@/services/storage/fileIndex/filePage';

/** Latin, Greek and Cyrillic accents, and the vowel points of Hebrew and Arabic. */
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u064b-\u065f\u0670]/g;
/** Letters that people type as a plain one, and that Unicode does not take apart. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

export interface FoldedNames {
  text: string;
  /** As a page's `nameStarts`. */
  starts: Int32Array;
}

export function foldForSearch(text: string): string {
  const lower = text.toLowerCase();
  if (isAscii(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(SPECIAL_LETTER, letter => PLAIN_LETTERS[letter]);
}

/** Kept from the first search on, so that each further letter is quick. */
const foldedPages = new WeakMap<FilePage, FoldedNames>();

function foldNames({ names, nameStarts }: FilePage): FoldedNames {
  const lower = isAscii(names) && names.toLowerCase();
  if (lower && !lower.includes('/.trashed-')) return { text: lower, starts: nameStarts };
  // Folding can change a name's length, and a trashed file goes by its real name.
  const folded = names
    .split('/')
    .map(name => foldForSearch(name[0] === '.' ? originalNameOf(name) : name));
  const starts = new Int32Array(nameStarts.length);
  for (let slot = 1; slot < folded.length; slot++)
    starts[slot] = starts[slot - 1] + 1 + folded[slot].length;
  return { text: folded.join('/'), starts };
}

export function foldedNamesOf(page: FilePage): FoldedNames {
  const folded = foldedPages.get(page) ?? foldNames(page);
  foldedPages.set(page, folded);
  return folded;
}

/** Does ahead of time what the first search would have to. */
export function foldAllNames(pages: FilePage[]): Steps {
  return eachInSteps(pages, 1, foldedNamesOf);
}
