import type { Category } from '@/types/storage';

import type { FileKind } from './fileKinds';
import type { FolderInfo } from './folderInfo';
import { KINDS } from './kindTable';
import type { Source } from './sources';
import type { Visibility } from './visibility';

/** All that the rules need to know of a file, apart from its size and time. */
export interface FileClass {
  folderInfo: FolderInfo;
  kind: FileKind;
  visibility: Visibility;
}

export function categoryOf({ folderInfo, kind }: FileClass): Category {
  if (folderInfo.area === 'download' || folderInfo.area === 'underDownload') return 'downloads';
  if (folderInfo.area === 'appPrivate') return 'apps';
  const { category } = KINDS[kind];
  const isOfAnApp = folderInfo.area === 'appMedia' || folderInfo.area === 'messenger';
  return category === 'other' && isOfAnApp ? 'apps' : category;
}

/** The camera, screenshots, or the app whose folder the file is in. */
export function sourceOf({ folderInfo }: FileClass): Source | null {
  return folderInfo.source ?? folderInfo.app;
}

/** One inside an app's own folder may be a part of that app. */
export function isLooseInstaller({ folderInfo, kind }: FileClass): boolean {
  return kind === 'installer' && folderInfo.area !== 'appPrivate';
}

export function isInTrash({ folderInfo, visibility }: Omit<FileClass, 'kind'>): boolean {
  return visibility === 'trashed' || folderInfo.inRecycleBin;
}

export function isMedia({ kind }: Pick<FileClass, 'kind'>): boolean {
  return KINDS[kind].category === 'media';
}

/** A picture in the trash has left the camera's roll, wherever it still lies. */
export function isFromCamera(fileClass: Omit<FileClass, 'kind'>): boolean {
  return fileClass.folderInfo.origin === 'camera' && !isInTrash(fileClass);
}
