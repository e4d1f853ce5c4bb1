import { MESSENGERS_BY_PACKAGE } from './messengers';

const KNOWN_APPS = new Map([
  ...MESSENGERS_BY_PACKAGE,
  ['com.facebook.katana', 'Facebook'],
  ['com.zhiliaoapp.musically', 'TikTok'],
  ['com.google.android.youtube', 'YouTube'],
  ['com.spotify.music', 'Spotify'],
  ['net.osmand', 'OsmAnd'],
]);

const FILLER_WORDS = new Set(['android', 'app', 'apps', 'mobile']);

/** A readable name from a package folder's name alone. Installed apps are never queried. */
export function appNameOf(packageFolder: string): string {
  const known = KNOWN_APPS.get(packageFolder.toLowerCase());
  if (known) return known;
  const words = packageFolder
    .split('.')
    .slice(1)
    .filter(word => word !== '' && !FILLER_WORDS.has(word.toLowerCase()));
  return (
    words.map(word => word.replace(/^[a-z]/, first => first.toUpperCase())).join(' ') ||
    packageFolder
  );
}
