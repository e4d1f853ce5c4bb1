import { isFromCamera, type FileClass } from '@/services/storage/categories/fileClass';
import { FIRST_KNOWN_TIME } from '@/services/storage/dates/fileDate';
import { timeAfter } from '@/services/storage/dates/namedTime';
import { dayReaderOf } from '@/services/storage/dates/pageDates';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { sizeBoundOf, type FilePage } from '@/services/storage/fileIndex/filePage';

/** The camera's photos on one page whose moment is known, removed ones included. */
export interface PageShots {
  page: FilePage;
  slots: number[];
  times: number[];
}

export function isShot(fileClass: FileClass): boolean {
  return (
    fileClass.kind === 'photo' && fileClass.visibility === 'visible' && isFromCamera(fileClass)
  );
}

const shotsByPage = new WeakMap<FilePage, PageShots>();

function readShots(index: FileIndex, page: FilePage): PageShots {
  const { classIds, modifiedTimes, names, nameStarts } = page;
  const isWanted = index.classes.maskOf(isShot);
  const dayAt = dayReaderOf(index);
  const [slots, times]: number[][] = [[], []];
  const end = sizeBoundOf(page, isWanted) < 0 ? 0 : classIds.length;
  for (let slot = 0, count = 0; slot < end; slot++) {
    if (!isWanted[classIds[slot]]) continue;
    const day = dayAt(page, slot);
    // Copying writes unrelated photos within seconds, so a dated name always has the last word.
    const time = day ? timeAfter(day, names, nameStarts[slot] + 1) : modifiedTimes[slot];
    if (!(time >= FIRST_KNOWN_TIME)) continue;
    slots[count] = slot;
    times[count++] = time;
  }
  return { page, slots, times };
}

export function shotsOn(index: FileIndex, page: FilePage): PageShots {
  const shots = shotsByPage.get(page) ?? readShots(index, page);
  shotsByPage.set(page, shots);
  return shots;
}

/** A RAW file and its JPEG share this, and are one shot. */
export function shotNameOf(fileName: string): string {
  return fileName.replace(/(\.[a-z][^.]*)+$/i, '');
}
