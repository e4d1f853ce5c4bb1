import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import { isMedia } from '@/services/storage/categories/fileClass';
import { isStandardFolder } from '@/services/storage/categories/standardFolders';
import { isOutOfSightFolder } from '@/services/storage/categories/tellingNames';

import type { FileIndex } from './fileIndex';
import { nameAt, REMOVED_SIZE, type FilePage } from './filePage';
import { NONE } from './folderTable';
import { Managed, managedTreesOf } from './managedTrees';

/** A tree in which some program expects each thing to stay where it is. */
export type FolderUse = 'repository' | 'synced' | 'gameSave' | 'website' | 'hiddenFolder';

export interface SurveyedFolder {
  /** Its own, or that of a folder above it. */
  use: FolderUse | null;
  /** It, or a folder above it, is hidden, is named like a cache or has a `.nomedia`. */
  isOutOfSight: boolean;
  /** The names, in lower case, of the files that its sidecars belong to, and their stems. */
  sidecarOwners: Set<string>;
  /** The stems of its web pages, in lower case. */
  pageStems: string[];
  /** The stems of the pages that its subfolders are named after. */
  savedPageStems: Set<string>;
}

/** A file or folder of this name, in lower case, shows what its parent is used for. */
const MARKERS = new Map<string, FolderUse>([
  ...['.git', '.hg', '.svn', '.jj', '.bzr'].map(name => [name, 'repository'] as const),
  ['level.dat', 'gameSave'],
]);
/** A bare repository has no marker, but has all of these. */
const BARE_REPOSITORY = ['head', 'objects', 'refs'];
const SIDECAR_EXTENSIONS = new Set(
  'xmp aae json pp3 dop on1 acr thm nfo srt ass ssa sub idx vtt lrc cue'.split(' ')
);
const PAGE_EXTENSIONS = new Set(['html', 'htm', 'xhtml']);
const ASSET_FOLDER = /^(assets?|css|fonts?|images?|img|js|media|res|resources|static)$/;
/** What browsers add to a saved page's name for its folder: `_files`, `-Dateien` and so on. */
const PAGE_FOLDER = /^(.+)[_.-][^_.-]+$/;

const FOLDERS_PER_STEP = 2000;
const NAMES_PER_STEP = 500;

export function stemOf(name: string): string {
  const dot = name.lastIndexOf('.');
  return dot > 0 ? name.slice(0, dot) : name;
}

const pageStemOf = (folderName: string): string => PAGE_FOLDER.exec(folderName)?.[1] ?? '';

/** Whether a file of this lower-case name has a sidecar, or a saved page's folder, beside it. */
export function companionOf(name: string, folder: SurveyedFolder): 'sidecar' | 'website' | null {
  const stem = stemOf(name);
  const extension = name.slice(stem.length + 1);
  if (PAGE_EXTENSIONS.has(extension) && folder.savedPageStems.has(stem)) return 'website';
  const isOwner = folder.sidecarOwners.has(stem) || folder.sidecarOwners.has(name);
  return isOwner && !SIDECAR_EXTENSIONS.has(extension) ? 'sidecar' : null;
}

/** The lower-case names in one folder that can say something of it. Media files never do. */
function* tellingNamesIn(index: FileIndex, id: number, isTelling: Uint8Array): Steps<string[]> {
  const names: string[] = [];
  const spans: [FilePage, number, number][] = [];
  index.forEachSpan(id, (...span) => spans.push(span));
  yield* eachInSteps(spans, 1, ([page, start, end]) => {
    for (let slot = start; slot < end; slot++) {
      if (isTelling[page.classIds[slot]] && page.sizes[slot] !== REMOVED_SIZE) {
        names.push(nameAt(page, slot).toLowerCase());
      }
    }
  });
  yield* eachInSteps(index.folders.childrenOf(id), NAMES_PER_STEP, child =>
    names.push(index.folders.names[child].toLowerCase())
  );
  return names;
}

function inferredUseOf(
  name: string,
  parent: SurveyedFolder,
  isParentShared: boolean
): FolderUse | null {
  if (name.startsWith('.')) return 'hiddenFolder';
  const isOfPage = parent.pageStems.includes(pageStemOf(name));
  const holdsAssets = !isParentShared && parent.pageStems.length > 0 && ASSET_FOLDER.test(name);
  return isOfPage || holdsAssets ? 'website' : null;
}

function* surveyOne(
  index: FileIndex,
  id: number,
  parent: SurveyedFolder | undefined,
  isTelling: Uint8Array,
  isSynced: boolean
): Steps<SurveyedFolder> {
  const { folders } = index;
  // Unrelated files meet in a standard folder, so a page there does not make it a site.
  const isShared = (folder: number): boolean => isStandardFolder(folders.relativePathOf(folder));
  const folder: SurveyedFolder = {
    use: parent?.use ?? null,
    isOutOfSight:
      parent !== undefined &&
      (parent.isOutOfSight || isOutOfSightFolder(folders.names[id].toLowerCase())),
    sidecarOwners: new Set(),
    pageStems: [],
    savedPageStems: new Set(),
  };
  const isOpen = (): boolean => folder.use === null || folder.use === 'website';
  if (isSynced && isOpen()) folder.use = 'synced';
  if (!isOpen() && folder.isOutOfSight) return folder;

  const repositoryParts = new Set<string>();
  yield* eachInSteps(yield* tellingNamesIn(index, id, isTelling), NAMES_PER_STEP, name => {
    if (isOpen()) folder.use = MARKERS.get(name) ?? folder.use;
    if (name === '.nomedia' && parent && !isShared(id)) folder.isOutOfSight = true;
    if (BARE_REPOSITORY.includes(name)) repositoryParts.add(name);
    const stem = stemOf(name);
    const extension = name.slice(stem.length + 1);
    if (PAGE_EXTENSIONS.has(extension)) folder.pageStems.push(stem);
    // `a.xmp`, `a.cr3.xmp` and `film.en.srt` all name their owner.
    if (SIDECAR_EXTENSIONS.has(extension)) folder.sidecarOwners.add(stem).add(stemOf(stem));
  });
  yield* eachInSteps(
    folder.pageStems.length > 0 ? folders.childrenOf(id) : [],
    NAMES_PER_STEP,
    child => folder.savedPageStems.add(pageStemOf(folders.names[child].toLowerCase()))
  );
  if (repositoryParts.size === BARE_REPOSITORY.length) folder.use = 'repository';
  if (parent && isOpen()) {
    const isParentShared = parent.pageStems.length > 0 && isShared(folders.parents[id]);
    folder.use =
      inferredUseOf(folders.names[id].toLowerCase(), parent, isParentShared) ?? folder.use;
  }
  if (folder.pageStems.includes('index') && !isShared(id)) folder.use ??= 'website';
  return folder;
}

/** Looks at what lies in these folders, and in all those above them. */
export function* surveyFolders(
  index: FileIndex,
  folderIds: number[]
): Steps<Map<number, SurveyedFolder>> {
  const { parents, length } = index.folders;
  const isWanted = new Uint8Array(length);
  yield* eachInSteps(folderIds, FOLDERS_PER_STEP, folder => {
    for (let id = folder; id !== NONE && !isWanted[id]; id = parents[id]) isWanted[id] = 1;
  });
  const isTelling = index.classes.maskOf(fileClass => !isMedia(fileClass));
  const trees = yield* managedTreesOf(index);
  const survey = new Map<number, SurveyedFolder>();
  // A parent's id is below its children's.
  for (let id = isWanted.indexOf(1); id >= 0; id = isWanted.indexOf(1, id + 1)) {
    const isSynced = (trees[id] & Managed.synced) !== 0;
    survey.set(id, yield* surveyOne(index, id, survey.get(parents[id]), isTelling, isSynced));
    yield;
  }
  return survey;
}
