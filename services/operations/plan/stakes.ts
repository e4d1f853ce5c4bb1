import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import {
  isInTrash,
  isLooseInstaller,
  type FileClass,
} from '@/services/storage/categories/fileClass';
import { isFromMessenger } from '@/services/storage/categories/folderInfo';
import { isReceived } from '@/services/storage/categories/origins';
import { RECORDINGS, SCREEN_RECORDINGS, SCREENSHOTS } from '@/services/storage/categories/sources';
import { Managed, managedTreesOf } from '@/services/storage/fileIndex/managedTrees';
import type { Matches } from '@/services/storage/query/matches';
import { matchFiles } from '@/services/storage/query/matchFiles';
import { without } from '@/services/storage/query/matchSets';

/** What the user would lose with some files, as counts of them. */
export interface Stakes {
  camera: number;
  /** Backups that no later one has replaced, and all in a backup's tree. */
  backup: number;
  synced: number;
  /** Outside any trash, and not known to be replaceable. */
  own: number;
  /** The apps that look for some of them where they lie now. */
  apps: string[];
}

const COLLECTIONS = ['Movies', 'Music', 'Podcasts'];

function isReplaceable(fileClass: FileClass): boolean {
  const { origin, source } = fileClass.folderInfo;
  return isReceived(origin) || source === SCREENSHOTS || isLooseInstaller(fileClass);
}

export function* stakesOf(files: Matches): Steps<Stakes> {
  const { index } = files;
  const { classes, folders } = index;
  const superseded = yield* matchFiles(
    index,
    { suggestion: 'oldChatBackups' },
    { now: Date.now(), protectedPaths: [] }
  );
  const trees = yield* managedTreesOf(index);
  const inCollection = yield* folders.maskBeneathPaths(COLLECTIONS);
  const isCameras = classes.maskOf(({ folderInfo }) => folderInfo.origin === 'camera');
  const isBackup = classes.maskOf(({ kind }) => kind === 'backup');
  const isRecording = classes.maskOf(
    ({ folderInfo: { source } }) => source === SCREEN_RECORDINGS || source === RECORDINGS
  );
  const isTrashed = classes.maskOf(isInTrash);
  const isLoose = classes.maskOf(isReplaceable);

  const isMet = new Uint8Array(isLoose.length);
  const stakes = { camera: 0, backup: 0, synced: 0, own: 0 };
  yield* eachInSteps((yield* without(files, superseded)).pages, 1, ({ page, slots }) => {
    const { classIds, folders: folderIds } = page;
    for (let position = 0, end = slots.length; position < end; position++) {
      const classId = classIds[slots[position]];
      const folder = folderIds[slots[position]];
      const tree = trees[folder];
      if (!isTrashed[classId]) isMet[classId] = 1;
      if (isCameras[classId]) stakes.camera++;
      if (tree & Managed.synced) stakes.synced++;
      if (tree & Managed.backup || isBackup[classId]) stakes.backup++;
      const isCollected = inCollection[folder] && !isRecording[classId];
      const isOwn = tree || isBackup[classId] || !(isLoose[classId] || isCollected);
      if (isOwn && !isTrashed[classId]) stakes.own++;
    }
  });
  const apps = new Set<string>();
  isMet.forEach((met, classId) => {
    const info = met ? classes.totalOf(classId).fileClass.folderInfo : null;
    const app = info && (isFromMessenger(info) ? info.source : info.app);
    if (app) apps.add(app);
  });
  return { ...stakes, apps: [...apps].sort() };
}
