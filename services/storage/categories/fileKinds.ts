import mime from 'mime';

import { KINDS } from './kindTable';

export type FileKind = keyof typeof KINDS;
/** `unknown` comes first, so its code is 0. */
export const FILE_KINDS = Object.keys(KINDS) as FileKind[];

export const PICTURE_KINDS: FileKind[] = ['photo', 'video'];

/** Each key starts with its dot. It also learns other spellings, and unknown extensions. */
const codesByExtension = new Map<string, number>(
  FILE_KINDS.flatMap((kind, code) =>
    (KINDS[kind].extensions.match(/\S+/g) ?? []).map(extension => [`.${extension}`, code] as const)
  )
);
const REMEMBERED_EXTENSIONS = 10_000;

function learnExtension(extension: string): number {
  const code = codesByExtension.get(extension.toLowerCase()) ?? 0;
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

const MIME_FAMILIES: Partial<Record<FileKind, string>> = {
  photo: 'image/',
  video: 'video/',
  audio: 'audio/',
};

/** For a viewer. The web's table is wrong about many media files, and their family is enough. */
export function mimeTypeOf(name: string): string {
  const known = name.lastIndexOf('.') > 0 ? mime.getType(name) : null;
  const family = MIME_FAMILIES[kindOf(name)];
  if (family && !known?.startsWith(family)) return `${family}*`;
  return known ?? 'application/octet-stream';
}
