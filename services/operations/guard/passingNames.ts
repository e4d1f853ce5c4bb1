// A name that a file has for a moment. It says what the file was called, so a later scan can put it
// right with no record, and it ends in a check number, so no file of the user's is taken for one.

const RANDOM_DIGITS = 4;
const SHORT_STEM_CHARACTERS = 50;
const STEM_AND_EXTENSION = /^([^]+?)(\.\w{1,10})?$/;
const ASIDE = /^([^]*) \(checking ([\da-f]{4})[\da-f]{4}\)(\.\w{1,10})?$/;
const UNFINISHED = /^(\.[^]+\.unfinished-copy-[\da-f]{16})([\da-f]{4})$/;

/** In every name from `asideNameOf`. */
export const ASIDE_MARK = ' (checking ';

function checkNumberOf(text: string): string {
  let sum = 0;
  for (let i = 0; i < text.length; i++) sum = (sum * 31 + text.charCodeAt(i)) % 0xfff1;
  return sum.toString(16).padStart(4, '0');
}

/** Still visible and of the same type, so the file is in no danger under this name either. */
export function asideNameOf(name: string, randomHex: string): string {
  const [, stem, extension = ''] = STEM_AND_EXTENSION.exec(name) ?? [];
  const random = randomHex.slice(0, RANDOM_DIGITS);
  return `${stem}${ASIDE_MARK}${random}${checkNumberOf(random + name)})${extension}`;
}

/** For a name that leaves no room for the mark. */
export function shortAsideNameOf(name: string, randomHex: string): string {
  const [, stem, extension = ''] = STEM_AND_EXTENSION.exec(name) ?? [];
  return `${Array.from(stem).slice(0, SHORT_STEM_CHARACTERS).join('')} ${randomHex}${extension}`;
}

/** Null for a name that `asideNameOf` did not make. */
export function nameBeforeAside(aside: string): string | null {
  const [, stem, random, extension = ''] = ASIDE.exec(aside) ?? [];
  return stem && asideNameOf(stem + extension, random) === aside ? stem + extension : null;
}

/** In every name from `unfinishedNameOf`. */
export const UNFINISHED_MARK = '.unfinished-copy-';

/** Hidden, so that no gallery shows half a picture. A card that cannot hold the name refuses this one too. */
export function unfinishedNameOf(name: string, randomHex: string): string {
  const start = `.${Array.from(name).slice(0, SHORT_STEM_CHARACTERS).join('')}${UNFINISHED_MARK}${randomHex}`;
  return start + checkNumberOf(start);
}

export function isUnfinishedName(name: string): boolean {
  const [, start, checkNumber] = UNFINISHED.exec(name) ?? [];
  return start !== undefined && checkNumberOf(start) === checkNumber;
}
