export function joinPath(folder: string, name: string): string {
  if (name === '') return folder;
  return folder === '' || folder.endsWith('/') ? folder + name : `${folder}/${name}`;
}

export function nameOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function parentOf(path: string): string {
  const slash = path.lastIndexOf('/');
  return slash === 0 ? '/' : path.slice(0, Math.max(slash, 0));
}

/** The path of a neighbour in the same folder. */
export function withName(path: string, name: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1) + name;
}

/** Empty for the root itself, and null for a path outside it. */
export function relativeTo(root: string, path: string): string | null {
  if (path === root) return '';
  const prefix = root.endsWith('/') ? root : `${root}/`;
  return path.startsWith(prefix) ? path.slice(prefix.length) : null;
}

/** The names on the way from the root to the path, or null for a path outside it. */
export function segmentsUnder(root: string, path: string): string[] | null {
  const relative = relativeTo(root, path);
  return relative === null ? null : relative.split('/').filter(Boolean);
}

/** Hermes answers this at once for a string that it holds as ASCII, however long. */
export function isAscii(text: string): boolean {
  return !/[\u0080-\uffff]/.test(text);
}

/** Equal for two spellings that shared storage takes for one name. */
export function foldCase(text: string): string {
  // On Hermes `normalize` is a call into Java.
  if (isAscii(text)) return text.toUpperCase();
  // Some letters have two capitals (ß: ẞ, SS) and some two small forms (Σ: σ, ς), hence both ways.
  // Accents are split off first, since not every accented letter exists in both cases.
  return text.normalize('NFD').toLowerCase().toUpperCase();
}

/** False for a path with `.`, `..` or an empty name, which may lead anywhere. */
export function isPlainPath(path: string): boolean {
  return path.startsWith('/') && !/\/\.{0,2}(\/|$)/.test(path);
}

export function comparePaths(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** Android parses a URI and never encodes it for us: a raw `a#1.jpg` would address `a`. */
export function fileUriOf(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

const LONGEST_NAME_BYTES = 255;

export function fitsAName(name: string): boolean {
  return new TextEncoder().encode(name).length <= LONGEST_NAME_BYTES;
}
