import { foldCase } from '@/services/platform/device/paths';
import type { FolderIdentity, Protection } from '@/services/platform/records/schemas';

import { findFolder, isUntouched } from './findFolder';
import { sampleOf } from './folderSample';
import { protectionAt } from './protection';
import type { VolumeLook } from './volumeLook';

const KEPT_FORMER_PATHS = 8;

async function identityAt(look: VolumeLook, path: string): Promise<FolderIdentity | null> {
  const [facts] = await look.factsOf([path]);
  if (!facts) return null;
  const listing = (await look.knownListingOf(path)) ?? (await look.walk(path));
  return {
    inode: facts.inode,
    modifiedAt: facts.modifiedAt,
    fileCount: listing.index.folders.fileCounts[listing.folder],
    sample: await look.run(sampleOf(listing)),
  };
}

/** Whether a glance at its paths shows that nothing has happened to the folder. */
export async function isAsLastSeen(
  look: VolumeLook,
  { path, formerPaths, identity, lost }: Protection
): Promise<boolean> {
  const [here, ...former] = await look.factsOf([path, ...formerPaths]);
  if (former.some(Boolean)) return false;
  return lost ? !here : here !== null && identity !== null && isUntouched(identity, here);
}

/**
 * What a protection becomes: one for each folder that may be its own, and one for each new folder
 * under a name that it once had.
 */
export async function successorsOf(
  look: VolumeLook,
  protection: Protection
): Promise<Protection[]> {
  if (await look.isClosed(protection.path)) return [protection];
  const found = await findFolder(look, protection);
  const current = (found.length > 0 ? found : [protection.path]).map(foldCase);
  const left = [protection.path, ...protection.formerPaths].filter(
    path => !current.includes(foldCase(path))
  );
  const remade = await look.factsOf(left);
  const formerPaths = left.filter((_, i) => !remade[i]).slice(0, KEPT_FORMER_PATHS);

  const successors: Protection[] = [];
  if (found.length === 0)
    successors.push({ ...protection, formerPaths, lost: protection.lost ?? 'unanswered' });
  for (const path of found) {
    const identity = await identityAt(look, path);
    successors.push({ ...protection, path, identity, formerPaths, lost: null });
  }
  for (const path of left.filter((_, i) => remade[i])) {
    const identity = await identityAt(look, path);
    successors.push({ ...protectionAt({ volumeId: protection.volumeId, path }), identity });
  }
  return successors;
}
