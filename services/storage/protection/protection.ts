import { foldCase } from '@/services/platform/device/paths';
import type { ProtectedFolder, Protection } from '@/services/platform/records/schemas';

export function placeKeyOf({ volumeId, path }: ProtectedFolder): string {
  return `${volumeId}/${foldCase(path)}`;
}

export function isSamePlace(a: ProtectedFolder, b: ProtectedFolder): boolean {
  return placeKeyOf(a) === placeKeyOf(b);
}

/** A protection that knows only its path so far. */
export function protectionAt({ volumeId, path }: ProtectedFolder): Protection {
  return { volumeId, path, identity: null, formerPaths: [], secondMounts: [], lost: null };
}

export function placesCoveredBy(protections: Protection[]): ProtectedFolder[] {
  const places = protections.flatMap(({ volumeId, path, formerPaths, secondMounts }) =>
    [path, ...secondMounts, ...formerPaths].map(covered => ({ volumeId, path: covered }))
  );
  return [...new Map(places.map(place => [placeKeyOf(place), place])).values()];
}

/** Two protections meet when one folder is merged into the other. */
export function oneForEachPlace(protections: Protection[]): Protection[] {
  const byPlace = new Map<string, Protection>();
  for (const protection of protections) {
    const key = placeKeyOf(protection);
    const first = byPlace.get(key);
    const formerPaths = [...new Set(first?.formerPaths.concat(protection.formerPaths))];
    byPlace.set(key, first ? { ...first, formerPaths } : protection);
  }
  return [...byPlace.values()];
}
