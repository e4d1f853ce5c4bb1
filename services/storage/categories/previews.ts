import { nameOf } from '@/services/platform/device/paths';
import type { FileEntry } from '@/types/storage';

import { kindOf } from './fileKinds';

const PLAIN_PHOTO = /\.(jpe?g|png|webp|gif|heic|heif|avif)$/i;
const PLAIN_VIDEO = /\.(mp4|m4v|mov|3gp|mkv|webm)$/i;
const PLAIN_AUDIO = /\.(mp3|m4a|m4b|aac|ogg|oga|opus|flac|wav|amr|awb|mka)$/i;
const LARGEST_PHOTO_BYTES = 30_000_000;

/** React Native reads a whole file into memory, unless Android's own table calls it a video. */
export function hasCheapThumbnail({ path, sizeBytes }: FileEntry): boolean {
  return PLAIN_VIDEO.test(path) || (PLAIN_PHOTO.test(path) && sizeBytes <= LARGEST_PHOTO_BYTES);
}

export function canBePlayed({ path }: FileEntry): boolean {
  return PLAIN_VIDEO.test(path) || PLAIN_AUDIO.test(path);
}

/** Without a permission to install apps, Android's installer would close again with no word. */
export function canBeOpened({ path }: FileEntry): boolean {
  return kindOf(nameOf(path)) !== 'installer';
}
