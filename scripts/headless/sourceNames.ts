import {
  AUDIOBOOKS,
  CAMERA,
  isSourceId,
  MUSIC,
  PODCASTS,
  RECORDINGS,
  SCREEN_RECORDINGS,
  SCREENSHOTS,
  SOURCE_IDS,
  type Source,
  type SourceId,
} from '@/services/storage/categories/sources';

/** Not from the catalogue: scripts rely on these, however the screens are reworded. */
const NAMES: Record<SourceId, string> = {
  [CAMERA]: 'Camera',
  [SCREENSHOTS]: 'Screenshots',
  [SCREEN_RECORDINGS]: 'Screen recordings',
  [RECORDINGS]: 'Recordings',
  [MUSIC]: 'Music',
  [PODCASTS]: 'Podcasts',
  [AUDIOBOOKS]: 'Audiobooks',
};

export function nameOfSource(source: Source | null): string | null {
  return isSourceId(source) ? NAMES[source] : source;
}

/** All that are printed under this name. An app can be called Camera too. */
export function sourcesNamed(name: string): Source[] {
  return [...SOURCE_IDS, name].filter(source => nameOfSource(source) === name);
}
