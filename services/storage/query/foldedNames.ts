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

const SAMPLED_HITS = 20;
const APOSTROPHES = /['`´‘’ʼ′＇｀]/g;
const SEPARATORS = /[_.,+/\u2010-\u2015・-]/;

/** It stands between the joined names, so it would match across two of them. */
export const IN_NO_NAME = '/';

const isPlain = (text: string): boolean =>
  isAscii(text) && !text.includes("'") && !text.includes('`');

export interface FoldedNames {
  text: string;
  /** As a page's `nameStarts`. */
  starts: Int32Array;
}

export function foldForSearch(text: string): string {
  if (isPlain(text)) return text.toLowerCase();
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(SPECIAL_LETTER, letter => PLAIN_LETTERS[letter]);
}

/** What a name must hold, the longest first. `.pdf` keeps its dot, and `_` alone is looked for as it is. */
export function searchWordsOf(search = ''): string[] {
  if (search.trim() === '') return [];
  const folded = foldForSearch(search).trim();
  const words = folded.split(/\s+/).flatMap(typed => {
    const [first, ...rest] = typed.split(SEPARATORS).filter(Boolean);
    return first ? [typed.startsWith(`.${first}`) ? `.${first}` : first, ...rest] : [];
  });
  if (words.length === 0) return [folded || IN_NO_NAME];
  return [...new Set(words)].sort((a, b) => b.length - a.length);
}

/** Kept from the first search on, so that each further letter is quick. */
const foldedPages = new WeakMap<FilePage, FoldedNames>();

function foldNames({ names, nameStarts }: FilePage): FoldedNames {
  const lower = isPlain(names) && names.toLowerCase();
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

/** Judged by how far their first few hits reach. Null if one of the words is not on the page. */
export function rarestFirst(words: string[], page: FilePage): string[] | null {
  if (words.length === 0) return words;
  const { text } = foldedNamesOf(page);
  if (!words.every(word => text.includes(word))) return null;
  const reachOf = (word: string): number => text.split(word, SAMPLED_HITS).join(word).length;
  return [...words].sort((a, b) => reachOf(b) - reachOf(a));
}
