import { comparePaths, nameOf, parentOf } from '@/services/platform/device/paths';
import { LargeMap } from '@/services/platform/steps/largeMap';
import { sortInSteps } from '@/services/platform/steps/sortInSteps';
import { eachInSteps, type Steps } from '@/services/platform/steps/steps';

import type { FoundCopy, FoundGroup } from './copyFacts';
import { plainNameFirst } from './copyNames';

/** One content, and the albums with it that are known to stay. */
interface Track {
  id: string;
  holders: Album[];
}

/** One of the user's own folders, with audio that has a twin. */
interface Album {
  path: string;
  copies: FoundCopy[];
  tracks: Track[];
  trackIds: LargeMap<true>;
  /** Its audio files that are not among `copies`. */
  otherCount: number;
  newestTime: number;
}

const COPIES_PER_STEP = 200;
/** Keeps the work linear. An album that none of these holds stays, which is the safe side. */
const MOST_HOLDERS_TRIED = 8;

const lengthOf = ({ tracks, otherCount }: Album): number => tracks.length + otherCount;

/** A total order, so that of any number of equal albums exactly one stays. */
function fullestFirst(a: Album, b: Album): number {
  return (
    lengthOf(b) - lengthOf(a) ||
    b.newestTime - a.newestTime ||
    plainNameFirst(nameOf(a.path), nameOf(b.path)) ||
    comparePaths(a.path, b.path)
  );
}

function* albumsOf(
  groups: FoundGroup[],
  audioCountBeside: (copy: FoundCopy) => number
): Steps<Album[]> {
  const albums: Album[] = [];
  const byPath = new LargeMap<Album>();
  function add(copy: FoundCopy, track: Track): void {
    const { type, origin, isOutOfSight } = copy.facts;
    if (type !== 'audio' || origin !== 'own' || isOutOfSight) return;
    const path = parentOf(copy.path);
    let album = byPath.get(path);
    if (!album) {
      const otherCount = audioCountBeside(copy);
      album = { path, copies: [], tracks: [], trackIds: new LargeMap(), otherCount, newestTime: 0 };
      byPath.set(path, album);
      albums.push(album);
    }
    album.copies.push(copy);
    album.otherCount--;
    album.newestTime = Math.max(album.newestTime, copy.modifiedAt);
    if (!album.trackIds.has(track.id)) album.tracks.push(track);
    album.trackIds.set(track.id, true);
  }
  for (const { id, copies } of groups) {
    const track: Track = { id, holders: [] };
    yield* eachInSteps(copies, COPIES_PER_STEP, copy => add(copy, track));
  }
  return albums;
}

function* isHeldWhole({ tracks, otherCount }: Album): Steps<boolean> {
  if (otherCount > 0) return false;
  let rarest = tracks[0];
  yield* eachInSteps(tracks, COPIES_PER_STEP, track => {
    if (track.holders.length < rarest.holders.length) rarest = track;
  });
  for (const { trackIds } of rarest.holders.slice(0, MOST_HOLDERS_TRIED)) {
    let hasAll = true;
    yield* eachInSteps(tracks, COPIES_PER_STEP, ({ id }) => (hasAll &&= trackIds.has(id)));
    if (hasAll) return true;
  }
  return false;
}

/** Sets `isInRepeatedAlbum`. It judges folders and not tracks, so that no album is left with gaps. */
export function* noteRepeatedAlbums(
  groups: FoundGroup[],
  audioCountBeside: (copy: FoundCopy) => number
): Steps {
  const albums = yield* albumsOf(groups, audioCountBeside);
  for (const album of yield* sortInSteps(albums, fullestFirst)) {
    if (yield* isHeldWhole(album))
      yield* eachInSteps(
        album.copies,
        COPIES_PER_STEP,
        ({ facts }) => (facts.isInRepeatedAlbum = true)
      );
    else yield* eachInSteps(album.tracks, COPIES_PER_STEP, ({ holders }) => holders.push(album));
  }
}
