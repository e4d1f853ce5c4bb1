import { appNameOf } from './appNames';
import { MESSENGER_NAMES, MESSENGERS_BY_FOLDER, MESSENGERS_BY_PACKAGE } from './messengers';

export type Area =
  | 'root'
  | 'download'
  /** `DCIM` itself. */
  | 'dcim'
  /** `Pictures`, `Movies` and the like themselves, in which apps make folders of their own. */
  | 'shared'
  /** `tencent` itself, which holds a folder for each of that maker's apps. */
  | 'vendor'
  /** A messenger's folder from before Android 11, and all beneath it. */
  | 'messenger'
  /** `Android` itself. */
  | 'android'
  /** `Android/data`, `Android/obb` and all beneath them. */
  | 'appPrivate'
  | 'appMedia'
  | 'androidOther'
  | 'plain';

/** What a folder's position says about the files in it. */
export interface FolderInfo {
  area: Area;
  /** The app whose folder under `Android` this is in. */
  app: string | null;
  /** Where files here came from: the camera, screenshots or a messenger. */
  source: string | null;
  inRecycleBin: boolean;
}

export const ROOT_INFO: FolderInfo = { area: 'root', app: null, source: null, inRecycleBin: false };

const CAMERA = 'Camera';
export const SCREENSHOTS = 'Screenshots';
/** A hidden folder with one of these in its name is a recycle bin, and a scan always enters it. */
export const BIN_WORDS = ['trash', 'recycle'] as const;

const TOP_AREAS = new Map<string, Area>([
  ['download', 'download'],
  ['dcim', 'dcim'],
  ['android', 'android'],
  ['tencent', 'vendor'],
  ...['pictures', 'movies', 'music', 'documents', 'recordings'].map(
    name => [name, 'shared'] as const
  ),
]);
const SCREENSHOT_FOLDERS = new Set(['screenshots', 'screenshot', 'screencapture', '截屏', '截图']);
const CAMERA_FOLDER = /^((open)?camera\d*|\d{3}\w{5})$/;
/** What Windows leaves on a card. */
const ROOT_BINS = ['$recycle.bin', 'recycler'];
const APP_BIN = /(trash|recycler?)(e?d|es|[ ._-]?(bin|can|box))?$/;

const saysBin = (name: string): boolean =>
  name.includes(BIN_WORDS[0]) || name.includes(BIN_WORDS[1]);

/** An ordinary folder that is called Trash is not one. */
function isRecycleBin(parent: FolderInfo, name: string): boolean {
  if (name[0] === '.') return saysBin(name);
  if (parent.area === 'root') return ROOT_BINS.includes(name);
  return parent.app !== null && APP_BIN.test(name);
}

function areaIn({ area }: FolderInfo, name: string): Area {
  if (area === 'root' || area === 'vendor') {
    if (MESSENGERS_BY_FOLDER.has(name)) return 'messenger';
    return (area === 'root' && TOP_AREAS.get(name)) || 'plain';
  }
  if (area === 'android') {
    if (name === 'data' || name === 'obb') return 'appPrivate';
    return name === 'media' ? 'appMedia' : 'androidOther';
  }
  return area === 'dcim' || area === 'shared' ? 'plain' : area;
}

function sourceIn(parent: FolderInfo, name: string): string | undefined {
  if (SCREENSHOT_FOLDERS.has(name)) return SCREENSHOTS;
  if (parent.area === 'dcim' && CAMERA_FOLDER.test(name)) return CAMERA;
  if (isUnderAndroid(parent)) return parent.app ? undefined : MESSENGERS_BY_PACKAGE.get(name);
  // Deeper down, Signal or Line is more likely an album or a project.
  return parent.area === 'plain' ? undefined : MESSENGERS_BY_FOLDER.get(name);
}

/** The info of a subfolder. For most it is the parent's own object, which the scan relies on. */
export function enterFolder(parent: FolderInfo, folderName: string): FolderInfo {
  const name = folderName.toLowerCase();
  // The quick way out, for the many folders whose name cannot matter.
  const isOrdinary = name[0] !== '.' && !SCREENSHOT_FOLDERS.has(name);
  if (isOrdinary && (parent.app ? !saysBin(name) : parent.area === 'plain')) return parent;

  const isAppFolder = !parent.app && (parent.area === 'appPrivate' || parent.area === 'appMedia');
  const area = areaIn(parent, name);
  const app = isAppFolder ? appNameOf(folderName) : parent.app;
  const source = parent.source ?? sourceIn(parent, name) ?? null;
  const inRecycleBin = parent.inRecycleBin || isRecycleBin(parent, name);
  const isSame =
    area === parent.area &&
    app === parent.app &&
    source === parent.source &&
    inRecycleBin === parent.inRecycleBin;
  return isSame ? parent : { area, app, source, inRecycleBin };
}

export function folderInfoOf(folderNames: string[]): FolderInfo {
  return folderNames.reduce(enterFolder, ROOT_INFO);
}

export function isUnderAndroid({ area }: FolderInfo): boolean {
  return area.startsWith('android') || area === 'appPrivate' || area === 'appMedia';
}

/** Some cameras save straight into `DCIM`. */
export function isCameraFolder({ area, source }: FolderInfo): boolean {
  return source === CAMERA || area === 'dcim';
}

export function isFromMessenger({ source }: FolderInfo): boolean {
  return source !== null && MESSENGER_NAMES.has(source);
}
