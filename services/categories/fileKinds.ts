import { Mime } from 'mime/lite';
import otherTypes from 'mime/types/other.js';
import standardTypes from 'mime/types/standard.js';

export const FILE_KINDS = [
  'unknown',
  'photo',
  'video',
  'audio',
  'pdf',
  'writing',
  'spreadsheet',
  'presentation',
  'ebook',
  'text',
  'installer',
  'archive',
] as const;
export type FileKind = (typeof FILE_KINDS)[number];

/** Common on phones, and unknown to `mime` or wrong there. */
const PHONE_TYPES = {
  'image/x-dcraw': ['cr2', 'cr3', 'nef', 'arw', 'raf', 'orf', 'rw2'],
  'audio/amr-wb': ['awb'],
  'audio/x-ape': ['ape'],
  'video/x-realmedia': ['rm', 'rmvb'],
  'application/x-android-bundle': ['apks', 'xapk', 'apkm'],
  'application/x-ebook': ['azw3', 'fb2'],
  'application/x-compressed': ['tgz', 'zst'],
  'application/x-iso9660-image': ['iso'],
};

const KIND_PATTERNS: [FileKind, RegExp][] = [
  ['installer', /android\.package-archive|android-bundle/],
  ['photo', /^image\//],
  ['video', /^video\//],
  ['audio', /^audio\//],
  ['pdf', /\/pdf$/],
  ['spreadsheet', /spreadsheet|ms-excel|apple\.numbers|sun\.xml\.calc|\/csv$/],
  ['presentation', /[./]presentation|powerpoint|apple\.keynote|sun\.xml\.impress/],
  ['writing', /msword|ms-word|wordprocessing|opendocument|apple\.pages|onenote|xml\.writer|\/rtf$/],
  ['ebook', /epub|ebook|x-cbr/],
  ['text', /^text\//],
  ['archive', /[/-](g?zip|bzip2?|tar|xz|compressed)$|vnd\.rar|iso9660/],
];

const mime = new Mime(standardTypes, otherTypes).define(PHONE_TYPES, true);

export function mimeTypeOf(name: string): string {
  return (name.lastIndexOf('.') > 0 && mime.getType(name)) || 'application/octet-stream';
}

const REMEMBERED_EXTENSIONS = 10_000;
/** Each key starts with its dot. */
const codesByExtension = new Map<string, number>();

function learnExtension(extension: string): number {
  const type = mime.getType(extension.slice(1));
  const kind = type && KIND_PATTERNS.find(([, pattern]) => pattern.test(type))?.[0];
  const code = kind ? FILE_KINDS.indexOf(kind) : 0;
  if (codesByExtension.size < REMEMBERED_EXTENSIONS) codesByExtension.set(extension, code);
  return code;
}

/** The name's position in `FILE_KINDS`. It runs once per scanned file. */
export function kindCodeOf(name: string): number {
  // Most extensions have three letters, and this spares Hermes the search for the dot.
  const code = name.length > 4 ? codesByExtension.get(name.slice(-4)) : undefined;
  if (code !== undefined) return code;
  const dot = name.lastIndexOf('.');
  if (dot <= 0) return 0;
  const extension = name.slice(dot);
  return codesByExtension.get(extension) ?? learnExtension(extension);
}

export function kindOf(name: string): FileKind {
  return FILE_KINDS[kindCodeOf(name)];
}
