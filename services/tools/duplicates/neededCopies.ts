import { kindOf, type FileKind } from '@/services/storage/categories/fileKinds';
import type { FolderInfo } from '@/services/storage/categories/folderInfo';
import { isStandardFolder } from '@/services/storage/categories/standardFolders';
import {
  companionOf,
  stemOf,
  type FolderUse,
  type SurveyedFolder,
} from '@/services/storage/fileIndex/folderSurvey';

/** Why something may need a copy where it lies, however many others there are. */
export type Need = FolderUse | 'appData' | 'backup' | 'albumArt' | 'sidecar' | 'pair' | 'appFile';

export const PICTURES_AND_DOCUMENTS: FileKind[] = [
  'photo',
  'video',
  'pdf',
  'writing',
  'spreadsheet',
  'presentation',
  'ebook',
];
/** What people open themselves, wherever it is. A program finds anything else by its path. */
const STANDS_ALONE: FileKind[] = [...PICTURES_AND_DOCUMENTS, 'audio', 'archive', 'installer'];
/** Video to a phone, and source code to a programmer. */
const AMBIGUOUS_NAME = /\.m?ts$/;
const ART_NAME = /^((album)?art(work)?(small|_.*)?|album|cover|folder|front|back|poster|fanart)$/;

/** The need that a copy's name and folder show. `folderPath` is relative to the volume's root. */
export function needOf(
  fileName: string,
  folderPath: string,
  folderInfo: FolderInfo,
  folder: SurveyedFolder
): Need | null {
  if (folderInfo.area === 'appPrivate') return 'appData';
  if (folder.use) return folder.use;
  const name = fileName.toLowerCase();
  const companion = companionOf(name, folder);
  if (companion) return companion;
  const kind = kindOf(name);
  const standsAlone = STANDS_ALONE.includes(kind) && !AMBIGUOUS_NAME.test(name);
  const isDownload = folderPath.toLowerCase() === 'download';
  if (!standsAlone) return isDownload ? null : 'appFile';
  if (kind !== 'photo' || isDownload) return null;
  if (ART_NAME.test(stemOf(name))) return 'albumArt';
  return folder.pageStems.length > 0 && !isStandardFolder(folderPath) ? 'website' : null;
}
