import { isSameInSomeZone } from '@/services/platform/device/fat32';
import type { FolderFacts } from '@/services/platform/device/gateway';
import type { FolderIdentity, Protection } from '@/services/platform/records/schemas';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';

import { hasTraceOf, holdersOf, holdsSample, type Listing } from './folderSample';
import type { SeenFolder, VolumeLook } from './volumeLook';

export function isUntouched(identity: FolderIdentity, now: FolderFacts): boolean {
  return now.inode === identity.inode && now.modifiedAt === identity.modifiedAt;
}

/** A card's FAT32 or exFAT numbers its folders afresh at each mount. */
const numbersLast = ({ volume }: VolumeLook): boolean => volume.isPrimary;

async function stillHolds(
  look: VolumeLook,
  path: string,
  identity: FolderIdentity,
  now: FolderFacts
): Promise<boolean> {
  const holds = async (listing: Listing): Promise<boolean> =>
    (isUntouched(identity, now) &&
      listing.index.folders.fileCounts[listing.folder] === identity.fileCount) ||
    look.run(holdsSample(identity.sample, listing));
  if (identity.sample.length === 0) return true;
  const known = await look.knownListingOf(path);
  // The sampled files may lie where a scan does not look.
  return (known !== undefined && (await holds(known))) || holds(await look.walk(path));
}

async function findBySample(
  look: VolumeLook,
  index: FileIndex,
  { sample }: FolderIdentity
): Promise<SeenFolder[]> {
  return look.see(index, await look.run(holdersOf(sample, index)));
}

/** A deleted folder's number goes to a new one, so what was sampled must have left a trace in it. */
async function findByNumber(
  look: VolumeLook,
  index: FileIndex,
  { inode, sample }: FolderIdentity
): Promise<SeenFolder[]> {
  const folder = await look.findNumbered(index, inode);
  if (!folder) return [];
  const isSame =
    sample.length === 0 || (await look.run(hasTraceOf(sample, { index, folder: folder.id })));
  return isSame ? [folder] : [];
}

async function findMoved(
  look: VolumeLook,
  { path, lost }: Protection,
  identity: FolderIdentity
): Promise<SeenFolder[]> {
  const hasNumber = (facts: FolderFacts | null): boolean => facts?.inode === identity.inode;
  const [here] = await look.factsOf([path]);
  const hasFilesHere = here !== null && (await stillHolds(look, path, identity, here));
  // With a new number it may be a new folder, which a sync app has filled again.
  if (hasFilesHere && (hasNumber(here) || !numbersLast(look))) return [];

  const isCertain = (holder: SeenFolder): boolean => numbersLast(look) && hasNumber(holder);
  const listed = look.index ? await findBySample(look, look.index, identity) : [];
  if (listed.some(isCertain)) return listed.filter(isCertain);
  // The whole volume was searched when it went missing. That is too slow to do again and again.
  if (lost) return hasFilesHere ? [] : listed;

  const index = await look.widen();
  const holders = await findBySample(look, index, identity);
  if (holders.some(isCertain)) return holders.filter(isCertain);
  const numbered = numbersLast(look) ? await findByNumber(look, index, identity) : [];
  if (hasFilesHere) return numbered;
  // While the folder itself is in place, files that were put among many others have just left it.
  const mostFiles = hasNumber(here) ? 2 * identity.fileCount : Infinity;
  return numbered.concat(holders.filter(({ id }) => index.folders.fileCounts[id] <= mostFiles));
}

/** The folder at the protection's path, as the disk spells it. */
async function findByPath(look: VolumeLook, { path, lost }: Protection): Promise<string[]> {
  const [here] = await look.factsOf([path]);
  if (here) return [path];
  const index = look.index ?? (lost ? undefined : await look.widen());
  if (!index) return [];
  const spellings = await look.see(index, await look.run(index.folders.findInAnyCase(path)));
  return spellings.map(folder => folder.path);
}

/** Whether the folder at the protection's path may have no more than its name. */
async function mayBeNamesake(
  look: VolumeLook,
  { path, identity, lost }: Protection
): Promise<boolean> {
  const [here] = await look.factsOf([path]);
  if (!here || !identity) return false;
  if (identity.sample.length === 0) {
    // On a card nothing can find a folder that held no files, so the user's answer settles it.
    if (numbersLast(look) || lost === 'accepted') return false;
    return here.inode !== identity.inode && !isSameInSomeZone(here.modifiedAt, identity.modifiedAt);
  }
  const wasGone = lost !== null || (numbersLast(look) && here.inode !== identity.inode);
  return wasGone && !(await stillHolds(look, path, identity, here));
}

/** Every path at which the protected folder may be now. None when it is lost. */
export async function findFolder(look: VolumeLook, protection: Protection): Promise<string[]> {
  const { identity } = protection;
  const moved = identity ? await findMoved(look, protection, identity) : [];
  const inPlace: string[] = [];
  for (const path of await findByPath(look, protection))
    if (moved.length > 0 || !(await mayBeNamesake(look, { ...protection, path })))
      inPlace.push(path);
  return [...new Set([...inPlace, ...moved.map(({ path }) => path)])];
}
