// An app's name comes from a folder's, which cannot hold a slash, so no app can pass for these.
export const CAMERA = 'phone/camera';
export const SCREENSHOTS = 'phone/screenshots';
export const SCREEN_RECORDINGS = 'phone/screenRecordings';
export const RECORDINGS = 'phone/recordings';
export const MUSIC = 'phone/music';
export const PODCASTS = 'phone/podcasts';
export const AUDIOBOOKS = 'phone/audiobooks';

export const SOURCE_IDS = [
  CAMERA,
  SCREENSHOTS,
  SCREEN_RECORDINGS,
  RECORDINGS,
  MUSIC,
  PODCASTS,
  AUDIOBOOKS,
] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

/** What made a file: a `SourceId`, or an app's name, which is the same in every language. */
export type Source = string;

export function isSourceId(source: Source | null): source is SourceId {
  return SOURCE_IDS.some(id => id === source);
}
